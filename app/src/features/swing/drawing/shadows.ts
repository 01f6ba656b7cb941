import { addScaledVector, type Vector } from '@cricket/core/math/vector';
import { getToe } from '../model/batTrack';
import { createPolarVector, getAxisPoint } from '../model/geometry';
import type { Pose } from '../model/skeleton';
import { projectPoint, type Camera } from './camera';
import type { Palette } from './palette';
import { fillContours, type Fill, type Point, type Shape } from './shapes';
import { createArc } from './solids';

/** For each floodlight, how far the shadow of a point moves per metre of its height. */
const LIGHT_SLOPES = [createPolarVector(-48, 0.7), createPolarVector(60, 0.7)];
const OVERHEAD_SLOPE = createPolarVector(0, 0);
const RADII = { trunk: 0.16, limb: 0.06, foot: 0.09 };
const FOOT_LENGTH = 0.16;
const BLUR_SIGMA = 0.024;
const END_CAP = createArc(0, 1, -90, 90, 4);

/** Returns the outline of the shadow of a capsule. */
function projectShadow(
  camera: Camera,
  from: Vector,
  to: Vector,
  radius: number,
  slope: Vector,
): Point[] {
  'worklet';
  const start = addScaledVector(from, slope, from.z);
  const end = addScaledVector(to, slope, to.z);
  const headingRad = Math.atan2(end.y - start.y, end.x - start.x);
  const projectCap = (center: Vector, alongX: number, alongY: number): Point[] =>
    END_CAP.map(({ x, y }) =>
      projectPoint(camera, {
        x: center.x + x * alongX - y * alongY,
        y: center.y + x * alongY + y * alongX,
        z: 0,
      }),
    );
  const alongX = radius * Math.cos(headingRad);
  const alongY = radius * Math.sin(headingRad);
  return projectCap(end, alongX, alongY).concat(projectCap(start, -alongX, -alongY));
}

/** `castFill` replaces the palette's colour in the long shadows. */
export function composeShadows(
  camera: Camera,
  { bat, waist, head, arms, legs }: Pose,
  palette: Palette,
  castFill?: Fill,
): Shape[] {
  'worklet';
  const limbs = [
    [bat.origin, getToe(bat)],
    ...legs.flatMap(({ hip, knee, foot }) => [
      [hip, knee],
      [knee, foot.origin],
    ]),
    ...arms.map(({ shoulder, hand }) => [shoulder, hand]),
  ];
  const castShadows = LIGHT_SLOPES.flatMap((slope) => [
    projectShadow(camera, getAxisPoint(waist, RADII.trunk), head.origin, RADII.trunk, slope),
    ...limbs.map((limb) => projectShadow(camera, limb[0], limb[1], RADII.limb, slope)),
  ]);
  const contactShadows = legs.map(({ foot }) =>
    projectShadow(
      camera,
      foot.origin,
      addScaledVector(foot.origin, foot.x, FOOT_LENGTH),
      RADII.foot,
      OVERHEAD_SLOPE,
    ),
  );
  const blurSigma = BLUR_SIGMA * camera.scale;
  return [
    {
      ...fillContours(castShadows, castFill ?? palette.shadow),
      opacity: palette.shadowOpacity,
      blurSigma,
    },
    {
      ...fillContours(contactShadows, palette.shadow),
      opacity: 2 * palette.shadowOpacity,
      blurSigma,
    },
  ];
}
