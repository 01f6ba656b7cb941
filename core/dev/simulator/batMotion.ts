import { toDegrees, toRadians } from '../../src/math/angles';
import {
  fromAxisAngle,
  multiplyQuaternions,
  rotateVector,
  type Quaternion,
} from '../../src/math/quaternion';
import {
  scaleVector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  ZERO_VECTOR,
  type Vector,
} from '../../src/math/vector';
import type { Calibration } from '../../src/contracts/session';
import { KMH_PER_METRE_PER_SECOND } from '../../src/swing/units';
import { interpolateKeyframes, type Keyframe } from './keyframes';
import type { StrokeShape } from './strokes';

export const TAP_TIME_S = 0.14;

const STANCE = { durationS: 0.3, batAngleDeg: 22, planeTiltDeg: 7 };
/** How the hands and the bat move before the backlift. Positions are in metres from the first sample. */
const STANCE_MOVEMENTS = {
  still: { handVelocity: ZERO_VECTOR, handShift: ZERO_VECTOR, batAngleKeyframes: [] },
  tap: {
    handVelocity: ZERO_VECTOR,
    handShift: ZERO_VECTOR,
    batAngleKeyframes: [
      [0, STANCE.batAngleDeg + 6],
      [TAP_TIME_S, STANCE.batAngleDeg - 2, -110],
      [TAP_TIME_S, STANCE.batAngleDeg - 2, 30],
    ],
  },
  /** The message starts during a trigger movement, back and across. */
  moving: {
    handVelocity: { x: -0.5, y: -0.3, z: 0.2 },
    handShift: { x: -0.08, y: -0.05, z: 0.03 },
    batAngleKeyframes: [[-STANCE.durationS, STANCE.batAngleDeg - 20]],
  },
} satisfies Record<string, StanceMovement>;

const HAND_RISE_PER_RADIAN = { x: -0.06, y: -0.035, z: 0.19 };
/** The downswing starts slowly, and the wrists release after this share of its arc. */
const RELEASE = { arcShare: 0.2, maxRateShare: 0.4 };
/** The share of the sweet spot's speed that comes from the hands. */
const HAND_SPEED_SHARE = 0.16;
/** Mean rate over initial rate of the follow-through. */
const FOLLOW_THROUGH_RATE_SHARE = 0.42;
/** Without a ball to stop it, even a defensive bat swings on for this long. */
const MIN_MISS_FOLLOW_THROUGH_S = 0.22;

export type StanceName = keyof typeof STANCE_MOVEMENTS;

interface StanceMovement {
  handVelocity: Vector;
  handShift: Vector;
  batAngleKeyframes: Keyframe[];
}

interface MotionPlan {
  shape: StrokeShape;
  calibration: Calibration;
  hasContact: boolean;
  stance: StanceName;
}

interface Timing {
  startS: number;
  topS: number;
  impactS: number;
  finishS: number;
}

export interface BatPose {
  position: Vector;
  orientation: Quaternion;
}

/** The true motion of a right-hander's bat in the pitch frame. */
export interface BatMotion {
  impactTimeS: number;
  finishTimeS: number;
  getPose: (timeS: number) => BatPose;
}

/** The bat swings about its width axis, within a plane that is tilted and then turned. */
function composeOrientation(
  headingDeg: number,
  planeTiltDeg: number,
  batAngleDeg: number,
  twistDeg: number,
): Quaternion {
  return [
    fromAxisAngle(Z_AXIS, toRadians(headingDeg)),
    fromAxisAngle(X_AXIS, toRadians(-planeTiltDeg)),
    fromAxisAngle(Y_AXIS, toRadians(batAngleDeg)),
    fromAxisAngle(Z_AXIS, toRadians(twistDeg)),
  ].reduce(multiplyQuaternions);
}

/** Returns the heading of the swing plane that gives `shape.faceAngleDeg` at impact. */
function getImpactHeadingDeg(shape: StrokeShape): number {
  const face = rotateVector(
    composeOrientation(0, shape.planeTiltDeg, -shape.impactArcDeg, shape.twistDeg),
    X_AXIS,
  );
  return toDegrees(Math.atan2(-face.y, face.x)) - shape.faceAngleDeg;
}

export function createBatMotion(plan: MotionPlan): BatMotion {
  const { shape, calibration } = plan;
  const { timing, batAngle } = planBatAngle(plan);
  const { startS, topS, impactS, finishS } = timing;
  const heading: Keyframe[] = [
    [startS, -calibration.stanceAngleDeg],
    [topS, shape.backliftHeadingDeg],
    [impactS, getImpactHeadingDeg(shape)],
  ];
  const planeTilt: Keyframe[] = [
    [topS, STANCE.planeTiltDeg],
    [impactS, shape.planeTiltDeg],
  ];
  const twist: Keyframe[] = [
    [topS, 0],
    [impactS, shape.twistDeg],
  ];
  const [handX, handY, handZ] = planHandPath(plan, timing);

  return {
    impactTimeS: impactS,
    finishTimeS: finishS,
    getPose(timeS) {
      const getValue = (keyframes: Keyframe[]): number => interpolateKeyframes(keyframes, timeS);
      return {
        position: { x: getValue(handX), y: getValue(handY), z: getValue(handZ) },
        orientation: composeOrientation(
          getValue(heading),
          getValue(planeTilt),
          getValue(batAngle),
          getValue(twist),
        ),
      };
    },
  };
}

/** The bat's angle within its plane sets the timing of everything else. Rates are in °/s. */
function planBatAngle({ shape, calibration, hasContact, stance }: MotionPlan): {
  timing: Timing;
  batAngle: Keyframe[];
} {
  const speed = shape.speedKmh / KMH_PER_METRE_PER_SECOND;
  const impactRate = toDegrees(((1 - HAND_SPEED_SHARE) * speed) / calibration.sweetSpotDistanceM);
  const exitRate = hasContact ? (1 - shape.speedLossShare) * impactRate : impactRate;
  const arcDeg = shape.backliftDeg + shape.impactArcDeg;
  const slowArcDeg = RELEASE.arcShare * arcDeg;
  const fastArcDeg = arcDeg - slowArcDeg;
  const slowDurationS = Math.max(
    shape.downswingS - (2 * fastArcDeg) / ((1 + RELEASE.arcShare) * impactRate),
    (2 * slowArcDeg) / (RELEASE.maxRateShare * impactRate),
  );
  const releaseRate = (2 * slowArcDeg) / slowDurationS;
  const followThroughRate = FOLLOW_THROUGH_RATE_SHARE * exitRate;
  const followThroughDeg = Math.max(
    shape.followThroughDeg,
    hasContact ? 0 : MIN_MISS_FOLLOW_THROUGH_S * followThroughRate,
  );

  const startS = STANCE.durationS;
  const topS = startS + shape.backliftS;
  const releaseS = topS + slowDurationS;
  const impactS = releaseS + (2 * fastArcDeg) / (releaseRate + impactRate);
  const finishS = impactS + followThroughDeg / followThroughRate;
  return {
    timing: { startS, topS, impactS, finishS },
    batAngle: [
      ...STANCE_MOVEMENTS[stance].batAngleKeyframes,
      [startS, STANCE.batAngleDeg],
      [topS, shape.backliftDeg],
      [releaseS, shape.backliftDeg - slowArcDeg, -releaseRate],
      [impactS, -shape.impactArcDeg, -impactRate],
      [impactS, -shape.impactArcDeg, -exitRate],
      [finishS, -shape.impactArcDeg - followThroughDeg],
    ],
  };
}

/** Returns the keyframes of x, y and z. */
function planHandPath({ shape, stance }: MotionPlan, timing: Timing): Keyframe[][] {
  const { handVelocity, handShift } = STANCE_MOVEMENTS[stance];
  const handsAtTop = scaleVector(
    HAND_RISE_PER_RADIAN,
    toRadians(shape.backliftDeg - STANCE.batAngleDeg),
  );
  const swingDirection = rotateVector(
    composeOrientation(getImpactHeadingDeg(shape), shape.planeTiltDeg, -shape.impactArcDeg, 0),
    X_AXIS,
  );
  const impactVelocity = scaleVector(
    swingDirection,
    (HAND_SPEED_SHARE * shape.speedKmh) / KMH_PER_METRE_PER_SECOND,
  );
  return (['x', 'y', 'z'] as const).map((axis) => [
    [0, 0, handVelocity[axis]],
    [timing.startS, handShift[axis]],
    [timing.topS, handShift[axis] + handsAtTop[axis]],
    [timing.impactS, handShift[axis] + shape.handsAtImpact[axis], impactVelocity[axis]],
    [timing.finishS, handShift[axis] + shape.handsAtFinish[axis]],
  ]);
}
