import { toRadians } from '@cricket/core/math/angles';
import { interpolateNumber } from '@cricket/core/math/scalar';
import { getCrossProduct, getDotProduct, type Vector } from '@cricket/core/math/vector';
import {
  createPolarVector,
  createRange,
  createVector,
  smoothStep,
  toWorld,
  type Frame,
} from '../model/geometry';
import type { Pose } from '../model/skeleton';
import { getFacing, projectLocalPoints, type Camera } from './camera';
import { MATERIALS } from './palette';
import {
  createFadingEllipse,
  fillContours,
  getWinding,
  strokeContours,
  type Point,
  type Shape,
} from './shapes';
import {
  composeLimb,
  composeSphere,
  createArc,
  createSphereGradient,
  projectSphere,
  projectVisibleArc,
} from './solids';

const SHELL_RADII = createVector(0.124, 0.11, 0.116);
/** The rim is above the eyes at the front, and drops over the ears between the two yaws. */
const RIM = { frontElevationDeg: 14, backElevationDeg: -32, fromYawDeg: 48, toYawDeg: 88 };
const LINING_COLOR = '#04140F';
const BAR_WIDTH = 0.007;
const MIN_FACING = { peak: -0.3, badge: 0.15 };
const COLLAR = { center: createVector(0.005, 0, 0.53), radius: 0.062 };
const NECK = {
  base: createVector(0.01, 0, 0.55),
  top: createVector(-0.015, 0, -0.06),
  radius: 0.048,
};
const FACE = { radius: 0.088, chin: createVector(0.046, 0, -0.078), chinRadius: 0.042 };
const BROW_SHADOW = { arc: createArc(0.03, 0.07, -90, 90), width: 0.05, color: '#04100C70' };
const EYES = {
  arcs: [createArc(-0.002, 0.08, 15, 31, 2), createArc(-0.002, 0.08, -15, -31, 2)],
  width: 0.009,
  color: '#24130AD0',
};
/** In radii of the shell. */
const GLINT = { x: -0.26, y: -0.46, radius: 0.3, color: '#D8FFEC' };

/** `height` runs from 0 at the rim to 1 at the crown. */
function getShellPoint(yawDeg: number, height: number): Vector {
  const backWeight = smoothStep(RIM.fromYawDeg, RIM.toYawDeg, Math.abs(yawDeg));
  const rimDeg = interpolateNumber(RIM.frontElevationDeg, RIM.backElevationDeg, backWeight);
  const elevationRad = toRadians(interpolateNumber(rimDeg, 90, height));
  const { x, y, z } = createPolarVector(yawDeg, Math.cos(elevationRad), Math.sin(elevationRad));
  return createVector(SHELL_RADII.x * x, SHELL_RADII.y * y, SHELL_RADII.z * z);
}

const MERIDIANS = createRange(-180, 180, 21).map((yawDeg) =>
  createRange(0, 1, 8).map((height) => getShellPoint(yawDeg, height)),
);
const RIM_POINTS = MERIDIANS.map(([rimPoint]) => rimPoint);
const PEAK_BASE = createRange(-63, 63, 9).map((yawDeg) => getShellPoint(yawDeg, 0.04));
const PEAK_EDGE = PEAK_BASE.map(({ x, y, z }) =>
  createVector(x + 0.06 - 6.3 * y * y, -y, z - 0.006),
);
const BADGE = [
  getShellPoint(-11, 0.4),
  getShellPoint(11, 0.4),
  getShellPoint(9, 0.24),
  getShellPoint(0, 0.14),
  getShellPoint(-9, 0.24),
];
/** Each bar reaches `depth` in front of the centre of the head, and sags towards the chin. */
const HORIZONTAL_BARS = [0.136, 0.132, 0.104].map((depth, row) =>
  createArc(0, 1, -100, 100, 11).map(({ x, y }) =>
    createVector(depth * x, 0.106 * y, -0.036 - row * (0.022 + 0.027 * x)),
  ),
);
const VERTICAL_BARS = [2, 4, 6, 8].map((index) =>
  HORIZONTAL_BARS.slice(1).map((bar) => bar[index]),
);
const GRILLE_BARS = [...HORIZONTAL_BARS, ...VERTICAL_BARS];

/** Returns one strip for the camera-facing part of each pair of neighbouring meridians. */
function projectShell(camera: Camera, head: Frame): Point[][] {
  'worklet';
  const meridians = MERIDIANS.map((meridian) => projectLocalPoints(camera, head, meridian));
  const mirrorSign = getDotProduct(getCrossProduct(camera.right, camera.down), camera.forward);
  return meridians.slice(1).map((right, index) => {
    const left = meridians[index];
    const frontFacingQuads = left
      .slice(1)
      .map((upper, row) => mirrorSign * getWinding(left[row], right[row], upper) < 0);
    const start = frontFacingQuads.indexOf(true);
    const end = frontFacingQuads.lastIndexOf(true) + 2;
    return start === -1 ? [] : left.slice(start, end).concat(right.slice(start, end).reverse());
  });
}

function composeHelmet(camera: Camera, head: Frame): Shape[] {
  'worklet';
  const { trim, grip } = MATERIALS;
  const facing = getFacing(camera, head.origin, toWorld(head, createVector(1, 0, 0)));
  const dome = projectSphere(camera, head.origin, SHELL_RADII.x * 1.1);
  const center = { x: dome.x + GLINT.x * dome.radius, y: dome.y + GLINT.y * dome.radius };
  const radius = GLINT.radius * dome.radius;
  const shell: Shape[] = [
    fillContours(projectShell(camera, head), createSphereGradient(dome, trim)),
    {
      kind: 'circle',
      center,
      radius,
      opacity: 0.7,
      fill: createFadingEllipse(center, { x: radius, y: radius }, GLINT.color),
    },
  ];
  const peakEdge = projectLocalPoints(camera, head, PEAK_EDGE);
  const peak = [
    fillContours([projectLocalPoints(camera, head, PEAK_BASE).concat(peakEdge)], trim.base),
    strokeContours([peakEdge], trim.highlight, BAR_WIDTH * camera.scale),
  ];
  if (facing <= MIN_FACING.peak) return [...peak, ...shell];
  const badge = facing > MIN_FACING.badge ? [projectLocalPoints(camera, head, BADGE)] : [];
  return [...shell, ...peak, fillContours(badge, grip.base)];
}

function composeFace(camera: Camera, head: Frame): Shape[] {
  'worklet';
  const skull = projectSphere(camera, head.origin, FACE.radius);
  const chin = projectSphere(camera, toWorld(head, FACE.chin), FACE.chinRadius);
  const eyes = EYES.arcs.flatMap((arc) => projectVisibleArc(camera, head, arc));
  return [
    ...composeLimb([skull, chin], MATERIALS.skin),
    strokeContours(
      projectVisibleArc(camera, head, BROW_SHADOW.arc),
      BROW_SHADOW.color,
      BROW_SHADOW.width * camera.scale,
    ),
    strokeContours(eyes, EYES.color, EYES.width * camera.scale),
  ];
}

function projectNearBars(camera: Camera, head: Frame): Point[][] {
  'worklet';
  return GRILLE_BARS.flatMap((bar) => projectVisibleArc(camera, head, bar));
}

export function composeHead(camera: Camera, { head, chest }: Pose): Shape[] {
  'worklet';
  const { steel, trim, skin } = MATERIALS;
  const bars = GRILLE_BARS.map((bar) => projectLocalPoints(camera, head, bar));
  const neck = [toWorld(chest, NECK.base), toWorld(head, NECK.top)].map((center) =>
    projectSphere(camera, center, NECK.radius),
  );
  return [
    strokeContours(bars, steel.shade, BAR_WIDTH * camera.scale),
    composeSphere(projectSphere(camera, toWorld(chest, COLLAR.center), COLLAR.radius), trim),
    ...composeLimb(neck, skin),
    fillContours([projectLocalPoints(camera, head, RIM_POINTS)], LINING_COLOR),
    ...composeFace(camera, head),
    ...composeHelmet(camera, head),
    strokeContours(projectNearBars(camera, head), steel.base, BAR_WIDTH * camera.scale),
  ];
}
