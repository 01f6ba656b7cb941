// Spheres, cones and tubes, shaded as if lit from the upper left of the screen.
import type { Vector } from '@cricket/core/math/vector';
import {
  createPolarVector,
  createRange,
  getAxisPoint,
  toWorld,
  type Frame,
} from '../model/geometry';
import { getFacing, projectPoint, projectPoints, type Camera } from './camera';
import type { Material } from './palette';
import { fillContours, getWinding, type Gradient, type Point, type Shape } from './shapes';

/** Offset of the highlight from the centre of a sphere, in radii. */
const HIGHLIGHT = { x: -0.28, y: -0.48 };
const BASE_COLOR_OFFSET = 0.55;
/** A cone that tapers faster than this on screen is hidden by its spheres. */
const MAX_TAPER = 0.9;
/** A raised detail stays visible slightly beyond the silhouette of its limb. */
export const MIN_DETAIL_FACING = -0.25;

export interface Circle extends Point {
  radius: number;
}

type Segment = [start: Point, end: Point];

/** Returns `count` points around the z axis at height `z`. */
export function createArc(
  z: number,
  radius: number,
  fromYawDeg: number,
  toYawDeg: number,
  count = 9,
): Vector[] {
  return createRange(fromYawDeg, toYawDeg, count).map((yawDeg) =>
    createPolarVector(yawDeg, radius, z),
  );
}

export function createEllipse(z: number, radiusX: number, radiusY: number, count = 14): Vector[] {
  return createArc(z, 1, 360 / count, 360, count).map(({ x, y }) => ({
    x: x * radiusX,
    y: y * radiusY,
    z,
  }));
}

export function projectSphere(camera: Camera, center: Vector, radius: number): Circle {
  'worklet';
  const { x, y, scale } = projectPoint(camera, center);
  return { x, y, radius: radius * scale };
}

/** Projects the runs of `arc`, made by `createArc` in `frame`, that face the camera. */
export function projectVisibleArc(camera: Camera, frame: Frame, arc: Vector[]): Point[][] {
  'worklet';
  const center = getAxisPoint(frame, arc[0].z);
  const runs: Vector[][] = [[]];
  for (const localPoint of arc) {
    const point = toWorld(frame, localPoint);
    if (getFacing(camera, center, point) > MIN_DETAIL_FACING) runs[runs.length - 1].push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1).map((run) => projectPoints(camera, run));
}

export function createSphereGradient(
  { x, y, radius }: Circle,
  { shade, base, highlight }: Material,
): Gradient {
  'worklet';
  return {
    focus: HIGHLIGHT,
    colors: [highlight, base, shade],
    offsets: [0, BASE_COLOR_OFFSET, 1],
    matrix: [radius, 0, x, 0, radius, y, 0, 0, 1],
  };
}

/** Returns the unit vector at a right angle to the line from `from` to `to`. */
function getNormal(from: Point, to: Point): Point {
  'worklet';
  const headingRad = Math.atan2(to.y - from.y, to.x - from.x);
  return { x: -Math.sin(headingRad), y: Math.cos(headingRad) };
}

/** The perspective term of the matrix makes the bands converge as the cone narrows. */
function createConeGradient(
  from: Circle,
  to: Circle,
  { shade, base, highlight }: Material,
): Gradient {
  'worklet';
  const normal = getNormal(from, to);
  const peak = (1 + HIGHLIGHT.x * normal.x + HIGHLIGHT.y * normal.y) / 2;
  const ratio = from.radius / to.radius;
  const xRow = [normal.x * from.radius, ratio * to.x - from.x, from.x];
  const yRow = [normal.y * from.radius, ratio * to.y - from.y, from.y];
  return {
    colors: [shade, base, highlight, base, shade],
    offsets: [0, (1 - BASE_COLOR_OFFSET) * peak, peak, peak + BASE_COLOR_OFFSET * (1 - peak), 1],
    matrix: xRow.concat(yRow, [0, ratio - 1, 1]),
  };
}

/** Shades `outline` as a cylinder whose axis is parallel to the line from `from` to `to`. */
export function composeCylinder(
  outline: Point[],
  from: Point,
  to: Point,
  material: Material,
): Shape {
  'worklet';
  const normal = getNormal(from, to);
  const offsets = outline.map(({ x, y }) => x * normal.x + y * normal.y);
  const radius = (Math.max(...offsets) - Math.min(...offsets)) / 2;
  const axisOffset = Math.min(...offsets) + radius;
  const start = { x: normal.x * axisOffset, y: normal.y * axisOffset, radius };
  const end = { x: start.x + normal.y * radius, y: start.y - normal.x * radius, radius };
  return fillContours([outline], createConeGradient(start, end, material), true);
}

function getCirclePoint({ x, y, radius }: Circle, direction: Point): Point {
  'worklet';
  return { x: x + direction.x * radius, y: y + direction.y * radius };
}

/** Returns the two outer tangents, or none when one circle nearly contains the other. */
function getTangents(from: Circle, to: Circle): Segment[] {
  'worklet';
  const taper = (from.radius - to.radius) / Math.hypot(to.x - from.x, to.y - from.y);
  if (!(Math.abs(taper) < MAX_TAPER)) return [];
  const headingRad = Math.atan2(to.y - from.y, to.x - from.x);
  return [headingRad + Math.acos(taper), headingRad - Math.acos(taper)].map((angleRad) => {
    const direction = { x: Math.cos(angleRad), y: Math.sin(angleRad) };
    return [getCirclePoint(from, direction), getCirclePoint(to, direction)];
  });
}

/** Starting a tangent where it crosses the previous one keeps the shading continuous inside a bend. */
function getMitredStart([start, end]: Segment, previous: Segment | undefined): Point {
  'worklet';
  if (!previous) return start;
  const startWinding = getWinding(previous[0], previous[1], start);
  const fraction = startWinding / (startWinding - getWinding(previous[0], previous[1], end));
  if (!(fraction > 0 && fraction < 0.5)) return start;
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function composeSphere(circle: Circle, material: Material): Shape {
  'worklet';
  const fill = createSphereGradient(circle, material);
  return { kind: 'circle', center: circle, radius: circle.radius, fill, isSilhouette: true };
}

/** Joins two spheres. `previous` is the joint before `from`, if the limb bends there. */
export function composeCone(
  from: Circle,
  to: Circle,
  material: Material,
  previous?: Circle,
): Shape[] {
  'worklet';
  const tangents = getTangents(from, to);
  if (tangents.length === 0) return [];
  const previousTangents = previous ? getTangents(previous, from) : [];
  const outline = [
    getCirclePoint(from, HIGHLIGHT),
    getMitredStart(tangents[0], previousTangents[0]),
    tangents[0][1],
    getCirclePoint(to, HIGHLIGHT),
    tangents[1][1],
    getMitredStart(tangents[1], previousTangents[1]),
  ];
  return [fillContours([outline], createConeGradient(from, to, material), true)];
}

/** A chain of spheres joined by cones. */
export function composeLimb(joints: Circle[], material: Material): Shape[] {
  'worklet';
  const cones = joints
    .slice(1)
    .flatMap((joint, index) => composeCone(joints[index], joint, material, joints[index - 1]));
  return joints.map((joint) => composeSphere(joint, material)).concat(cones);
}

/** Shades any number of thin `lines` with three strokes. `radius` is in points. */
export function composeTubes(
  lines: Point[][],
  radius: number,
  { shade, base, highlight }: Material,
): Shape[] {
  'worklet';
  if (lines.length === 0) return [];
  return [shade, base, highlight].map((fill, layer) => {
    const shiftX = 0.36 * layer * radius * HIGHLIGHT.x;
    const shiftY = 0.36 * layer * radius * HIGHLIGHT.y;
    return {
      kind: 'path',
      contours: lines.map((line) => line.map(({ x, y }) => ({ x: x + shiftX, y: y + shiftY }))),
      fill,
      strokeWidth: (2 - 0.6 * layer) * radius,
      isSilhouette: layer === 0,
    };
  });
}
