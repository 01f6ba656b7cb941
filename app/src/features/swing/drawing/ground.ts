import { scaleVector, type Vector } from '@cricket/core/math/vector';
import { POPPING_CREASE_X } from '../model/batTrack';
import { createRange, createVector } from '../model/geometry';
import type { Scene } from '../model/scene';
import { getDepth, projectClippedPolygon, projectPoint, type Camera } from './camera';
import { MATERIALS, type Palette } from './palette';
import {
  createFadingEllipse,
  createLinearGradient,
  fillContours,
  type Fill,
  type Gradient,
  type Part,
  type PathShape,
  type Point,
  type Shape,
} from './shapes';
import { composeTubes } from './solids';
import { BOUNDARY, composeStands } from './stands';

const LINE_WIDTH = 0.045;
const RETURN_CREASE_Y = 1.32;
const FLOODLIGHT = { radius: 2.1, opacity: 0.24, minAspectRatio: 0.3 };
/** In points. The picture fades into the screen's background, which keeps text at its edges legible. */
const EDGE_FADE = { top: 36, bottom: 66 };
const STUMP = { radius: 0.018, bailRadius: 0.008, offsets: [-0.097, 0, 0.097] };

function createRectangle(fromX: number, toX: number, fromY: number, toY: number): Vector[] {
  return [
    createVector(fromX, fromY, 0),
    createVector(toX, fromY, 0),
    createVector(toX, toY, 0),
    createVector(fromX, toY, 0),
  ];
}

function createStumpLines(fromZ: number, toZ: number): Vector[][] {
  return STUMP.offsets.map((y) => [createVector(0, y, fromZ), createVector(0, y, toZ)]);
}

const GRASS_STRIPES = createRange(-27, 27, 16).map((x) => createRectangle(x, x + 1.8, -34, 34));
const PITCH = [createRectangle(-1.4, 21.5, -1.52, 1.52)];
/** Overlapping strips that lighten the pitch towards its middle. */
const WORN_STRIPS = [1.05, 0.7, 0.35].map((halfWidth) =>
  createRectangle(-1.4, 21.5, -halfWidth, halfWidth),
);
const CREASES = [
  createRectangle(POPPING_CREASE_X - LINE_WIDTH, POPPING_CREASE_X, -1.83, 1.83),
  createRectangle(-LINE_WIDTH / 2, LINE_WIDTH / 2, -RETURN_CREASE_Y, RETURN_CREASE_Y),
  ...[-RETURN_CREASE_Y - LINE_WIDTH, RETURN_CREASE_Y].map((y) =>
    createRectangle(-POPPING_CREASE_X, POPPING_CREASE_X, y, y + LINE_WIDTH),
  ),
];
const STUMPS = createStumpLines(0.015, 0.695);
const STUMP_BANDS = createStumpLines(0.47, 0.57);
const BAILS = [-1, 1].map((sign) => [
  createVector(0, 0.012 * sign, 0.72),
  createVector(0, 0.1 * sign, 0.72),
]);

function projectPolygons(camera: Camera, polygons: Vector[][], worldScale = 1): Point[][] {
  'worklet';
  return polygons.map((polygon) =>
    projectClippedPolygon(
      camera,
      polygon.map((point) => scaleVector(point, worldScale)),
    ),
  );
}

function fillBand({ width }: Camera, fromY: number, toY: number, fill: Fill): PathShape {
  'worklet';
  const corners = [
    { x: 0, y: fromY },
    { x: width, y: fromY },
    { x: width, y: toY },
    { x: 0, y: toY },
  ];
  return fillContours([corners], fill);
}

function createVerticalGradient(
  fromY: number,
  toY: number,
  colors: string[],
  offsets: number[],
): Gradient {
  'worklet';
  return createLinearGradient({ x: 0, y: fromY }, { x: 0, y: toY }, colors, offsets);
}

/** Projects the point of the ground between the batter's feet. */
function projectStandingPoint(camera: Camera, { center }: Scene): Point {
  'worklet';
  return projectPoint(camera, createVector(center.x, center.y, 0));
}

function composeFloodlight(camera: Camera, center: Point, radii: Point, palette: Palette): Shape {
  'worklet';
  const fill = createFadingEllipse(center, radii, palette.floodlight);
  return {
    ...fillBand(camera, center.y - radii.y, center.y + radii.y, fill),
    opacity: FLOODLIGHT.opacity,
  };
}

export function composeEdgeFades(camera: Camera, { background }: Palette): Shape[] {
  'worklet';
  const colors = [background, `${background}C0`, `${background}00`];
  const bottomY = Math.ceil(camera.height);
  return [
    { edgeY: 0, innerY: EDGE_FADE.top },
    { edgeY: bottomY, innerY: bottomY - EDGE_FADE.bottom },
  ].map(({ edgeY, innerY }) =>
    fillBand(camera, edgeY, innerY, createVerticalGradient(edgeY, innerY, colors, [0, 0.3, 1])),
  );
}

/** Fills the viewport with the stands, the outfield and the pitch. */
export function composeStadium(camera: Camera, scene: Scene, palette: Palette): Shape[] {
  'worklet';
  const { worldScale } = scene;
  const grass = createVerticalGradient(0, camera.height, [palette.farGrass, palette.grass], [0, 1]);
  const lightRadius = FLOODLIGHT.radius * camera.scale;
  const lightRadii = {
    x: lightRadius,
    y: lightRadius * Math.max(FLOODLIGHT.minAspectRatio, -camera.forward.z),
  };
  return [
    fillBand(camera, 0, camera.height, palette.sky),
    fillContours(projectPolygons(camera, [BOUNDARY]), grass),
    fillContours(projectPolygons(camera, GRASS_STRIPES), palette.grassStripe),
    ...composeStands(camera, palette),
    fillContours(projectPolygons(camera, PITCH, worldScale), palette.pitch),
    ...projectPolygons(camera, WORN_STRIPS, worldScale).map((strip) =>
      fillContours([strip], palette.pitchWear),
    ),
    fillContours(projectPolygons(camera, CREASES, worldScale), palette.crease),
    composeFloodlight(camera, projectStandingPoint(camera, scene), lightRadii, palette),
  ];
}

/** The ground that a view without the stadium shows. It lies inside the viewport. */
export function getPatchEllipse(camera: Camera, scene: Scene): { center: Point; radii: Point } {
  'worklet';
  const center = { x: camera.width / 2, y: projectStandingPoint(camera, scene).y };
  const radii = {
    x: Math.min(center.x, FLOODLIGHT.radius * camera.scale),
    y: Math.min(
      camera.height - center.y,
      FLOODLIGHT.minAspectRatio * FLOODLIGHT.radius * camera.scale,
    ),
  };
  return { center, radii };
}

export function composePitchPatch(camera: Camera, scene: Scene, palette: Palette): Shape[] {
  'worklet';
  const { center, radii } = getPatchEllipse(camera, scene);
  return [
    fillBand(
      camera,
      center.y - radii.y,
      center.y + radii.y,
      createFadingEllipse(center, radii, palette.pitch, 0.35),
    ),
    fillContours(
      projectPolygons(camera, CREASES, scene.worldScale),
      createFadingEllipse(center, radii, palette.crease, 0.2),
    ),
    composeFloodlight(camera, center, radii, palette),
  ];
}

export function composeStumps(camera: Camera, { worldScale }: Scene): Part {
  'worklet';
  const projectLines = (lines: Vector[][]): Point[][] =>
    lines.map((line) => line.map((point) => projectPoint(camera, scaleVector(point, worldScale))));
  const middleStumpTop = STUMPS[1][1];
  const scale = worldScale * projectPoint(camera, middleStumpTop).scale;
  return {
    depth: getDepth(camera, middleStumpTop),
    hasEdge: true,
    shapes: [
      ...composeTubes(projectLines(STUMPS), STUMP.radius * scale, MATERIALS.wood),
      ...composeTubes(projectLines(STUMP_BANDS), STUMP.radius * scale, MATERIALS.trim),
      ...composeTubes(projectLines(BAILS), STUMP.bailRadius * scale, MATERIALS.wood),
    ],
  };
}
