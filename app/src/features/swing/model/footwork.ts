import { clamp } from '@cricket/core/math/scalar';
import { getDistance, interpolateVector, type Vector } from '@cricket/core/math/vector';
import { smoothStep } from './geometry';
import { interpolateFoot, type Foot } from './posture';

const STEP = { minLength: 0.22, height: 0.07, heelLiftDeg: 8 };
const FRONT_FOOT_LANDING_MS = -100;
/** Counted from the start of the front foot's stride. */
const BACK_STEP = { startMs: -180, endMs: 60 };
const CLOSING_STEP = { startMs: 0, endMs: 290 };
/** Shares of the shoulders' turn after impact by which the back foot pivots on its toe. */
const PIVOT_SHARES = { yaw: 0.5, heelLift: 0.36 };
const PAD_CLEARANCE = { height: 0.7, length: 0.35, width: 0.17, maxShift: 0.24 };

export interface Footwork {
  stanceFeet: Foot[];
  impactFeet: Foot[];
  strideMs: number;
  /** The share of the stride that the back foot closes after impact. */
  closingShare: number;
}

/** Returns how far `foot` must move to the leg side for its pad to clear the bat's `toeArc`. */
export function getArcClearance({ toe }: Foot, toeArc: Vector[]): number {
  const { height, length, width, maxShift } = PAD_CLEARANCE;
  const overlaps = toeArc
    .filter(({ x, z }) => z < height && Math.abs(x - toe.x) < length)
    .map(({ y }) => y + width - toe.y);
  return clamp(Math.max(...overlaps), 0, maxShift);
}

/** A toe moves only through the air. For a step under `STEP.minLength` it starts where it ends. */
function getSteppingFoot(
  from: Foot,
  to: Foot,
  startMs: number,
  endMs: number,
  timeMs: number,
): Foot {
  const progress = clamp((timeMs - startMs) / (endMs - startMs), 0, 1);
  const foot = interpolateFoot(from, to, smoothStep(0, 1, progress));
  if (getDistance(from.toe, to.toe) < STEP.minLength) return { ...foot, toe: to.toe };
  const lift = Math.sin(Math.PI * progress);
  return {
    toe: { ...foot.toe, z: STEP.height * lift },
    yawDeg: foot.yawDeg,
    heelLiftDeg: foot.heelLiftDeg + STEP.heelLiftDeg * lift,
  };
}

function getBackFoot(
  { stanceFeet, impactFeet, strideMs, closingShare }: Footwork,
  timeMs: number,
): Foot {
  const [frontFoot, backFoot] = impactFeet;
  if (timeMs < 0) {
    const foot = getSteppingFoot(
      stanceFeet[1],
      backFoot,
      strideMs + BACK_STEP.startMs,
      strideMs + BACK_STEP.endMs,
      timeMs,
    );
    return { ...foot, heelLiftDeg: backFoot.heelLiftDeg * smoothStep(strideMs, 0, timeMs) ** 2 };
  }
  const toe = interpolateVector(backFoot.toe, frontFoot.toe, closingShare);
  if (getDistance(backFoot.toe, toe) < STEP.minLength) return backFoot;
  return getSteppingFoot(
    backFoot,
    { ...backFoot, toe },
    CLOSING_STEP.startMs,
    CLOSING_STEP.endMs,
    timeMs,
  );
}

/** The back foot moves first, then the front. `turnDeg` is the shoulders' turn since impact. */
export function getFeet(footwork: Footwork, timeMs: number, turnDeg: number): Foot[] {
  const { stanceFeet, impactFeet, strideMs } = footwork;
  const { toe, yawDeg, heelLiftDeg } = getBackFoot(footwork, timeMs);
  return [
    getSteppingFoot(stanceFeet[0], impactFeet[0], strideMs, FRONT_FOOT_LANDING_MS, timeMs),
    {
      toe,
      yawDeg: yawDeg + PIVOT_SHARES.yaw * turnDeg,
      heelLiftDeg: heelLiftDeg + PIVOT_SHARES.heelLift * turnDeg,
    },
  ];
}
