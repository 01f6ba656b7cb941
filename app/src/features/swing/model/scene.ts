import type { Calibration } from '@cricket/core/contracts/session';
import type { BattingHand } from '@cricket/core/contracts/user';
import { clamp, interpolateNumber } from '@cricket/core/math/scalar';
import { getDistance, type Vector } from '@cricket/core/math/vector';
import { scaleLinear } from 'd3-scale';
import {
  BAT,
  createBatTrack,
  getBatFrame,
  getSweetSpot,
  getToe,
  sampleTrack,
  type BatSample,
  type SwingMotion,
  type Track,
} from './batTrack';
import { createRange, getAxisPoint, type Frame } from './geometry';
import { interpolatePosture, type Posture } from './posture';
import { createPostureTrack } from './postureTrack';
import { solvePose, type Pose } from './skeleton';
import type { MeasuredSwing } from './strokePlan';

const RIBBON_SAMPLE_COUNT = 61;
const ARC_SAMPLE_COUNT = 100;
const SPEED_SAMPLE_COUNT = 80;
const SPEED_WINDOW_MS = 20;
const WORLD_SCALE = { min: 0.95, max: 1.4 };
const PLAYBACK = { maxBackliftMs: 200, minFollowThroughMs: 300 };
const HELMET_TOP = 0.15;
const FOOT_MARGIN = 0.08;

/** The plain data from which a shot is drawn. */
export interface SwingData {
  motion: SwingMotion;
  battingHand: BattingHand;
  calibration: Pick<Calibration, 'sweetSpotDistanceM'>;
  hasContact: boolean;
}

export interface RibbonSample {
  timeMs: number;
  toe: Vector;
  /** Unit vector from toe to handle. */
  axis: Vector;
  /** Share of the shot's top speed. */
  speedShare: number;
}

interface Animation extends MeasuredSwing {
  postures: Track<Posture>;
}

/** Plain data, so that a worklet can capture it. Times are counted from impact. */
export interface Scene extends Animation {
  startMs: number;
  endMs: number;
  isLeftHanded: boolean;
  hasContact: boolean;
  /** The batter and bat have one size. For a junior bat, everything else grows by this factor. */
  worldScale: number;
  /** Speed of the sweet spot from `startMs` to `endMs`, as a share of its maximum. */
  speedShares: Track<number>;
  ribbon: RibbonSample[];
  impactBat: Frame;
  /** The bat at the top of the backlift, at impact and at the finish. */
  markedBats: Frame[];
  /** The camera orbits this point: the pelvis at impact. */
  center: Vector;
  /** The camera keeps these in view. */
  boundingPoints: Vector[];
}

export function getPose({ postures, bat }: Animation, timeMs: number): Pose {
  'worklet';
  return solvePose(sampleTrack(postures, timeMs, interpolatePosture), getBatFrame(bat, timeMs));
}

function createSpeedTrack(bat: Track<BatSample>, startMs: number, endMs: number): Track<number> {
  const times = createRange(startMs, endMs, SPEED_SAMPLE_COUNT);
  const distances = times.map((timeMs) =>
    getDistance(
      getSweetSpot(getBatFrame(bat, timeMs - SPEED_WINDOW_MS)),
      getSweetSpot(getBatFrame(bat, timeMs)),
    ),
  );
  const maxDistance = Math.max(...distances) || 1;
  return {
    firstMs: startMs,
    intervalMs: times[1] - startMs,
    values: distances.map((distance) => distance / maxDistance),
  };
}

/** Returns times that split the toe's arc, from top to finish, into segments of equal length. */
function getRibbonTimes({ bat, topMs, finishMs }: MeasuredSwing): number[] {
  const times = createRange(topMs, finishMs, ARC_SAMPLE_COUNT);
  const toes = times.map((timeMs) => getToe(getBatFrame(bat, timeMs)));
  const arcLengths = [0];
  toes
    .slice(1)
    .forEach((toe, index) => arcLengths.push(arcLengths[index] + getDistance(toe, toes[index])));
  const getTimeMs = scaleLinear(arcLengths, times);
  return createRange(0, Math.max(...arcLengths), RIBBON_SAMPLE_COUNT).map(getTimeMs);
}

function createRibbon(animation: Animation, speedShares: Track<number>): RibbonSample[] {
  return getRibbonTimes(animation).map((timeMs) => {
    const { bat } = getPose(animation, timeMs);
    return {
      timeMs,
      toe: getToe(bat),
      axis: bat.z,
      speedShare: sampleTrack(speedShares, timeMs, interpolateNumber),
    };
  });
}

function getExtremities({ head, legs }: Pose): Vector[] {
  return [
    getAxisPoint(head, HELMET_TOP),
    ...legs.map(({ foot }) => ({ ...foot.origin, z: -FOOT_MARGIN })),
  ];
}

export function createScene({ motion, battingHand, calibration, hasContact }: SwingData): Scene {
  const { events } = motion;
  const worldScale = clamp(
    BAT.sweetSpot / calibration.sweetSpotDistanceM,
    WORLD_SCALE.min,
    WORLD_SCALE.max,
  );
  const swing = {
    bat: createBatTrack(motion, worldScale),
    topMs: events.topMs - events.impactMs,
    finishMs: events.endMs - events.impactMs,
  };
  const backliftMs = Math.max(events.startMs, events.downswingMs - PLAYBACK.maxBackliftMs);
  const startMs = Math.min(backliftMs - events.impactMs, swing.topMs, 0);
  const endMs = Math.max(swing.finishMs, PLAYBACK.minFollowThroughMs);
  const animation = { ...swing, postures: createPostureTrack(swing, startMs, endMs) };
  const speedShares = createSpeedTrack(swing.bat, startMs, endMs);
  const ribbon = createRibbon(animation, speedShares);
  const markedPoses = [swing.topMs, 0, swing.finishMs].map((timeMs) => getPose(animation, timeMs));
  const [, impactPose] = markedPoses;
  return {
    ...animation,
    startMs,
    endMs,
    isLeftHanded: battingHand === 'left',
    hasContact,
    worldScale,
    speedShares,
    ribbon,
    impactBat: impactPose.bat,
    markedBats: markedPoses.map(({ bat }) => bat),
    center: impactPose.waist.origin,
    boundingPoints: [
      getToe(getPose(animation, startMs).bat),
      ...ribbon.map(({ toe }) => toe),
      ...markedPoses.flatMap(getExtremities),
    ],
  };
}
