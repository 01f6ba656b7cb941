import type { ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import { Arrow, Ball, Diagram, Label } from './shapes';

const BASELINE_Y = 178;
const EVENT_XS = { Start: 28, Top: 126, Impact: 214, Finish: 312 };
const IMPACT_Y = 62;
/** The bat's speed through a typical stroke. Each phase continues from the end of the one before. */
const CURVES = {
  backlift: 'C52 178 58 150 78 150S106 176 126 176',
  downswing: `C168 176 180 54 203 54Q210 54 214 ${IMPACT_Y}`,
  followThrough: 'L219 100C244 108 264 178 312 178',
};
const WHOLE_CURVE = `M${EVENT_XS.Start} ${BASELINE_Y}${CURVES.backlift}${CURVES.downswing}${CURVES.followThrough}`;
const DOWNSWING_CURVE = `M${EVENT_XS.Top} ${BASELINE_Y}v-2${CURVES.downswing}`;

function SpeedChart({ highlightedCurve }: { highlightedCurve: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Label x={14} y={22} anchor="start" text="Bat speed in a typical swing" />
      <Line x1={14} x2={326} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.divider} />
      <Path
        d={WHOLE_CURVE}
        fill="none"
        stroke={colors.border}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={`${highlightedCurve}V${BASELINE_Y}Z`} fill={colors.accent} fillOpacity={0.2} />
      <Path
        d={highlightedCurve}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {Object.entries(EVENT_XS).map(([text, x]) => (
        <Label key={text} x={x} y={198} text={text} />
      ))}
      <Ball x={EVENT_XS.Impact + 2} y={IMPACT_Y + 6} />
    </>
  );
}

function TimeSpan({ fromX, toX }: { fromX: number; toX: number }): ReactNode {
  const { colors } = useTheme();
  const middle = { x: (fromX + toX) / 2, y: 40 };
  return (
    <>
      <Path
        d={`M${fromX} 32V${BASELINE_Y}M${toX} 32V${BASELINE_Y}`}
        stroke={colors.textSecondary}
        strokeDasharray="3 4"
      />
      <Arrow origin={middle} angleDeg={90} length={middle.x - fromX - 3} />
      <Arrow origin={middle} angleDeg={-90} length={middle.x - fromX - 3} />
    </>
  );
}

export function MaxSpeedDiagram(): ReactNode {
  const { colors } = useTheme();
  return (
    <Diagram label="Bat speed through a swing, with its peak just before impact">
      <SpeedChart highlightedCurve={WHOLE_CURVE} />
      <Circle
        cx={202}
        cy={54}
        r={6}
        fill={colors.surface}
        stroke={colors.textPrimary}
        strokeWidth={3}
      />
      <Label x={216} y={48} anchor="start" color="accent" text="Fastest point" />
    </Diagram>
  );
}

export function PowerDiagram(): ReactNode {
  return (
    <Diagram label="Bat speed through a swing. A higher, steeper rise means more power">
      <SpeedChart highlightedCurve={DOWNSWING_CURVE} />
      <Arrow origin={{ x: 140, y: 144 }} angleDeg={203} length={92} />
      <Label x={146} y={80} anchor="end" color="accent" text="More speed," />
      <Label x={146} y={96} anchor="end" color="accent" text="built sooner" />
    </Diagram>
  );
}

export function TimeToImpactDiagram(): ReactNode {
  return (
    <Diagram label="Bat speed through a swing, marked from the top of the backlift to impact">
      <TimeSpan fromX={EVENT_XS.Top} toX={EVENT_XS.Impact} />
      <SpeedChart highlightedCurve={DOWNSWING_CURVE} />
    </Diagram>
  );
}

export function SwingDurationDiagram(): ReactNode {
  return (
    <Diagram label="Bat speed through a swing, marked from its start to its finish">
      <TimeSpan fromX={EVENT_XS.Start} toX={EVENT_XS.Finish} />
      <SpeedChart highlightedCurve={WHOLE_CURVE} />
    </Diagram>
  );
}
