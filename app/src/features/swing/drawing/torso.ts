import { createVector, getAxisPoint, toWorld } from '../model/geometry';
import { BONES, type Pose } from '../model/skeleton';
import { getFacing, projectLocalPoints, projectPoint, type Camera } from './camera';
import { MATERIALS } from './palette';
import { fillContours, getConvexHull, strokeContours, type Shape } from './shapes';
import { composeCylinder, createEllipse } from './solids';

const HEM_SECTION = createEllipse(0.025, 0.113, 0.168, 18);
const WAIST_SECTION = createEllipse(0.055, 0.112, 0.165, 18);
const CHEST_SECTIONS = [
  ...createEllipse(0.37, 0.122, 0.186),
  ...createEllipse(0.485, 0.088, 0.185),
  ...createEllipse(0.56, 0.05, 0.07, 8),
];
/** The two sides of the V-neck, each with the direction in which it faces. */
const NECKLINES = [1, -1].map((sign) => ({
  normal: createVector(1, 0.3 * sign, 0.3),
  points: [
    createVector(0.04, 0.078 * sign, 0.525),
    createVector(0.09, 0.046 * sign, 0.455),
    createVector(0.114, 0, 0.37),
  ],
}));
const NECKLINE = { minFacing: 0.1, width: 0.028, stripeWidth: 0.008 };

export function composeTorso(camera: Camera, { waist, chest }: Pose): Shape[] {
  'worklet';
  const { shirt, trim, grip } = MATERIALS;
  const waistPoints = projectLocalPoints(camera, waist, WAIST_SECTION);
  const hem = getConvexHull(waistPoints.concat(projectLocalPoints(camera, waist, HEM_SECTION)));
  const outline = getConvexHull(
    waistPoints.concat(projectLocalPoints(camera, chest, CHEST_SECTIONS)),
  );
  const neck = projectPoint(camera, getAxisPoint(chest, BONES.spine));
  const necklines = NECKLINES.filter(
    ({ normal }) => getFacing(camera, chest.origin, toWorld(chest, normal)) > NECKLINE.minFacing,
  ).map(({ points }) => projectLocalPoints(camera, chest, points));
  return [
    fillContours([hem], trim.base),
    composeCylinder(outline, projectPoint(camera, chest.origin), neck, shirt),
    strokeContours(necklines, trim.base, NECKLINE.width * neck.scale),
    strokeContours(necklines, grip.base, NECKLINE.stripeWidth * neck.scale),
  ];
}
