import { toRadians } from '@cricket/core/math/angles';
import {
  addScaledVector,
  interpolateVector,
  scaleVector,
  Z_AXIS,
  type Vector,
} from '@cricket/core/math/vector';
import { createFrame, createPolarVector, toWorld, type Frame } from '../model/geometry';
import { getPostureWeights } from '../model/impactPosture';
import type { Scene } from '../model/scene';
import type { Point } from './shapes';

const ORBIT_DISTANCE = 5.2;
const NEAR_DISTANCE = 0.4;
const TARGET_HEIGHT = 0.85;
/** At least this many metres stay in view, so that a compact stroke is not magnified. */
const MIN_VISIBLE_EXTENT = 2;
/** From cover, the arc of a shot whose face points this far to the off side is edge-on. */
const OFF_SIDE_FACE_Y = -0.45;

export interface Orbit {
  /** From the bowler towards the off side. */
  azimuthDeg: number;
  elevationDeg: number;
  zoom: number;
}

export const CAMERA_PRESETS = {
  cover: { azimuthDeg: 52, elevationDeg: 10, zoom: 1 },
  side: { azimuthDeg: 90, elevationDeg: 9, zoom: 1 },
  bowler: { azimuthDeg: 0, elevationDeg: 11, zoom: 1 },
  keeper: { azimuthDeg: 180, elevationDeg: 20, zoom: 1 },
  above: { azimuthDeg: 180, elevationDeg: 80, zoom: 1 },
} satisfies Record<string, Orbit>;

export type CameraPreset = keyof typeof CAMERA_PRESETS;

export interface Size {
  width: number;
  height: number;
}

/** The swing is fitted inside `padding`. */
export interface Viewport extends Size {
  padding: { top: number; bottom: number; horizontal: number };
}

export interface Camera extends Size {
  eye: Vector;
  right: Vector;
  down: Vector;
  forward: Vector;
  center: Point;
  focalLength: number;
  /** Points per metre at the batter. */
  scale: number;
}

interface ProjectedPoint extends Point {
  /** Points per metre at this depth. */
  scale: number;
}

export function getDefaultPreset({ impactBat, bat, finishMs }: Scene): CameraPreset {
  if (getPostureWeights(bat, finishMs).pull > 0.5) return 'bowler';
  return impactBat.x.y < OFF_SIDE_FACE_Y ? 'side' : 'cover';
}

export function getDepth({ eye, forward }: Camera, { x, y, z }: Vector): number {
  'worklet';
  return (x - eye.x) * forward.x + (y - eye.y) * forward.y + (z - eye.z) * forward.z;
}

// The two functions below run for every vertex of every frame, so their vector arithmetic is inlined.
export function projectPoint(camera: Camera, point: Vector): ProjectedPoint {
  'worklet';
  const { eye, right, down, forward, center } = camera;
  const x = point.x - eye.x;
  const y = point.y - eye.y;
  const z = point.z - eye.z;
  const scale = camera.focalLength / (x * forward.x + y * forward.y + z * forward.z);
  return {
    x: center.x + (x * right.x + y * right.y + z * right.z) * scale,
    y: center.y + (x * down.x + y * down.y + z * down.z) * scale,
    scale,
  };
}

/** Cosine between the normal from `inner` to `outer` and the direction of the camera. */
export function getFacing({ forward }: Camera, inner: Vector, outer: Vector): number {
  'worklet';
  const x = inner.x - outer.x;
  const y = inner.y - outer.y;
  const z = inner.z - outer.z;
  return (x * forward.x + y * forward.y + z * forward.z) / Math.sqrt(x * x + y * y + z * z);
}

export function projectPoints(camera: Camera, points: Vector[]): ProjectedPoint[] {
  'worklet';
  return points.map((point) => projectPoint(camera, point));
}

export function projectLocalPoints(
  camera: Camera,
  frame: Frame,
  points: Vector[],
): ProjectedPoint[] {
  'worklet';
  return points.map((point) => projectPoint(camera, toWorld(frame, point)));
}

/** Projects the part of `polygon` that is in front of the camera. */
export function projectClippedPolygon(camera: Camera, polygon: Vector[]): Point[] {
  'worklet';
  const depths = polygon.map((point) => getDepth(camera, point) - NEAR_DISTANCE);
  const clipped: Vector[] = [];
  depths.forEach((depth, index) => {
    const nextIndex = (index + 1) % polygon.length;
    if (depth > 0) clipped.push(polygon[index]);
    if (depth * depths[nextIndex] < 0) {
      clipped.push(
        interpolateVector(polygon[index], polygon[nextIndex], depth / (depth - depths[nextIndex])),
      );
    }
  });
  return projectPoints(camera, clipped);
}

/** `camera` must have a scale of 1 and its centre at the origin. */
function fitCamera(
  camera: Camera,
  points: Vector[],
  { width, height, padding }: Viewport,
  zoom: number,
): Camera {
  'worklet';
  const projected = projectPoints(camera, points);
  const xs = projected.map(({ x }) => x);
  const ys = projected.map(({ y }) => y);
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const innerHeight = height - padding.top - padding.bottom;
  const fittedScale = Math.min(
    (width - 2 * padding.horizontal) / Math.max(right - left, MIN_VISIBLE_EXTENT),
    innerHeight / Math.max(bottom - top, MIN_VISIBLE_EXTENT),
  );
  const scale = zoom * Math.max(1, fittedScale);
  const center = {
    x: (width - scale * (left + right)) / 2,
    y: padding.top + (innerHeight - scale * (top + bottom)) / 2,
  };
  return { ...camera, center, scale, focalLength: scale * ORBIT_DISTANCE };
}

/** Returns a perspective camera that orbits the batter. It mirrors the picture for a left-hander. */
export function createCamera(scene: Scene, orbit: Orbit, viewport: Viewport): Camera {
  'worklet';
  const elevationRad = toRadians(orbit.elevationDeg);
  const backward = createPolarVector(
    -orbit.azimuthDeg,
    Math.cos(elevationRad),
    Math.sin(elevationRad),
  );
  const target = { ...scene.center, z: TARGET_HEIGHT };
  const { x: up, y: left } = createFrame(target, backward, Z_AXIS);
  const unitCamera = {
    width: viewport.width,
    height: viewport.height,
    eye: addScaledVector(target, backward, ORBIT_DISTANCE),
    right: scaleVector(left, scene.isLeftHanded ? 1 : -1),
    down: scaleVector(up, -1),
    forward: scaleVector(backward, -1),
    center: { x: 0, y: 0 },
    focalLength: ORBIT_DISTANCE,
    scale: 1,
  };
  return fitCamera(unitCamera, scene.boundingPoints, viewport, orbit.zoom);
}
