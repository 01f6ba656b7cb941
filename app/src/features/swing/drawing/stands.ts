import type { Vector } from '@cricket/core/math/vector';
import { createPolarVector, createRange } from '../model/geometry';
import { getDepth, projectPoint, projectPoints, type Camera } from './camera';
import type { Palette } from './palette';
import { fillContours, strokeContours, type Point, type Shape } from './shapes';

const BOUNDARY_RADIUS = 45;
const BAY = { count: 60, widthDeg: 6, aisleDeg: 0.3 };
const HOARDING_HEIGHT = 0.55;
/** A stand recedes by this many metres per metre of height. */
const RAKE = 1.4;
const TIERS = [
  { fromZ: 0.9, toZ: 3.6 },
  { fromZ: 4.2, toZ: 8 },
];
const SEATS = { rowCount: 5, rowMargin: 0.35, width: 2, dashIntervals: [0.5, 4, 0.5, 7, 0.5, 4] };
/** In metres. Seen from the pitch, a bay extends less than this from its corner. */
const BAY_EXTENT = 6;

function createRow(yawDeg: number, z: number): Vector[] {
  return [yawDeg, yawDeg + BAY.widthDeg - BAY.aisleDeg].map((endYawDeg) =>
    createPolarVector(endYawDeg, BOUNDARY_RADIUS + RAKE * z, z),
  );
}

function createPanel(yawDeg: number, fromZ: number, toZ: number): Vector[] {
  return [...createRow(yawDeg, fromZ), ...createRow(yawDeg, toZ).reverse()];
}

const BAYS = createRange(BAY.widthDeg, 360, BAY.count).map((yawDeg) => ({
  corner: createPolarVector(yawDeg, BOUNDARY_RADIUS),
  hoarding: createPanel(yawDeg, 0, HOARDING_HEIGHT),
  tiers: TIERS.map(({ fromZ, toZ }) => createPanel(yawDeg, fromZ, toZ)),
  // Alternate rows run backwards, so that their dashes do not line up.
  seatRows: TIERS.flatMap(({ fromZ, toZ }) =>
    createRange(fromZ + SEATS.rowMargin, toZ - SEATS.rowMargin, SEATS.rowCount),
  ).map((z, index) => (index % 2 ? createRow(yawDeg, z).reverse() : createRow(yawDeg, z))),
}));

export const BOUNDARY = BAYS.map(({ corner }) => corner);

function isBayInView(camera: Camera, corner: Vector): boolean {
  'worklet';
  if (getDepth(camera, corner) < 2 * BAY_EXTENT) return false;
  const { x, scale } = projectPoint(camera, corner);
  return x > -BAY_EXTENT * scale && x < camera.width + BAY_EXTENT * scale;
}

export function composeStands(camera: Camera, palette: Palette): Shape[] {
  'worklet';
  const bays = BAYS.filter(({ corner }) => isBayInView(camera, corner));
  const projectContour = (points: Vector[]): Point[] => projectPoints(camera, points);
  const seatRows = bays.flatMap((bay) => bay.seatRows.map(projectContour));
  return [
    fillContours(
      bays.flatMap(({ tiers }) => tiers.map(projectContour)),
      palette.stand,
    ),
    { ...strokeContours(seatRows, palette.crowd, SEATS.width), dashIntervals: SEATS.dashIntervals },
    fillContours(
      bays.map(({ hoarding }) => projectContour(hoarding)),
      palette.hoarding,
    ),
  ];
}
