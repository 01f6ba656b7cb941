import type { BattingHand } from '@cricket/core/contracts/user';
import type { ReactNode } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import { DIAGRAM_SIZE, getPolarPoint, type Point } from './geometry';
import { AngleSector, Arrow, Ball, Bat, Diagram, Label, ReferenceLine } from './shapes';
import { Grass, GROUND_Y } from './SideView';

const CENTER_X = DIAGRAM_SIZE.width / 2;
const STUMP_OFFSETS = [-1, 0, 1];
/** Seen from above with the bowler at the top, a right-hander's off side is on the right. */
const OFF_SIDE_SIGNS = { right: 1, left: -1 };
const TOWARDS_BOWLER_DEG = 180;

interface DirectionProps {
  value: number;
  battingHand: BattingHand;
}

function OverheadPitch({ batter, offSideSign }: { batter: Point; offSideSign: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Rect {...DIAGRAM_SIZE} fill={colors.chartSurface} />
      {[60, 140].map((radius) => (
        <Circle
          key={radius}
          cx={batter.x}
          cy={batter.y}
          r={radius}
          fill="none"
          stroke={colors.chartSurfaceAlt}
          strokeWidth={40}
        />
      ))}
      <Rect
        x={CENTER_X - 36}
        width={72}
        height={batter.y + 66}
        fill={colors.pitch}
        fillOpacity={0.25}
      />
      <Line
        x1={CENTER_X - 50}
        x2={CENTER_X + 50}
        y1={batter.y}
        y2={batter.y}
        stroke="#FFFFFF"
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
      {STUMP_OFFSETS.map((offset) => (
        <Circle
          key={offset}
          cx={CENTER_X + 8 * offset}
          cy={batter.y + 54}
          r={2.5}
          fill={colors.secondary}
        />
      ))}
      <Label x={CENTER_X} y={17} color="textPrimary" text="Bowler" />
      <Label x={CENTER_X} y={202} color="textPrimary" text="Keeper" />
      <Label x={CENTER_X + 134 * offSideSign} y={batter.y + 4} text="+ Off side" />
      <Label x={CENTER_X - 134 * offSideSign} y={batter.y + 4} text="− Leg side" />
    </>
  );
}

export function BackliftDirectionDiagram({ value, battingHand }: DirectionProps): ReactNode {
  const offSideSign = OFF_SIDE_SIGNS[battingHand];
  const hands = { x: CENTER_X, y: 68 };
  const toeDeg = -offSideSign * value;
  return (
    <Diagram label="A lifted bat seen from above, pointing at the keeper or towards the slips">
      <OverheadPitch batter={hands} offSideSign={offSideSign} />
      <AngleSector center={hands} radius={114} fromDeg={0} toDeg={toeDeg} />
      <ReferenceLine origin={hands} angleDeg={0} length={118} />
      <Bat origin={hands} angleDeg={toeDeg} length={106} />
      <Label x={CENTER_X + 76 * offSideSign} y={190} color="textPrimary" text="Slips" />
    </Diagram>
  );
}

export function FaceAngleDiagram({ value, battingHand }: DirectionProps): ReactNode {
  const { colors } = useTheme();
  const offSideSign = OFF_SIDE_SIGNS[battingHand];
  const blade = { x: CENTER_X, y: 122 };
  const turnDeg = offSideSign * value;
  const faceDeg = TOWARDS_BOWLER_DEG + turnDeg;
  return (
    <Diagram label="The face of the bat seen from above, pointing at the bowler or to one side">
      <OverheadPitch batter={blade} offSideSign={offSideSign} />
      <AngleSector center={blade} radius={68} fromDeg={TOWARDS_BOWLER_DEG} toDeg={faceDeg} />
      <ReferenceLine origin={blade} angleDeg={TOWARDS_BOWLER_DEG} length={98} />
      <Arrow origin={blade} angleDeg={faceDeg} length={90} />
      <Rect
        x={-19}
        width={38}
        height={11}
        rx={3}
        fill={colors.secondary}
        transform={`translate(${blade.x} ${blade.y}) rotate(${turnDeg})`}
      />
      <Ball {...getPolarPoint(blade, 7, faceDeg)} />
    </Diagram>
  );
}

export function DownswingAngleDiagram({ value, battingHand }: DirectionProps): ReactNode {
  const { colors } = useTheme();
  // The bowler faces the batter, so sees the off side on the other hand.
  const offSideSign = -OFF_SIDE_SIGNS[battingHand];
  const hands = { x: CENTER_X - 50 * offSideSign, y: 38 };
  const batDeg = -offSideSign * value;
  return (
    <Diagram label="A bat seen by the bowler, tilted between a straight bat and a cross bat">
      <Grass />
      {STUMP_OFFSETS.map((offset) => (
        <Rect
          key={offset}
          x={hands.x - 52 * offSideSign + 14 * offset - 2.5}
          y={GROUND_Y - 108}
          width={5}
          height={110}
          rx={2.5}
          fill={colors.pitch}
        />
      ))}
      <AngleSector center={hands} radius={140} fromDeg={0} toDeg={batDeg} />
      <ReferenceLine origin={hands} angleDeg={0} length={146} />
      <ReferenceLine origin={hands} angleDeg={-offSideSign * 90} length={170} />
      <Bat origin={hands} angleDeg={batDeg} length={132} />
      <Label x={hands.x} y={202} text="0° straight bat" />
      <Label x={hands.x + 134 * offSideSign} y={22} text="90° cross bat" />
    </Diagram>
  );
}
