import { getDotProduct, subtractVectors, type Vector } from '@cricket/core/math/vector';
import { getSweetSpot } from '../model/batTrack';
import { createPolarVector, createVector, toWorld, type Frame } from '../model/geometry';
import { projectLocalPoints, type Camera } from './camera';
import { MATERIALS } from './palette';
import { fillContours, getConvexHull, strokeContours, type Point, type Shape } from './shapes';
import { composeTubes, createEllipse } from './solids';

const FACE_X = 0.016;
const SPINE_TO_EDGE_RATIO = 1.6;
const HANDLE = { length: 0.28, radius: 0.018 };
const HANDLE_AXIS = [createVector(0, 0, 0.005), createVector(0, 0, -HANDLE.length)];
const HANDLE_ENDS = [0, -0.3].flatMap((z) => createEllipse(z, HANDLE.radius, HANDLE.radius, 6));

/** Five-sided sections from the splice to the toe. Vertices 0 and 1 bound the face; 3 is the spine. */
const SECTIONS = [
  { z: -0.27, halfWidth: 0.016, edge: 0.016 },
  { z: -0.305, halfWidth: 0.036, edge: 0.018 },
  { z: -0.335, halfWidth: 0.054, edge: 0.024 },
  { z: -0.66, halfWidth: 0.056, edge: 0.04 },
  { z: -0.83, halfWidth: 0.055, edge: 0.026 },
  { z: -0.85, halfWidth: 0.04, edge: 0.022 },
].map(({ z, halfWidth, edge }) => [
  createVector(FACE_X, -halfWidth, z),
  createVector(FACE_X, halfWidth, z),
  createVector(FACE_X - edge, halfWidth, z),
  createVector(FACE_X - SPINE_TO_EDGE_RATIO * edge, 0, z),
  createVector(FACE_X - edge, -halfWidth, z),
]);
const BLADE_VERTICES = SECTIONS.slice(1).flat();

/** Side `index` joins vertex `index` of each section to the next vertex. */
const SIDES = [
  { normal: createPolarVector(0), color: '#F3E4BC' },
  { normal: createPolarVector(90), color: '#BFA570' },
  { normal: createPolarVector(157), color: '#E6D09C' },
  { normal: createPolarVector(203), color: '#CDB47E' },
  { normal: createPolarVector(270), color: '#B39964' },
];

/** Returns a band across the face whose top and bottom edges dip in the middle. */
function createChevron(topZ: number, bottomZ: number, topDip: number): Vector[] {
  const halfWidth = 0.046;
  const bottomDip = 0.05;
  return [
    createVector(FACE_X, -halfWidth, topZ),
    createVector(FACE_X, 0, topZ - topDip),
    createVector(FACE_X, halfWidth, topZ),
    createVector(FACE_X, halfWidth, bottomZ),
    createVector(FACE_X, 0, bottomZ - bottomDip),
    createVector(FACE_X, -halfWidth, bottomZ),
  ];
}

const STICKERS = [
  { points: createChevron(-0.35, -0.47, 0), color: '#0B4A39' },
  { points: createChevron(-0.39, -0.425, 0.05), color: '#C9F73A' },
];

function projectBladeOutline(camera: Camera, bat: Frame): Point[] {
  'worklet';
  return getConvexHull(projectLocalPoints(camera, bat, BLADE_VERTICES));
}

export function composeBat(camera: Camera, bat: Frame): Shape[] {
  'worklet';
  const sections = SECTIONS.map((section) => projectLocalPoints(camera, bat, section));
  const towardsEye = subtractVectors(camera.eye, getSweetSpot(bat));
  const sides = SIDES.flatMap(({ normal, color }, index) => {
    if (getDotProduct(subtractVectors(toWorld(bat, normal), bat.origin), towardsEye) < 0) return [];
    const left = sections.map((section) => section[index]);
    const right = sections.map((section) => section[(index + 1) % SIDES.length]);
    return [fillContours([left.concat(right.reverse())], color)];
  });
  const stickers = getDotProduct(bat.x, towardsEye) > 0 ? STICKERS : [];
  const handle = projectLocalPoints(camera, bat, HANDLE_AXIS);
  return [
    fillContours([projectBladeOutline(camera, bat)], MATERIALS.wood.base, true),
    ...sides,
    ...stickers.map(({ points, color }) =>
      fillContours([projectLocalPoints(camera, bat, points)], color),
    ),
    ...composeTubes([handle], HANDLE.radius * handle[0].scale, MATERIALS.grip),
  ];
}

/** Translucent outlines of `bats`. */
export function composeGhostBats(
  camera: Camera,
  bats: Frame[],
  color: string,
  opacity: number,
): Shape[] {
  'worklet';
  const outlines = bats.flatMap((bat) => [
    projectBladeOutline(camera, bat),
    getConvexHull(projectLocalPoints(camera, bat, HANDLE_ENDS)),
  ]);
  return [
    { ...fillContours(outlines, color), opacity: 0.3 * opacity },
    { ...strokeContours(outlines, color, 1), opacity },
  ];
}
