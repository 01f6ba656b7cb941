import { interpolateNumber } from '@cricket/core/math/scalar';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import { DIAGRAM_SIZE, formatArc, getPolarPoint } from './geometry';
import { Bat, Label } from './shapes';

/** The hands circle this point, and the toe circles it at `TOE_RADIUS`. */
export const SWING_CENTER = { x: 164, y: 92 };
export const TOE_RADIUS = 88;
export const GROUND_Y = 184;
const HAND_RADIUS = 8;
const TRAIL = { width: 28, segmentCount: 28 };

export function Grass(): ReactNode {
  const { colors } = useTheme();
  const { width, height } = DIAGRAM_SIZE;
  return <Rect y={GROUND_Y} width={width} height={height - GROUND_Y} fill={colors.chartSurface} />;
}

/** The pitch from square of the wicket, with the bowler to the right. */
export function SideViewPitch(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Grass />
      <Rect x={16} y={GROUND_Y} width={DIAGRAM_SIZE.width} height={3} fill={colors.pitch} />
      <Rect x={32} y={GROUND_Y - 64} width={4} height={65} rx={2} fill={colors.pitch} />
      <Label x={12} y={203} anchor="start" text="Keeper" />
      <Label x={328} y={203} anchor="end" text="Bowler" />
    </>
  );
}

export function SwingingBat({
  angleDeg,
  opacity,
}: {
  angleDeg: number;
  opacity?: number;
}): ReactNode {
  return (
    <Bat
      origin={getPolarPoint(SWING_CENTER, HAND_RADIUS, angleDeg)}
      angleDeg={angleDeg}
      length={TOE_RADIUS - HAND_RADIUS}
      opacity={opacity}
    />
  );
}

/** The strip that the blade sweeps, fading in from `fromDeg`. */
export function SwingTrail({ fromDeg, toDeg }: { fromDeg: number; toDeg: number }): ReactNode {
  const { colors } = useTheme();
  // Translucent arcs that all end at `toDeg` add up to a gradient without seams.
  const startAnglesDeg = Array.from({ length: TRAIL.segmentCount }, (_, index) =>
    interpolateNumber(fromDeg, toDeg, index / TRAIL.segmentCount),
  );
  return startAnglesDeg.map((startDeg, index) => (
    <G key={index} fill="none" stroke={colors.accent}>
      <Path
        d={`M${formatArc(SWING_CENTER, TOE_RADIUS - TRAIL.width / 2, startDeg, toDeg)}`}
        strokeWidth={TRAIL.width}
        strokeOpacity={0.018}
      />
      <Path
        d={`M${formatArc(SWING_CENTER, TOE_RADIUS, startDeg, toDeg)}`}
        strokeWidth={2.5}
        strokeOpacity={0.12}
      />
    </G>
  ));
}
