import { interpolateVector, Z_AXIS } from '@cricket/core/math/vector';
import {
  createFrame,
  createRange,
  getAxisPoint,
  getDirection,
  type Frame,
} from '../model/geometry';
import type { Arm } from '../model/skeleton';
import { getDepth, getFacing, projectLocalPoints, projectPoint, type Camera } from './camera';
import { MATERIALS } from './palette';
import { getConvexHull, type Part, type Shape } from './shapes';
import {
  composeCone,
  composeCylinder,
  composeLimb,
  composeSphere,
  composeTubes,
  createArc,
  createEllipse,
  projectSphere,
  projectVisibleArc,
} from './solids';

const RADII = {
  shoulder: 0.064,
  biceps: 0.049,
  elbow: 0.043,
  wrist: 0.031,
  cuff: 0.038,
  palm: 0.048,
  finger: 0.0145,
};
const SLEEVE_LENGTH = 0.17;
const SLEEVE_OPENING = createEllipse(SLEEVE_LENGTH, 0.056, 0.056, 12);
const UNIT_CIRCLE = createEllipse(0, 1, 1, 18);
/** Above this facing, the camera looks into the sleeve. */
const OPEN_SLEEVE_FACING = 0.68;
/** Share of the way from the hand to the elbow. */
const WRIST_POSITION = 0.28;
const FINGERS = createRange(0.038, -0.038, 4).map((height) => createArc(height, 0.035, 55, 305, 8));

function composeUpperArm(camera: Camera, { shoulder, elbow }: Arm): Shape[] {
  'worklet';
  const frame = createFrame(shoulder, getDirection(shoulder, elbow), Z_AXIS);
  const cap = projectSphere(camera, shoulder, RADII.shoulder);
  const capPoints = UNIT_CIRCLE.map(({ x, y }) => ({
    x: cap.x + x * cap.radius,
    y: cap.y + y * cap.radius,
  }));
  const outline = getConvexHull(
    capPoints.concat(projectLocalPoints(camera, frame, SLEEVE_OPENING)),
  );
  const biceps = projectSphere(camera, getAxisPoint(frame, SLEEVE_LENGTH), RADII.biceps);
  const sleeve = composeCylinder(outline, cap, biceps, MATERIALS.sleeve);
  const limb = composeLimb([biceps, projectSphere(camera, elbow, RADII.elbow)], MATERIALS.trim);
  return getFacing(camera, shoulder, elbow) > OPEN_SLEEVE_FACING
    ? [sleeve, ...limb]
    : [...limb, sleeve];
}

function composeForearm(camera: Camera, arm: Arm): Shape[] {
  'worklet';
  const shoulder = projectSphere(camera, arm.shoulder, RADII.shoulder);
  const elbow = projectSphere(camera, arm.elbow, RADII.elbow);
  const wrist = projectSphere(
    camera,
    interpolateVector(arm.hand, arm.elbow, WRIST_POSITION),
    RADII.wrist,
  );
  return [
    composeSphere(wrist, MATERIALS.trim),
    ...composeCone(elbow, wrist, MATERIALS.trim, shoulder),
  ];
}

export function composeArm(camera: Camera, arm: Arm): Part[] {
  'worklet';
  const elbowDepth = getDepth(camera, arm.elbow);
  return [
    {
      depth: (getDepth(camera, arm.shoulder) + elbowDepth) / 2,
      shapes: composeUpperArm(camera, arm),
      hasEdge: true,
    },
    { depth: (getDepth(camera, arm.hand) + elbowDepth) / 2, shapes: composeForearm(camera, arm) },
  ];
}

/** The two leading fingers of the bottom hand have coloured guards. */
export function composeGlove(
  camera: Camera,
  bat: Frame,
  { elbow, hand }: Arm,
  isBottomHand: boolean,
): Shape[] {
  'worklet';
  const { pad, grip } = MATERIALS;
  const frame = createFrame(hand, bat.z, getDirection(hand, elbow));
  const fingers = FINGERS.map((arc) => projectVisibleArc(camera, frame, arc));
  const fingerRadius = RADII.finger * projectPoint(camera, hand).scale;
  const plainCount = isBottomHand ? 2 : FINGERS.length;
  const cuff = projectSphere(camera, interpolateVector(hand, elbow, WRIST_POSITION), RADII.cuff);
  return [
    ...composeLimb([cuff, projectSphere(camera, hand, RADII.palm)], pad),
    ...composeTubes(fingers.slice(0, plainCount).flat(), fingerRadius, pad),
    ...composeTubes(fingers.slice(plainCount).flat(), fingerRadius, grip),
  ];
}
