import { clamp } from '@cricket/core/math/scalar';
import type { ReactNode } from 'react';
import { getPolarPoint } from './geometry';
import { AngleSector, Arrow, Ball, Bat, Diagram, Label, ReferenceLine } from './shapes';
import { SideViewPitch, SWING_CENTER, SwingingBat, SwingTrail, TOE_RADIUS } from './SideView';

const TOWARDS_BOWLER_DEG = -90;
const BALL_AT_IMPACT = { x: SWING_CENTER.x + 11, y: SWING_CENTER.y + 72 };

export function BackliftAngleDiagram({ value }: { value: number }): ReactNode {
  return (
    <Diagram label="A bat seen from the side, lifted back from straight down">
      <SideViewPitch />
      <AngleSector center={SWING_CENTER} radius={TOE_RADIUS - 2} fromDeg={0} toDeg={value} />
      {[0, 90, 180].map((angleDeg) => (
        <ReferenceLine
          key={angleDeg}
          origin={SWING_CENTER}
          angleDeg={angleDeg}
          length={TOE_RADIUS - 2}
        />
      ))}
      <SwingingBat angleDeg={0} opacity={0.25} />
      <SwingingBat angleDeg={value} />
      <Label x={178} y={174} anchor="start" text="0° toe down" />
      <Label x={68} y={96} anchor="end" text="90° level" />
      <Label x={178} y={22} anchor="start" text="180° toe up" />
    </Diagram>
  );
}

export function ImpactSpeedDiagram(): ReactNode {
  return (
    <Diagram label="A bat seen from the side, with its sweet spot meeting the ball">
      <SideViewPitch />
      <SwingTrail fromDeg={140} toDeg={0} />
      <SwingingBat angleDeg={130} opacity={0.2} />
      <SwingingBat angleDeg={75} opacity={0.35} />
      <SwingingBat angleDeg={0} />
      <Arrow origin={BALL_AT_IMPACT} angleDeg={TOWARDS_BOWLER_DEG} length={124} />
      <Ball {...BALL_AT_IMPACT} />
      <Label x={186} y={150} anchor="start" color="accent" text="Speed at the ball" />
    </Diagram>
  );
}

export function LiftAngleDiagram({ value }: { value: number }): ReactNode {
  const liftDeg = clamp(value, -60, 60);
  const ball = { x: 140, y: 134 };
  const flightDeg = TOWARDS_BOWLER_DEG - liftDeg;
  const sweetSpot = getPolarPoint(ball, -15, flightDeg);
  return (
    <Diagram label="A bat seen from the side, with its face pointing above or below level">
      <SideViewPitch />
      <AngleSector center={ball} radius={84} fromDeg={TOWARDS_BOWLER_DEG} toDeg={flightDeg} />
      <ReferenceLine origin={ball} angleDeg={TOWARDS_BOWLER_DEG} length={136} />
      <Bat origin={getPolarPoint(sweetSpot, -112, -liftDeg)} angleDeg={-liftDeg} length={140} />
      <Arrow origin={ball} angleDeg={flightDeg} length={108} />
      <Ball {...ball} />
      <Label x={328} y={60} anchor="end" text="+ In the air" />
      <Label x={328} y={138} anchor="end" text="0° level" />
      <Label x={328} y={174} anchor="end" text="− Kept down" />
    </Diagram>
  );
}

export function FollowThroughDiagram({ value }: { value: number }): ReactNode {
  const finishDeg = -Math.min(value, 330);
  return (
    <Diagram label="A bat seen from the side, swinging on from impact to its finish">
      <SideViewPitch />
      <AngleSector center={SWING_CENTER} radius={TOE_RADIUS - 2} fromDeg={0} toDeg={finishDeg} />
      {[-90, -180].map((angleDeg) => (
        <ReferenceLine
          key={angleDeg}
          origin={SWING_CENTER}
          angleDeg={angleDeg}
          length={TOE_RADIUS - 2}
        />
      ))}
      <SwingingBat angleDeg={0} opacity={0.35} />
      <SwingingBat angleDeg={finishDeg} />
      <Ball {...BALL_AT_IMPACT} />
      <Label x={150} y={170} anchor="end" text="0° impact" />
      <Label x={258} y={96} anchor="start" text="90° checked" />
      <Label x={150} y={28} anchor="end" text="180° full swing" />
    </Diagram>
  );
}
