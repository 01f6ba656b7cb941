import { createRandom } from '@cricket/core/dev/random';
import type { Vector } from '@cricket/core/math/vector';
import {
  createCamera,
  projectClippedPolygon,
  projectPoint,
  type Camera,
} from '../../../src/features/swing/drawing/camera';
import { composeStumps } from '../../../src/features/swing/drawing/ground';
import {
  createLinearGradient,
  fillContours,
  strokeContours,
  type Point,
  type Shape,
} from '../../../src/features/swing/drawing/shapes';
import { POPPING_CREASE_X } from '../../../src/features/swing/model/batTrack';
import { createRange, createVector } from '../../../src/features/swing/model/geometry';
import type { Scene } from '../../../src/features/swing/model/scene';
import type { CameraPosition } from '../../../src/services/Camera';

export const FRAME_SIZE = { width: 720, height: 576 };

const VIEWPORT = { ...FRAME_SIZE, padding: { top: 0, bottom: 0, horizontal: 0 } };
/** The two cameras stand on different tripods, so that switching shows. */
const AZIMUTHS_DEG: Record<CameraPosition, number> = { back: 56, front: 14 };
const FIXED_FRAMING = {
  center: createVector(1.45, 0, 0),
  boundingPoints: [createVector(1.45, 0, -0.28), createVector(1.45, 0, 2.12)],
};
const NET = { backX: -2.6, frontX: 9, legSideY: 3.2, offSideY: -5, height: 3.2 };
const COLORS = {
  sky: ['#9CC8EA', '#E4F1F7'],
  grass: ['#5B9A4A', '#3F7F38'],
  trees: ['#2C5A34', '#39703F', '#4B8549'],
  pitch: '#C8B183',
  crease: '#FFFFFFE0',
  mesh: '#10241830',
  poles: '#33433C',
};

function createGroundRectangle(fromX: number, toX: number, fromY: number, toY: number): Vector[] {
  return [
    createVector(fromX, fromY, 0),
    createVector(toX, fromY, 0),
    createVector(toX, toY, 0),
    createVector(fromX, toY, 0),
  ];
}

function createUpright(x: number, y: number): Vector[] {
  return [createVector(x, y, 0), createVector(x, y, NET.height)];
}

const PITCH = [createGroundRectangle(-1.4, NET.frontX, -1.52, 1.52)];
const CREASES = [
  createGroundRectangle(POPPING_CREASE_X - 0.04, POPPING_CREASE_X, -1.52, 1.52),
  createGroundRectangle(-0.02, 0.02, -1.32, 1.32),
  ...[-1.36, 1.32].map((y) => createGroundRectangle(-1.2, POPPING_CREASE_X, y, y + 0.04)),
];
const MESH = [
  ...createRange(NET.backX, NET.frontX, 90).map((x) => createUpright(x, NET.legSideY)),
  ...createRange(NET.offSideY, NET.legSideY, 64).map((y) => createUpright(NET.backX, y)),
  ...createRange(0, NET.height, 26).flatMap((z) => [
    [createVector(NET.backX, NET.legSideY, z), createVector(NET.frontX, NET.legSideY, z)],
    [createVector(NET.backX, NET.legSideY, z), createVector(NET.backX, NET.offSideY, z)],
  ]),
];
const POLES = createRange(NET.backX, NET.frontX, 4).map((x) => createUpright(x, NET.legSideY));

/** Frames every swing alike. Only the batting hand of `scene` matters. */
export function createNetCamera(scene: Scene, position: CameraPosition): Camera {
  const orbit = { azimuthDeg: AZIMUTHS_DEG[position], elevationDeg: 7, zoom: 1 };
  return createCamera({ ...scene, ...FIXED_FRAMING }, orbit, VIEWPORT);
}

function composeGradientBand(top: number, bottom: number, colors: string[]): Shape {
  const corners = [
    { x: 0, y: top },
    { x: 0, y: bottom },
    { x: FRAME_SIZE.width, y: bottom },
    { x: FRAME_SIZE.width, y: top },
  ];
  return fillContours([corners], createLinearGradient(corners[0], corners[1], colors, [0, 1]));
}

function composeTrees(horizonY: number): Shape[] {
  const random = createRandom(7);
  return COLORS.trees.flatMap((fill, layerIndex) =>
    createRange(0, FRAME_SIZE.width, 16).map((x): Shape => ({
      kind: 'circle',
      center: {
        x: x + random.getUniform(-24, 24),
        y: horizonY - random.getUniform(0, 130 - 52 * layerIndex),
      },
      radius: random.getUniform(48, 76) - 16 * layerIndex,
      fill,
      blurSigma: 4,
    })),
  );
}

export function composeNet(camera: Camera, scene: Scene): Shape[] {
  const projectAll = (polygons: Vector[][]): Point[][] =>
    polygons.map((polygon) => projectClippedPolygon(camera, polygon));
  const { forward } = camera;
  const horizonY = projectPoint(camera, createVector(60 * forward.x, 60 * forward.y, 0)).y;
  return [
    composeGradientBand(0, horizonY, COLORS.sky),
    ...composeTrees(horizonY),
    composeGradientBand(Math.floor(horizonY), FRAME_SIZE.height, COLORS.grass),
    fillContours(projectAll(PITCH), COLORS.pitch),
    fillContours(projectAll(CREASES), COLORS.crease),
    strokeContours(projectAll(MESH), COLORS.mesh, 1.2),
    strokeContours(projectAll(POLES), COLORS.poles, 4),
    ...composeStumps(camera, scene).shapes,
  ];
}
