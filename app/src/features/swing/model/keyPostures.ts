import type { Posture } from './posture';

/** The stance, then postures at impact. x and y are offsets from the top of the handle; z is height. */
export const KEY_POSTURES = {
  stance: {
    pelvis: { x: -0.17, y: 0.42, z: 0.89 },
    neck: { x: -0.08, y: 0.21, z: 1.37 },
    hipYawDeg: -88,
    chestYawDeg: -78,
    gazeYawDeg: -18,
    elbowLift: -0.5,
    feet: [
      { toe: { x: 0.12, y: 0.2, z: 0 }, yawDeg: -65, heelLiftDeg: 0 },
      { toe: { x: -0.44, y: 0.17, z: 0 }, yawDeg: -90, heelLiftDeg: 0 },
    ],
  },
  drive: {
    pelvis: { x: -0.46, y: 0.4, z: 0.73 },
    neck: { x: -0.2, y: 0.22, z: 1.15 },
    hipYawDeg: -58,
    chestYawDeg: -58,
    gazeYawDeg: -20,
    elbowLift: 1.1,
    feet: [
      { toe: { x: 0.15, y: 0.19, z: 0 }, yawDeg: -28, heelLiftDeg: 0 },
      { toe: { x: -1.04, y: 0.25, z: 0 }, yawDeg: -80, heelLiftDeg: 24 },
    ],
  },
  block: {
    pelvis: { x: -0.44, y: 0.38, z: 0.79 },
    neck: { x: -0.16, y: 0.2, z: 1.19 },
    hipYawDeg: -68,
    chestYawDeg: -66,
    gazeYawDeg: -14,
    elbowLift: 1.5,
    feet: [
      { toe: { x: 0.02, y: 0.19, z: 0 }, yawDeg: -40, heelLiftDeg: 0 },
      { toe: { x: -0.9, y: 0.22, z: 0 }, yawDeg: -86, heelLiftDeg: 14 },
    ],
  },
  backFoot: {
    pelvis: { x: -0.42, y: 0.36, z: 0.9 },
    neck: { x: -0.28, y: 0.21, z: 1.39 },
    hipYawDeg: -75,
    chestYawDeg: -65,
    gazeYawDeg: -18,
    elbowLift: 1.2,
    feet: [
      { toe: { x: -0.1, y: 0.27, z: 0 }, yawDeg: -50, heelLiftDeg: 25 },
      { toe: { x: -0.58, y: 0.12, z: 0 }, yawDeg: -88, heelLiftDeg: 8 },
    ],
  },
  cut: {
    pelvis: { x: 0.22, y: 0.5, z: 0.79 },
    neck: { x: 0.19, y: 0.27, z: 1.27 },
    hipYawDeg: -92,
    chestYawDeg: -100,
    gazeYawDeg: -48,
    elbowLift: -0.3,
    feet: [
      { toe: { x: 0.68, y: 0.4, z: 0 }, yawDeg: -65, heelLiftDeg: 10 },
      { toe: { x: -0.13, y: 0.21, z: 0 }, yawDeg: -100, heelLiftDeg: 0 },
    ],
  },
  pull: {
    pelvis: { x: -0.52, y: 0.24, z: 0.85 },
    neck: { x: -0.41, y: 0.14, z: 1.36 },
    hipYawDeg: -18,
    chestYawDeg: -12,
    gazeYawDeg: -4,
    elbowLift: -0.3,
    feet: [
      { toe: { x: -0.17, y: 0.6, z: 0 }, yawDeg: 20, heelLiftDeg: 8 },
      { toe: { x: -0.6, y: -0.09, z: 0 }, yawDeg: -45, heelLiftDeg: 8 },
    ],
  },
  kneeling: {
    pelvis: { x: -0.6, y: 0.16, z: 0.5 },
    neck: { x: -0.34, y: 0.06, z: 0.95 },
    hipYawDeg: -25,
    chestYawDeg: -15,
    gazeYawDeg: -4,
    elbowLift: -0.3,
    feet: [
      { toe: { x: 0.02, y: 0.33, z: 0 }, yawDeg: 0, heelLiftDeg: 0 },
      { toe: { x: -1.19, y: 0.14, z: 0 }, yawDeg: -20, heelLiftDeg: 78 },
    ],
  },
} satisfies Record<string, Posture>;
