// A frame is composed as a list of plain shapes in screen space, and painted afterwards.
// Each shape is one draw call.

export interface Point {
  x: number;
  y: number;
}

/**
 * A linear gradient runs from x = -1 to x = 1, and a radial one from `focus` to the unit circle.
 * `matrix` (3 × 3, row-major) maps that space to the screen.
 */
export interface Gradient {
  focus?: Point;
  colors: string[];
  offsets: number[];
  matrix: number[];
}

export type Fill = string | Gradient;

export interface ShapeStyle {
  fill: Fill;
  /** Strokes the shape instead of filling it. */
  strokeWidth?: number;
  opacity?: number;
  blurSigma?: number;
  dashIntervals?: number[];
  /** True for a shape that contributes to the outline of its part. */
  isSilhouette?: boolean;
}

export interface PathShape extends ShapeStyle {
  kind: 'path';
  contours: Point[][];
}

export interface CircleShape extends ShapeStyle {
  kind: 'circle';
  center: Point;
  radius: number;
}

export interface MeshVertex extends Point {
  color: string;
  opacity: number;
}

/** A grid of vertices whose colours are interpolated. */
export interface MeshShape {
  kind: 'mesh';
  rows: MeshVertex[][];
}

export type Shape = PathShape | CircleShape | MeshShape;

/** Shapes that are sorted together by their distance from the camera. */
export interface Part {
  depth: number;
  shapes: Shape[];
  /** The light theme draws a dark edge around such a part. */
  hasEdge?: boolean;
}

/** Sorts `parts` in place, from the farthest to the nearest. */
export function sortByDepth(parts: Part[]): Part[] {
  'worklet';
  return parts.sort((a, b) => b.depth - a.depth);
}

export function fillContours(contours: Point[][], fill: Fill, isSilhouette = false): PathShape {
  'worklet';
  return { kind: 'path', contours, fill, isSilhouette };
}

export function strokeContours(contours: Point[][], fill: Fill, strokeWidth: number): PathShape {
  'worklet';
  return { kind: 'path', contours, fill, strokeWidth };
}

export function createLinearGradient(
  from: Point,
  to: Point,
  colors: string[],
  offsets: number[],
): Gradient {
  'worklet';
  const x = (to.x - from.x) / 2;
  const y = (to.y - from.y) / 2;
  return { colors, offsets, matrix: [x, -y, from.x + x, y, x, from.y + y, 0, 0, 1] };
}

/** Fades the six-digit hex `color` from `solidShare` of the radii to nothing at the ellipse. */
export function createFadingEllipse(
  center: Point,
  radii: Point,
  color: string,
  solidShare = 0,
): Gradient {
  'worklet';
  return {
    focus: { x: 0, y: 0 },
    colors: [color, `${color}60`, `${color}00`],
    offsets: [solidShare, (1 + solidShare) / 2, 1],
    matrix: [radii.x, 0, center.x, 0, radii.y, center.y, 0, 0, 1],
  };
}

/** Twice the signed area of the triangle. */
export function getWinding(a: Point, b: Point, c: Point): number {
  'worklet';
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

function getHalfHull(sortedPoints: Point[]): Point[] {
  'worklet';
  const chain: Point[] = [];
  let count = 0;
  for (const point of sortedPoints) {
    while (count > 1 && getWinding(chain[count - 2], chain[count - 1], point) <= 0) count--;
    chain[count++] = point;
  }
  return chain.slice(0, count);
}

/** Monotone chain. The last point repeats the first. */
export function getConvexHull(points: Point[]): Point[] {
  'worklet';
  const sortedPoints = points.slice().sort((a, b) => a.x - b.x || a.y - b.y);
  return getHalfHull(sortedPoints).concat(getHalfHull(sortedPoints.reverse()).slice(1));
}
