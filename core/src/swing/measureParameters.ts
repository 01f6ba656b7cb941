import type { SwingEvents } from '../contracts/shot';
import { toDegrees } from '../math/angles';
import { rotateVector } from '../math/quaternion';
import { roundToDecimals } from '../math/scalar';
import { findPeakIndex, sampleSeries } from '../math/series';
import { sumBy } from '../math/sumBy';
import {
  addVectors,
  getAngleBetween,
  getCrossProduct,
  interpolateVector,
  normalizeVector,
  X_AXIS,
  ZERO_VECTOR,
  type Vector,
} from '../math/vector';
import { SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import { getBatAngle } from './events';
import type { Impact } from './impact';
import { mapParameters, type ShotParameters } from './parameters';
import type { Trajectory } from './trajectory';
import { KMH_PER_METRE_PER_SECOND } from './units';

const SWING_PLANE_WINDOW_MS = 100;
/** The swing that scores a power index of 100. */
const FULL_POWER = { speedKmh: 120, timeToImpactMs: 200 };

export function measureParameters(
  trajectory: Trajectory,
  impact: Impact,
  events: SwingEvents,
): ShotParameters {
  const { sweetSpotSpeeds, toeDirections } = trajectory;
  const peakIndex = findPeakIndex(
    sweetSpotSpeeds,
    events.startMs / SAMPLE_INTERVAL_MS,
    events.endMs / SAMPLE_INTERVAL_MS,
  );
  const toeAtTop = getToeDirection(toeDirections, events.topMs);
  const faceNormal = rotateVector(impact.orientation, X_AXIS);
  const impactBatSpeed = impact.speed * KMH_PER_METRE_PER_SECOND;
  const timeToImpact = events.impactMs - events.downswingMs;

  const values: ShotParameters = {
    maxBatSpeed: Math.max(sweetSpotSpeeds[peakIndex] * KMH_PER_METRE_PER_SECOND, impactBatSpeed),
    impactBatSpeed,
    powerIndex: getPowerIndex(impactBatSpeed, timeToImpact),
    backliftAngle: toDegrees(getBatAngle(toeAtTop)),
    backliftDirection: toDegrees(Math.atan2(-toeAtTop.y, -toeAtTop.x)),
    downswingAngle: getPlaneTiltDeg(
      getToeArc(toeDirections, events.impactMs - SWING_PLANE_WINDOW_MS, events.impactMs),
    ),
    impactFaceAngle: toDegrees(Math.atan2(-faceNormal.y, faceNormal.x)),
    impactLiftAngle: getElevationDeg(faceNormal),
    followThroughAngle: getArcLengthDeg(getToeArc(toeDirections, events.impactMs, events.endMs)),
    timeToImpact,
    swingDuration: events.endMs - events.startMs,
  };
  return mapParameters((name) => roundToDecimals(values[name], 1));
}

function getPowerIndex(speedKmh: number, timeToImpactMs: number): number {
  return Math.min(
    100,
    100 * (speedKmh / FULL_POWER.speedKmh) * Math.sqrt(FULL_POWER.timeToImpactMs / timeToImpactMs),
  );
}

function getToeDirection(toeDirections: Vector[], timeMs: number): Vector {
  return normalizeVector(
    sampleSeries(toeDirections, timeMs / SAMPLE_INTERVAL_MS, interpolateVector),
  );
}

/** Returns the toe directions at `fromMs`, at `toMs` and at every sample between them. */
function getToeArc(toeDirections: Vector[], fromMs: number, toMs: number): Vector[] {
  return [
    getToeDirection(toeDirections, fromMs),
    ...toeDirections.slice(
      Math.max(0, Math.ceil(fromMs / SAMPLE_INTERVAL_MS)),
      Math.ceil(toMs / SAMPLE_INTERVAL_MS),
    ),
    getToeDirection(toeDirections, toMs),
  ];
}

function getPlaneTiltDeg(arc: Vector[]): number {
  const normal = arc
    .slice(1)
    .reduce((sum, toe, index) => addVectors(sum, getCrossProduct(arc[index], toe)), ZERO_VECTOR);
  return Math.abs(getElevationDeg(normal));
}

function getArcLengthDeg(arc: Vector[]): number {
  return toDegrees(sumBy(arc.slice(1), (toe, index) => getAngleBetween(arc[index], toe)));
}

function getElevationDeg({ x, y, z }: Vector): number {
  return toDegrees(Math.atan2(z, Math.hypot(x, y)));
}
