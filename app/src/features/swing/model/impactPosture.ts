import { clamp } from '@cricket/core/math/scalar';
import { getDistance, Z_AXIS, type Vector } from '@cricket/core/math/vector';
import { getBatFrame, type BatSample, type Track } from './batTrack';
import {
  createFrame,
  createPolarVector,
  getYawDeg,
  smoothStep,
  toWorld,
  type Frame,
} from './geometry';
import { KEY_POSTURES } from './keyPostures';
import { interpolatePosture, type Posture } from './posture';

type ImpactPostureName = Exclude<keyof typeof KEY_POSTURES, 'stance'>;

/** The weights sum to 1. */
type PostureWeights = Record<ImpactPostureName, number>;

/** Each pair is the range of a measurement over which a weight eases from 0 to 1. */
const RAMPS = {
  crossBatEdgeZ: [0.55, 0.72],
  legSideFaceY: [-0.4, 0.2],
  kneelingHeight: [0.66, 0.54],
  backFootHeight: [0.88, 1.08],
  followThroughChord: [0.3, 1.4],
} as const;
/** Hands that reach forward count as lower by this much per metre. */
const HEIGHT_PER_REACH = 0.6;
const STRIDE_YAW = { faceShare: 0.55, minDeg: -36, maxDeg: 15 };

/** Returns 0 for a bat that stops at impact and 1 for a full follow-through. */
export function getFollowThroughWeight(bat: Track<BatSample>, finishMs: number): number {
  const chord = getDistance(getBatFrame(bat, 0).z, getBatFrame(bat, finishMs).z);
  return smoothStep(...RAMPS.followThroughChord, chord);
}

/** Derives the kind of stroke from the bat alone. */
export function getPostureWeights(bat: Track<BatSample>, finishMs: number): PostureWeights {
  const { origin, x: face, y: edge } = getBatFrame(bat, 0);
  const height = origin.z - HEIGHT_PER_REACH * (origin.x - bat.values[0].handle.x);
  // The edges of a straight bat are level, however far its toe has swung up.
  const crossBat = smoothStep(...RAMPS.crossBatEdgeZ, Math.abs(edge.z));
  const legSide = smoothStep(...RAMPS.legSideFaceY, face.y);
  const kneeling = crossBat * smoothStep(...RAMPS.kneelingHeight, height);
  const backFoot = (1 - crossBat) * smoothStep(...RAMPS.backFootHeight, height);
  const frontFoot = 1 - crossBat - backFoot;
  const followThrough = getFollowThroughWeight(bat, finishMs);
  return {
    drive: frontFoot * followThrough,
    block: frontFoot * (1 - followThrough),
    backFoot,
    cut: (crossBat - kneeling) * (1 - legSide),
    pull: (crossBat - kneeling) * legSide,
    kneeling,
  };
}

/** Rotates a key posture by `yawDeg` and translates it horizontally to `handle`. */
export function positionPosture(posture: Posture, handle: Vector, yawDeg: number): Posture {
  const frame = createFrame({ ...handle, z: 0 }, Z_AXIS, createPolarVector(yawDeg));
  return {
    ...posture,
    pelvis: toWorld(frame, posture.pelvis),
    neck: toWorld(frame, posture.neck),
    hipYawDeg: posture.hipYawDeg + yawDeg,
    chestYawDeg: posture.chestYawDeg + yawDeg,
    feet: posture.feet.map((foot) => ({
      ...foot,
      toe: toWorld(frame, foot.toe),
      yawDeg: foot.yawDeg + yawDeg,
    })),
  };
}

function blendKeyPostures(weights: PostureWeights): Posture {
  let blend: Posture = KEY_POSTURES.stance;
  let totalWeight = 0;
  for (const [name, weight] of Object.entries(weights) as [ImpactPostureName, number][]) {
    totalWeight += weight;
    if (weight > 0) blend = interpolatePosture(blend, KEY_POSTURES[name], weight / totalWeight);
  }
  return blend;
}

/** A front-foot stride turns towards the direction of the shot. */
export function createImpactPosture(impactBat: Frame, weights: PostureWeights): Posture {
  const { faceShare, minDeg, maxDeg } = STRIDE_YAW;
  const strideYawDeg = clamp(faceShare * getYawDeg(impactBat.x), minDeg, maxDeg);
  return positionPosture(
    blendKeyPostures(weights),
    impactBat.origin,
    (weights.drive + weights.block) * strideYawDeg,
  );
}
