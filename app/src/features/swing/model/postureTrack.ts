import { addScaledVector, addVectors, type Vector } from '@cricket/core/math/vector';
import { getBatFrame, getGrip, getToe, type Track } from './batTrack';
import { createRange, findClosestPoint, getCorrection, type Frame } from './geometry';
import { interpolatePosture, type Posture } from './posture';
import { BONES, createFootFrame, createTrunk } from './skeleton';
import { getPlannedPosture, planStroke, type MeasuredSwing } from './strokePlan';

const POSTURE_COUNT = 48;
const ITERATION_COUNT = 6;
const SMOOTHING_RADIUS = 2;
const ARM_REACH = { min: 0.26, max: 0.59 };
const LEG_REACH = 0.85;
const BAT_CLEARANCE = { spine: 0.27, head: 0.26, pelvis: 0.38 };
/** Shares of each correction that one iteration applies. */
const RELAXATION = { neck: 0.55, pelvis: 0.35 };
const TRUNK_LIMITS = { neckShift: 0.34, lean: 0.32, minPelvisHeight: 0.48 };

function constrainPoint(
  point: Vector,
  anchor: Vector,
  minDistance: number,
  maxDistance: number,
): Vector {
  return addVectors(point, getCorrection(point, anchor, minDistance, maxDistance));
}

/** One iteration towards arm reach, bat clearance, spine length and leg reach. */
function relaxTrunk(posture: Posture, plannedNeck: Vector, bat: Frame, ankles: Vector[]): Posture {
  const { hips, shoulders, headCenter } = createTrunk(posture);
  let { pelvis, neck } = posture;
  const spinePoint = findClosestPoint(pelvis, neck, bat.origin);
  const spineCorrection = getCorrection(spinePoint, bat.origin, BAT_CLEARANCE.spine, Infinity);
  const batPoint = findClosestPoint(bat.origin, getToe(bat), headCenter);
  const neckCorrections = [
    spineCorrection,
    getCorrection(headCenter, batPoint, BAT_CLEARANCE.head, Infinity),
    ...shoulders.map((shoulder, index) =>
      getCorrection(shoulder, getGrip(bat, index), ARM_REACH.min, ARM_REACH.max),
    ),
  ];
  neck = addScaledVector(neck, neckCorrections.reduce(addVectors), RELAXATION.neck);
  neck = constrainPoint(neck, plannedNeck, 0, TRUNK_LIMITS.neckShift);

  pelvis = addScaledVector(pelvis, spineCorrection, RELAXATION.pelvis);
  pelvis = constrainPoint(
    pelvis,
    findClosestPoint(bat.origin, getToe(bat), pelvis),
    BAT_CLEARANCE.pelvis,
    Infinity,
  );
  pelvis = constrainPoint(pelvis, { x: neck.x, y: neck.y, z: pelvis.z }, 0, TRUNK_LIMITS.lean);
  pelvis = constrainPoint(pelvis, neck, BONES.spine, BONES.spine);
  pelvis = hips
    .map((hip, index) => getCorrection(hip, ankles[index], 0, LEG_REACH))
    .reduce(addVectors, pelvis);
  pelvis.z = Math.max(pelvis.z, TRUNK_LIMITS.minPelvisHeight);
  return { ...posture, pelvis, neck: constrainPoint(neck, pelvis, BONES.spine, BONES.spine) };
}

function fitPosture(planned: Posture, bat: Frame): Posture {
  const ankles = planned.feet.map((foot) => createFootFrame(foot).origin);
  let posture = planned;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    posture = relaxTrunk(posture, planned.neck, bat, ankles);
  }
  return posture;
}

/** A moving average of the trunk removes the discontinuities where a constraint activates. */
function smoothPostures(postures: Posture[]): Posture[] {
  return postures.map(({ feet }, index) => {
    const window = postures.slice(
      Math.max(0, index - SMOOTHING_RADIUS),
      index + SMOOTHING_RADIUS + 1,
    );
    const mean = window.reduce((sum, posture, count) =>
      interpolatePosture(sum, posture, 1 / (count + 1)),
    );
    return { ...mean, feet };
  });
}

/** Solves the trunk and feet once per shot, so that a frame only interpolates and solves the limbs. */
export function createPostureTrack(
  swing: MeasuredSwing,
  startMs: number,
  endMs: number,
): Track<Posture> {
  const plan = planStroke(swing);
  const times = createRange(startMs, endMs, POSTURE_COUNT);
  const postures = times.map((timeMs) =>
    fitPosture(getPlannedPosture(plan, timeMs), getBatFrame(swing.bat, timeMs)),
  );
  return { firstMs: startMs, intervalMs: times[1] - startMs, values: smoothPostures(postures) };
}
