import { toRadians } from '@cricket/core/math/angles';
import { clamp } from '@cricket/core/math/scalar';
import {
  addScaledVector,
  addVectors,
  getCrossProduct,
  getDistance,
  getDotProduct,
  interpolateVector,
  normalizeVector,
  scaleVector,
  Z_AXIS,
  type Vector,
} from '@cricket/core/math/vector';
import { getGrip, getGroundPenetration } from './batTrack';
import {
  createFrame,
  createPolarVector,
  createVector,
  getAxisPoint,
  getCorrection,
  getDirection,
  toWorld,
  translateFrame,
  type Frame,
} from './geometry';
import type { Foot, Posture } from './posture';

export const BONES = {
  spine: 0.53,
  neck: 0.152,
  thigh: 0.44,
  shin: 0.43,
  upperArm: 0.3,
  forearm: 0.33,
};
const ARM_REACH = 0.62;
const MIN_KNEE_HEIGHT = 0.09;
const TOE_HEIGHT = 0.04;
const SIDE_SIGNS = [1, -1];
const HIP_OFFSETS = SIDE_SIGNS.map((sign) => createVector(0, sign * 0.075, -0.02));
const SHOULDER_OFFSETS = SIDE_SIGNS.map((sign) => createVector(0.01, sign * 0.172, 0.445));
const TOE_TO_ANKLE = createVector(-0.17, 0, 0.055);
/** Weights of the directions in which elbows and knees bend. */
const ELBOW_POLE = { outward: 0.7, backArmLift: -0.9 };
const KNEE_POLE = { footUp: 0.4, waistForward: 0.2 };
const HEAD_TILT = { forward: 0.14, withSpine: 0.3 };
/** Each hand's reach is corrected twice, because correcting one can violate the other. */
const REACH_HAND_ORDER = [0, 1, 0, 1];

interface Trunk {
  /** Both frames have their origin at the pelvis and their z axis along the spine. */
  waist: Frame;
  chest: Frame;
  hips: Vector[];
  shoulders: Vector[];
  headCenter: Vector;
}

export interface Arm {
  shoulder: Vector;
  elbow: Vector;
  hand: Vector;
}

export interface Leg {
  hip: Vector;
  knee: Vector;
  kneeAxis: Vector;
  /** The origin is the ankle, and x points at the toe. */
  foot: Frame;
}

export interface Pose extends Pick<Trunk, 'waist' | 'chest'> {
  bat: Frame;
  head: Frame;
  arms: Arm[];
  legs: Leg[];
}

export function createTrunk({ pelvis, neck, hipYawDeg, chestYawDeg }: Posture): Trunk {
  'worklet';
  const spine = getDirection(pelvis, neck);
  const waist = createFrame(
    pelvis,
    spine,
    getCrossProduct(createPolarVector(hipYawDeg + 90), spine),
  );
  const chest = createFrame(
    pelvis,
    spine,
    getCrossProduct(createPolarVector(chestYawDeg + 90), spine),
  );
  const neckAxis = interpolateVector(spine, Z_AXIS, 0.35);
  return {
    waist,
    chest,
    hips: HIP_OFFSETS.map((offset) => toWorld(waist, offset)),
    shoulders: SHOULDER_OFFSETS.map((offset) => toWorld(chest, offset)),
    headCenter: addScaledVector(getAxisPoint(chest, BONES.spine), neckAxis, BONES.neck),
  };
}

export function createFootFrame({ toe, yawDeg, heelLiftDeg }: Foot): Frame {
  'worklet';
  const sine = Math.sin(toRadians(heelLiftDeg));
  const cosine = Math.cos(toRadians(heelLiftDeg));
  const toeFrame = createFrame(
    addScaledVector(toe, Z_AXIS, TOE_HEIGHT),
    createPolarVector(yawDeg, sine, cosine),
    createPolarVector(yawDeg, cosine, -sine),
  );
  return { ...toeFrame, origin: toWorld(toeFrame, TOE_TO_ANKLE) };
}

/** Two-bone inverse kinematics: returns the middle joint, displaced towards `pole`. */
function solveJoint(
  root: Vector,
  end: Vector,
  rootLength: number,
  endLength: number,
  pole: Vector,
): Vector {
  'worklet';
  const distance = clamp(getDistance(root, end), 0.05, rootLength + endLength);
  const axial = (rootLength ** 2 - endLength ** 2 + distance ** 2) / (2 * distance);
  const radial = Math.sqrt(Math.max(0, rootLength ** 2 - axial ** 2));
  return toWorld(createFrame(root, getDirection(root, end), pole), createVector(radial, 0, axial));
}

function solveArm({ chest, shoulders }: Trunk, hand: Vector, index: number, lift: number): Arm {
  'worklet';
  const shoulder = shoulders[index];
  const armAxis = getDirection(shoulder, hand);
  const outward = scaleVector(chest.y, ELBOW_POLE.outward * SIDE_SIGNS[index]);
  const restPole = addScaledVector(outward, chest.z, lift);
  // The pole rotates with the arm from the chest normal, so it is never parallel to the arm.
  const rotationFactor =
    getDotProduct(restPole, armAxis) / (1.001 + getDotProduct(chest.x, armAxis));
  const pole = addScaledVector(restPole, addVectors(chest.x, armAxis), -rotationFactor);
  return { shoulder, elbow: solveJoint(shoulder, hand, BONES.upperArm, BONES.forearm, pole), hand };
}

function solveLeg(waist: Frame, hip: Vector, foot: Frame): Leg {
  'worklet';
  const footPole = addScaledVector(foot.x, foot.z, KNEE_POLE.footUp);
  const pole = addScaledVector(footPole, waist.x, KNEE_POLE.waistForward);
  const { x, y, z } = solveJoint(hip, foot.origin, BONES.thigh, BONES.shin, pole);
  const kneeAxis = getCrossProduct(getDirection(foot.origin, hip), pole);
  return { hip, knee: { x, y, z: Math.max(z, MIN_KNEE_HEIGHT) }, kneeAxis, foot };
}

/** Residual drift translates the bat into reach and above the pitch. It never rotates the bat. */
function constrainBat(measuredBat: Frame, shoulders: Vector[]): Frame {
  'worklet';
  let bat = measuredBat;
  for (const index of REACH_HAND_ORDER) {
    bat = translateFrame(bat, getCorrection(getGrip(bat, index), shoulders[index], 0, ARM_REACH));
    bat = translateFrame(bat, createVector(0, 0, getGroundPenetration(bat.origin, bat.z)));
  }
  return bat;
}

export function solvePose(posture: Posture, measuredBat: Frame): Pose {
  'worklet';
  const trunk = createTrunk(posture);
  const { waist, chest, hips } = trunk;
  const bat = constrainBat(measuredBat, trunk.shoulders);
  const forwardTilt = createPolarVector(posture.gazeYawDeg, HEAD_TILT.forward, 1);
  const headAxis = normalizeVector(addScaledVector(forwardTilt, chest.z, HEAD_TILT.withSpine));
  return {
    bat,
    waist,
    chest,
    head: createFrame(trunk.headCenter, headAxis, createPolarVector(posture.gazeYawDeg)),
    arms: [posture.elbowLift, ELBOW_POLE.backArmLift].map((lift, index) =>
      solveArm(trunk, getGrip(bat, index), index, lift),
    ),
    legs: posture.feet.map((foot, index) => solveLeg(waist, hips[index], createFootFrame(foot))),
  };
}
