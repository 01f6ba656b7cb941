import { findPeakIndex, getRangeMean } from '../math/series';
import { interpolateVector, type Vector } from '../math/vector';
import { getSwingRate, type Readings } from './readings';

const SHOCK = {
  /** The ball is hit at this share of the peak swing rate or more; a tap in the stance is not. */
  minRateShare: 0.35,
  /** The samples over which a shock is measured. */
  sampleCount: 4,
  /** The product of the two mean residuals over the squared peak rate, in SI units. */
  minScore: 0.04,
};
/** A shock starts at a residual that is large for the peak swing rate, and for the residuals before it. */
const ONSET = { minForcePerRate: 0.2, minRotationPerRate: 0.02, minGrowth: 3 };
const PREDICTOR_SAMPLE_COUNT = 3;
const VIBRATION_SAMPLE_COUNT = 5;

export interface Contact {
  /** The last sample that the ball has not disturbed. At least two samples precede it. */
  lastCleanIndex: number;
  /** The first sample after the bat's vibration, or else the last sample. */
  settledIndex: number;
}

/** How far each reading is from a smooth continuation of those before it. */
interface Residuals {
  force: number[];
  rotation: number[];
}

/** Returns null for a swing without a contact shock: a miss or a shadow swing. */
export function detectContact({ forces, angularVelocities }: Readings): Contact | null {
  const residuals = {
    force: getThirdDifferences(forces),
    rotation: getThirdDifferences(angularVelocities),
  };
  const swingRates = angularVelocities.map(getSwingRate);
  const peakRate = swingRates[findPeakIndex(swingRates)];
  const shockIndex = findShockIndex(residuals, swingRates, peakRate);
  if (shockIndex === null) return null;

  const onsetIndex = Math.max(
    PREDICTOR_SAMPLE_COUNT,
    findOnsetIndex(residuals, shockIndex, peakRate),
  );
  return {
    lastCleanIndex: onsetIndex - 1,
    settledIndex: Math.min(onsetIndex + VIBRATION_SAMPLE_COUNT, forces.length - 1),
  };
}

/** Returns each sample's distance from the parabola through the three before it. */
function getThirdDifferences(values: Vector[]): number[] {
  return values.map((value, index) => {
    if (index < PREDICTOR_SAMPLE_COUNT) return 0;
    const first = values[index - 3];
    const second = values[index - 2];
    const third = values[index - 1];
    return Math.hypot(
      value.x - first.x + 3 * (second.x - third.x),
      value.y - first.y + 3 * (second.y - third.y),
      value.z - first.z + 3 * (second.z - third.z),
    );
  });
}

/** Returns the sample before the strongest shock that slows a fast bat. */
function findShockIndex(
  residuals: Residuals,
  swingRates: number[],
  peakRate: number,
): number | null {
  const scores = swingRates.map((rate, index) => {
    const lastIndex = Math.min(index + SHOCK.sampleCount, swingRates.length - 1);
    if (rate < SHOCK.minRateShare * peakRate || swingRates[lastIndex] >= rate) return 0;
    const forceShock = getRangeMean(residuals.force, index + 1, lastIndex);
    const rotationShock = getRangeMean(residuals.rotation, index + 1, lastIndex);
    return (forceShock * rotationShock) / peakRate ** 2;
  });
  const shockIndex = findPeakIndex(scores);
  return scores[shockIndex] >= SHOCK.minScore ? shockIndex : null;
}

/** The two sensors have filters of their own, so either can be the first to show the shock. */
function findOnsetIndex(residuals: Residuals, shockIndex: number, peakRate: number): number {
  // The residual of a step in rate is largest one sample after the step.
  const stepIndex =
    findPeakIndex(residuals.rotation, shockIndex, shockIndex + SHOCK.sampleCount) - 1;
  let index = Math.max(1, stepIndex - SHOCK.sampleCount);
  while (index < stepIndex && !isOnset(residuals.force, index, ONSET.minForcePerRate * peakRate))
    index++;
  const isRotationFirst = isOnset(
    residuals.rotation,
    index - 1,
    ONSET.minRotationPerRate * peakRate,
  );
  return isRotationFirst ? index - 1 : index;
}

function isOnset(residuals: number[], index: number, minResidual: number): boolean {
  const earlierResidual = residuals[findPeakIndex(residuals, index - SHOCK.sampleCount, index - 1)];
  return residuals[index] > Math.max(minResidual, ONSET.minGrowth * earlierResidual);
}

/** Replaces the forces that the bat's vibration corrupts with a straight line. */
export function removeVibration(
  forces: Vector[],
  { lastCleanIndex, settledIndex }: Contact,
): Vector[] {
  return forces.map((force, index) => {
    if (index <= lastCleanIndex || index >= settledIndex) return force;
    const fraction = (index - lastCleanIndex) / (settledIndex - lastCleanIndex);
    return interpolateVector(forces[lastCleanIndex], forces[settledIndex], fraction);
  });
}
