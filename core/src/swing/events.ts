import type { SwingEvents } from '../contracts/shot';
import { toRadians } from '../math/angles';
import { clamp } from '../math/scalar';
import {
  findFirstIndexBelow,
  findLastIndexBelow,
  findPeakIndex,
  refinePeakIndex,
} from '../math/series';
import type { Vector } from '../math/vector';
import { SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import type { Trajectory } from './trajectory';

const BACKLIFT_WINDOW_SAMPLE_COUNT = 1000 / SAMPLE_INTERVAL_MS;
const IMPACT_MARGIN_SAMPLE_COUNT = 50 / SAMPLE_INTERVAL_MS;
const RESTING_RATE = toRadians(30);
const SWINGING_RATE = toRadians(100);

/** Returns the angle of `toeDirection` from straight down, in radians. */
export function getBatAngle(toeDirection: Vector): number {
  return Math.acos(clamp(-toeDirection.z, -1, 1));
}

export function findSwingEvents(
  { toeDirections, swingRates }: Trajectory,
  impactIndex: number,
): SwingEvents {
  const batAngles = toeDirections.map(getBatAngle);
  const topIndex = refinePeakIndex(
    batAngles,
    findPeakIndex(
      batAngles,
      impactIndex - BACKLIFT_WINDOW_SAMPLE_COUNT,
      impactIndex - IMPACT_MARGIN_SAMPLE_COUNT,
    ),
  );

  const angleRises = batAngles.map((angle, index) => angle - batAngles[Math.max(0, index - 1)]);
  const fastestRiseIndex = findPeakIndex(
    angleRises,
    topIndex - BACKLIFT_WINDOW_SAMPLE_COUNT,
    topIndex,
  );
  const startIndex = findLastIndexBelow(swingRates, RESTING_RATE, fastestRiseIndex) ?? 0;

  const peakRateIndex = findPeakIndex(swingRates, topIndex, impactIndex);
  const downswingIndex = Math.max(
    topIndex,
    findLastIndexBelow(swingRates, SWINGING_RATE, peakRateIndex) ?? 0,
  );

  const endIndex =
    findFirstIndexBelow(swingRates, SWINGING_RATE, impactIndex + IMPACT_MARGIN_SAMPLE_COUNT) ??
    swingRates.length - 1;

  return {
    startMs: toTimeMs(startIndex),
    topMs: toTimeMs(topIndex),
    downswingMs: toTimeMs(downswingIndex),
    impactMs: toTimeMs(impactIndex),
    endMs: toTimeMs(endIndex),
  };
}

function toTimeMs(fractionalIndex: number): number {
  return Math.round(fractionalIndex * SAMPLE_INTERVAL_MS);
}
