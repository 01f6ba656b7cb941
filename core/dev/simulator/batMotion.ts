import { toDegrees, toRadians } from '../../src/math/angles';
import {
  fromAxisAngle,
  multiplyQuaternions,
  rotateVector,
  type Quaternion,
} from '../../src/math/quaternion';
import { scaleVector, X_AXIS, Y_AXIS, Z_AXIS, type Vector } from '../../src/math/vector';
import type { Calibration } from '../../src/contracts/session';
import { KMH_PER_METRE_PER_SECOND } from '../../src/swing/units';
import { interpolateKeyframes, type Keyframe } from './keyframes';
import type { StrokeShape } from './strokes';

const STANCE = { durationS: 0.3, batAngleDeg: 22, planeTiltDeg: 7 };
const BACKLIFT = {
  durationS: 0.58,
  headingDeg: 14,
  handsPerRadian: { x: -0.06, y: -0.035, z: 0.19 },
};
/** The slow first part of the downswing, as shares of its arc and of the rate at impact. */
const RELEASE = { arcShare: 0.13, rateShare: 0.14 };
/** Mean rate over peak rate of a phase that starts or ends at rest. */
const MEAN_RATE_SHARE = 0.44;
/** The share of the sweet spot's speed that comes from the hands. */
const HAND_SPEED_SHARE = 0.11;
const RATE_SHARE_AFTER_CONTACT = 0.7;

export interface BatPose {
  position: Vector;
  orientation: Quaternion;
}

/** The true motion of a right-hander's bat in the pitch frame. */
export interface BatMotion {
  impactTimeS: number;
  finishTimeS: number;
  getPose(timeS: number): BatPose;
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

export function createBatMotion(
  shape: StrokeShape,
  calibration: Calibration,
  hasContact: boolean,
): BatMotion {
  const speed = shape.speedKmh / KMH_PER_METRE_PER_SECOND;
  const impactRate = toDegrees(((1 - HAND_SPEED_SHARE) * speed) / calibration.sweetSpotDistanceM);
  const releaseRate = RELEASE.rateShare * impactRate;
  const exitRate = hasContact ? RATE_SHARE_AFTER_CONTACT * impactRate : impactRate;
  const downswingArcDeg = shape.backliftDeg + shape.impactArcDeg;
  const releaseArcDeg = RELEASE.arcShare * downswingArcDeg;

  const startS = STANCE.durationS;
  const topS = startS + BACKLIFT.durationS;
  const releaseS = topS + (2 * releaseArcDeg) / releaseRate;
  const impactS =
    releaseS + (downswingArcDeg - releaseArcDeg) / (MEAN_RATE_SHARE * (releaseRate + impactRate));
  const finishS = impactS + shape.followThroughDeg / (MEAN_RATE_SHARE * exitRate);

  const impactHeadingDeg = getImpactHeadingDeg(shape);
  const stanceHeadingDeg = -calibration.stanceAngleDeg;
  const heading: Keyframe[] = [
    [startS, stanceHeadingDeg],
    [topS, BACKLIFT.headingDeg],
    [impactS, impactHeadingDeg],
  ];
  const planeTilt: Keyframe[] = [
    [(startS + topS) / 2, STANCE.planeTiltDeg],
    [impactS, shape.planeTiltDeg],
  ];
  const twist: Keyframe[] = [
    [topS, 0],
    [impactS, shape.twistDeg],
  ];
  const batAngle: Keyframe[] = [
    [startS, STANCE.batAngleDeg],
    [topS, shape.backliftDeg],
    [releaseS, shape.backliftDeg - releaseArcDeg, -releaseRate],
    [impactS, -shape.impactArcDeg, -impactRate],
    [impactS, -shape.impactArcDeg, -exitRate],
    [finishS, -shape.impactArcDeg - shape.followThroughDeg],
  ];

  const handsAtTop = scaleVector(
    BACKLIFT.handsPerRadian,
    toRadians(shape.backliftDeg - STANCE.batAngleDeg),
  );
  const swingDirection = rotateVector(
    composeOrientation(impactHeadingDeg, shape.planeTiltDeg, -shape.impactArcDeg, 0),
    X_AXIS,
  );
  const [handX, handY, handZ] = (['x', 'y', 'z'] as const).map((axis): Keyframe[] => [
    [startS, 0],
    [topS, handsAtTop[axis]],
    [impactS, shape.handsAtImpact[axis], HAND_SPEED_SHARE * speed * swingDirection[axis]],
    [finishS, shape.handsAtFinish[axis]],
  ]);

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
