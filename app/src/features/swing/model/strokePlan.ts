import { clamp, interpolateNumber } from '@cricket/core/math/scalar';
import {
  addScaledVector,
  addVectors,
  interpolateVector,
  subtractVectors,
  Y_AXIS,
  type Vector,
} from '@cricket/core/math/vector';
import { getBatFrame, getGrip, getToe, type BatSample, type Track } from './batTrack';
import { getArcClearance, getFeet, type Footwork } from './footwork';
import { createRange, createVector, getYawDeg, smoothStep } from './geometry';
import {
  createImpactPosture,
  getFollowThroughWeight,
  getPostureWeights,
  positionPosture,
} from './impactPosture';
import { KEY_POSTURES } from './keyPostures';
import { interpolatePosture, type Posture } from './posture';

const ARC_SAMPLE_COUNT = 60;
const STRIDE = { leadBeforeTopMs: 280, earliestMs: -700, latestMs: -520 };
const BACKLIFT = {
  durationMs: 500,
  turnDeg: 24,
  neckShare: 0.6,
  neckOffset: createVector(0.2, 0.3, 0),
};
const DOWNSWING = { latestStartMs: -200, endMs: 20 };
const FOLLOW_THROUGH = { startMs: -40, earliestEndMs: 220, overturnDeg: 10, maxTurnDeg: 85 };
/** After a drive, the back foot and the pelvis move this share of the way to the front foot. */
const DRIVE_CLOSING_SHARE = 0.28;
const HIP_TURN_SHARE = 0.5;
const GAZE = { minYawDeg: -70, maxYawDeg: 40 };
/** The spine straightens in the follow-through. Offsets run from the pelvis to the neck. */
const LOW_FINISH = { handHeight: 1.3, neckOffset: createVector(0.1, -0.08, 0.56) };
/** Under high hands the trunk stands up and leans to the off side, so the arms clear the face. */
const HIGH_FINISH = { handHeight: 1.6, neckOffset: createVector(-0.08, -0.22, 0.72) };

export interface MeasuredSwing {
  bat: Track<BatSample>;
  topMs: number;
  finishMs: number;
}

/** What the body does during one swing, before reach and clearance are enforced. */
interface StrokePlan extends MeasuredSwing {
  stance: Posture;
  impact: Posture;
  footwork: Footwork;
  finish: {
    weight: number;
    turnDeg: number;
    pivotShare: number;
    gazeYawDeg: number;
    neckOffset: Vector;
  };
}

function planFinish(
  { bat, finishMs }: MeasuredSwing,
  impact: Posture,
  kneelingWeight: number,
): StrokePlan['finish'] {
  const hand = getGrip(getBatFrame(bat, finishMs), 1);
  const handYawDeg = getYawDeg(subtractVectors(hand, impact.pelvis));
  const highWeight = smoothStep(LOW_FINISH.handHeight, HIGH_FINISH.handHeight, hand.z);
  return {
    weight: getFollowThroughWeight(bat, finishMs),
    turnDeg: clamp(
      handYawDeg + FOLLOW_THROUGH.overturnDeg - impact.chestYawDeg,
      0,
      FOLLOW_THROUGH.maxTurnDeg,
    ),
    pivotShare: 1 - kneelingWeight,
    gazeYawDeg: clamp(getYawDeg(getBatFrame(bat, 0).x), GAZE.minYawDeg, GAZE.maxYawDeg),
    neckOffset: interpolateVector(LOW_FINISH.neckOffset, HIGH_FINISH.neckOffset, highWeight),
  };
}

export function planStroke(swing: MeasuredSwing): StrokePlan {
  const { bat, topMs, finishMs } = swing;
  const weights = getPostureWeights(bat, finishMs);
  const stance = positionPosture(KEY_POSTURES.stance, bat.values[0].handle, 0);
  const impact = createImpactPosture(getBatFrame(bat, 0), weights);
  const toeArc = createRange(topMs, finishMs, ARC_SAMPLE_COUNT).map((timeMs) =>
    getToe(getBatFrame(bat, timeMs)),
  );
  const straightBatWeight = weights.drive + weights.block + weights.backFoot;
  const impactFeet = impact.feet.map((foot) => ({
    ...foot,
    toe: addScaledVector(foot.toe, Y_AXIS, straightBatWeight * getArcClearance(foot, toeArc)),
  }));
  const strideMs = clamp(topMs - STRIDE.leadBeforeTopMs, STRIDE.earliestMs, STRIDE.latestMs);
  return {
    ...swing,
    stance,
    impact,
    footwork: {
      stanceFeet: stance.feet,
      impactFeet,
      strideMs,
      closingShare: DRIVE_CLOSING_SHARE * weights.drive,
    },
    finish: planFinish(swing, impact, weights.kneeling),
  };
}

export function getPlannedPosture(plan: StrokePlan, timeMs: number): Posture {
  const { bat, topMs, finishMs, stance, impact, footwork, finish } = plan;
  const downswing = smoothStep(Math.min(topMs, DOWNSWING.latestStartMs), DOWNSWING.endMs, timeMs);
  const backlift = smoothStep(topMs - BACKLIFT.durationMs, topMs, timeMs) * (1 - downswing);
  const turnEndMs = Math.max(finishMs, FOLLOW_THROUGH.earliestEndMs);
  const followThrough = finish.weight * smoothStep(FOLLOW_THROUGH.startMs, turnEndMs, timeMs);

  // The trunk travels with the stride, but turns with the downswing.
  const { pelvis, neck } = interpolatePosture(
    stance,
    impact,
    smoothStep(footwork.strideMs, 0, timeMs),
  );
  const turned = interpolatePosture(stance, impact, downswing);
  const turnDeg = finish.turnDeg * followThrough - BACKLIFT.turnDeg * backlift;
  const neckBesideHands = {
    ...addVectors(getBatFrame(bat, timeMs).origin, BACKLIFT.neckOffset),
    z: neck.z,
  };
  const backliftNeck = interpolateVector(neck, neckBesideHands, BACKLIFT.neckShare * backlift);
  const aboveFrontFoot = { ...footwork.impactFeet[0].toe, z: pelvis.z };
  const advancedPelvis = interpolateVector(
    pelvis,
    aboveFrontFoot,
    footwork.closingShare * followThrough,
  );
  return {
    pelvis: advancedPelvis,
    neck: interpolateVector(
      backliftNeck,
      addVectors(advancedPelvis, finish.neckOffset),
      followThrough,
    ),
    hipYawDeg: turned.hipYawDeg + HIP_TURN_SHARE * turnDeg,
    chestYawDeg: turned.chestYawDeg + turnDeg,
    gazeYawDeg: interpolateNumber(turned.gazeYawDeg, finish.gazeYawDeg, followThrough),
    elbowLift: interpolateNumber(turned.elbowLift, stance.elbowLift, followThrough),
    feet: getFeet(footwork, timeMs, finish.pivotShare * finish.turnDeg * followThrough),
  };
}
