import { getCrossProduct, interpolateVector, normalizeVector } from '@cricket/core/math/vector';
import {
  createFrame,
  createPolarVector,
  createRange,
  createVector,
  getAxisPoint,
  getDirection,
  toWorld,
  type Frame,
} from '../model/geometry';
import type { Leg } from '../model/skeleton';
import { getFacing, projectLocalPoints, projectPoint, type Camera } from './camera';
import { MATERIALS } from './palette';
import { strokeContours, type Point, type Shape } from './shapes';
import {
  composeLimb,
  composeTubes,
  createArc,
  MIN_DETAIL_FACING,
  projectSphere,
  projectVisibleArc,
} from './solids';

const RADII = {
  hip: 0.1,
  knee: 0.068,
  ankle: 0.044,
  heel: 0.05,
  toe: 0.036,
  rib: 0.021,
  kneeRoll: 0.024,
};
const SHOE = {
  heel: createVector(-0.025, 0, -0.038),
  toe: createVector(0.17, 0, -0.046),
  sole: [createVector(-0.035, 0, -0.064), createVector(0.172, 0, -0.064)],
  soleWidth: 0.072,
  stripeWidth: 0.01,
};
/** In a frame whose z axis runs from heel to toe and whose x axis points up. */
const SHOE_STRIPES = [createArc(0.085, 0.041, -100, 100, 7), createArc(0.112, 0.039, -100, 100, 7)];
const STRAP_WIDTH = 0.026;
const STRAPS = [createArc(0.1, 0.046, 100, 260), createArc(0.28, 0.055, 100, 260)];
const KNEE_ROLLS = [0.375, 0.42, 0.465].map((height) => createArc(height, 0.069, -96, 96));
/** How far the flap above the knee bends from the shin towards the thigh. */
const FLAP_BEND = 0.55;
/** Each rib runs up the shin and continues on the flap, whose top edge is rounded. */
const RIBS = createRange(-90, 90, 7).map((yawDeg) => ({
  shinPoints: [
    createPolarVector(yawDeg, 0.05, 0.012),
    createPolarVector(yawDeg, 0.064, 0.2),
    createPolarVector(yawDeg, 0.066, 0.44),
  ],
  flapPoints: [createPolarVector(yawDeg, 0.07, 0.18 - 0.08 * (yawDeg / 90) ** 2)],
}));

function composeShoe(camera: Camera, foot: Frame): Shape[] {
  'worklet';
  const sole = projectLocalPoints(camera, foot, SHOE.sole);
  const heel = projectSphere(camera, toWorld(foot, SHOE.heel), RADII.heel);
  const toe = projectSphere(camera, toWorld(foot, SHOE.toe), RADII.toe);
  const instep = createFrame(toWorld(foot, SHOE.heel), foot.x, foot.z);
  const stripes = SHOE_STRIPES.flatMap((arc) => projectVisibleArc(camera, instep, arc));
  return [
    strokeContours([sole], MATERIALS.trim.base, SHOE.soleWidth * sole[0].scale),
    ...composeLimb([heel, toe], MATERIALS.pad),
    strokeContours(stripes, MATERIALS.trim.base, SHOE.stripeWidth * sole[0].scale),
  ];
}

/** Returns the ribs from the farthest to the nearest. */
function projectRibs(
  camera: Camera,
  shin: Frame,
  flap: Frame,
): { facing: number; line: Point[] }[] {
  'worklet';
  return RIBS.map(({ shinPoints, flapPoints }) => ({
    facing: getFacing(camera, getAxisPoint(shin, shinPoints[1].z), toWorld(shin, shinPoints[1])),
    line: projectLocalPoints(camera, shin, shinPoints).concat(
      projectLocalPoints(camera, flap, flapPoints),
    ),
  })).sort((a, b) => a.facing - b.facing);
}

export function composeLeg(camera: Camera, { hip, knee, kneeAxis, foot }: Leg): Shape[] {
  'worklet';
  const { pad, trim, trousers } = MATERIALS;
  const shinAxis = getDirection(foot.origin, knee);
  const flapAxis = normalizeVector(interpolateVector(shinAxis, getDirection(knee, hip), FLAP_BEND));
  const shin = createFrame(foot.origin, shinAxis, getCrossProduct(kneeAxis, shinAxis));
  const flap = createFrame(knee, flapAxis, getCrossProduct(kneeAxis, flapAxis));
  const { scale } = projectPoint(camera, knee);

  const ribs = projectRibs(camera, shin, flap);
  const farRibs = ribs.filter(({ facing }) => facing <= MIN_DETAIL_FACING).map(({ line }) => line);
  const joints = [
    projectSphere(camera, hip, RADII.hip),
    projectSphere(camera, knee, RADII.knee),
    projectSphere(camera, foot.origin, RADII.ankle),
  ];
  const straps = STRAPS.flatMap((arc) => projectVisibleArc(camera, shin, arc));
  const kneeRolls = KNEE_ROLLS.flatMap((arc) => projectVisibleArc(camera, shin, arc));
  return [
    ...composeTubes(farRibs, RADII.rib * scale, pad),
    ...composeShoe(camera, foot),
    ...composeLimb(joints, trousers),
    strokeContours(straps, trim.base, STRAP_WIDTH * scale),
    ...ribs
      .slice(farRibs.length)
      .flatMap(({ line }) => composeTubes([line], RADII.rib * scale, pad)),
    ...composeTubes(kneeRolls, RADII.kneeRoll * scale, pad),
  ];
}
