import { interpolateNumber } from '@cricket/core/math/scalar';
import { interpolateVector, type Vector } from '@cricket/core/math/vector';

export interface Foot {
  /** A z of 0 is on the ground. */
  toe: Vector;
  yawDeg: number;
  heelLiftDeg: number;
}

/** The values from which a whole body is solved. In every pair, the front limb comes first. */
export interface Posture {
  pelvis: Vector;
  neck: Vector;
  hipYawDeg: number;
  chestYawDeg: number;
  gazeYawDeg: number;
  /** Positive raises the front elbow; negative drops it. */
  elbowLift: number;
  feet: Foot[];
}

export function interpolateFoot(from: Foot, to: Foot, fraction: number): Foot {
  'worklet';
  return {
    toe: interpolateVector(from.toe, to.toe, fraction),
    yawDeg: interpolateNumber(from.yawDeg, to.yawDeg, fraction),
    heelLiftDeg: interpolateNumber(from.heelLiftDeg, to.heelLiftDeg, fraction),
  };
}

export function interpolatePosture(from: Posture, to: Posture, fraction: number): Posture {
  'worklet';
  return {
    pelvis: interpolateVector(from.pelvis, to.pelvis, fraction),
    neck: interpolateVector(from.neck, to.neck, fraction),
    hipYawDeg: interpolateNumber(from.hipYawDeg, to.hipYawDeg, fraction),
    chestYawDeg: interpolateNumber(from.chestYawDeg, to.chestYawDeg, fraction),
    gazeYawDeg: interpolateNumber(from.gazeYawDeg, to.gazeYawDeg, fraction),
    elbowLift: interpolateNumber(from.elbowLift, to.elbowLift, fraction),
    feet: from.feet.map((foot, index) => interpolateFoot(foot, to.feet[index], fraction)),
  };
}
