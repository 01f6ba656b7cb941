import { addScaledVector, type Vector } from '@cricket/core/math/vector';
import { BAT, getSweetSpot } from '../model/batTrack';
import { createVector, smoothStep, toWorld, type Frame } from '../model/geometry';
import type { Scene } from '../model/scene';
import { getDepth, type Camera } from './camera';
import { MATERIALS } from './palette';
import type { Part } from './shapes';
import { createSphereGradient, projectSphere } from './solids';

const RADIUS = 0.036;
const CONTACT_POINT = createVector(0.052, 0, -BAT.sweetSpot);
/** The ball is not measured: it arrives from the bowler and leaves along the face, at a nominal speed. */
const METRES_PER_MS = 0.02;
const TOWARDS_BOUNCE = createVector(1, 0, -0.12);
/** The ball fades out over this range of time from impact. */
const FADE = { fromMs: 70, toMs: 110 };

function getBallCenter(impactBat: Frame, timeMs: number): Vector {
  'worklet';
  const direction = timeMs < 0 ? TOWARDS_BOUNCE : impactBat.x;
  const { x, y, z } = addScaledVector(
    toWorld(impactBat, CONTACT_POINT),
    direction,
    METRES_PER_MS * Math.abs(timeMs),
  );
  return { x, y, z: Math.max(RADIUS, z) };
}

/** `batDepth` is the depth at which the bat is sorted. The ball is sorted relative to the blade. */
export function composeBall(
  camera: Camera,
  { impactBat, hasContact }: Scene,
  timeMs: number,
  batDepth: number,
): Part[] {
  'worklet';
  const opacity = smoothStep(FADE.toMs, FADE.fromMs, Math.abs(timeMs));
  if (!hasContact || opacity === 0) return [];
  const center = getBallCenter(impactBat, timeMs);
  const circle = projectSphere(camera, center, RADIUS);
  const fill = createSphereGradient(circle, MATERIALS.ball);
  return [
    {
      depth: batDepth + getDepth(camera, center) - getDepth(camera, getSweetSpot(impactBat)),
      shapes: [{ kind: 'circle', center: circle, radius: circle.radius, fill, opacity }],
    },
  ];
}
