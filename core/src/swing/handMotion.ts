import { solveLeastSquares, type LinearEquation } from '../math/leastSquares';
import {
  addScaledVector,
  addVectors,
  getDistance,
  getLength,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector,
} from '../math/vector';
import { SAMPLE_INTERVAL_S } from './batFrame';

/** Standard deviations of the priors, in SI units. */
const PRIORS = {
  /** The hands are slow while the bat turns slowly and the force is steady. */
  velocityPerAngularRate: 0.33,
  velocityPerForceChange: 0.3,
  minVelocity: 0.02,
  /** Before contact, the hands stay near their mean position. */
  position: 0.65,
  /** The integration error that the contact shock leaves, and its growth per second. */
  velocityStep: 0.13,
  velocitySlope: 0.3,
};

export interface HandMotion {
  /** The force that the sensor reads at rest: it points up. */
  gravity: Vector;
  velocities: Vector[];
}

/** Cumulative trapezoidal integral over time, starting at zero. */
export function integrateSeries(values: Vector[]): Vector[] {
  const integrals = [ZERO_VECTOR];
  for (let index = 1; index < values.length; index++) {
    const sum = addVectors(values[index - 1], values[index]);
    integrals.push(addScaledVector(integrals[index - 1], sum, SAMPLE_INTERVAL_S / 2));
  }
  return integrals;
}

/**
 * Fits four unknowns: gravity, the initial velocity, and a velocity step and slope after contact.
 * `forces` and the result are in the first sample's bat frame. Without contact, `contactIndex` is
 * the sample count.
 */
export function fitHandMotion(
  forces: Vector[],
  angularVelocities: Vector[],
  contactIndex: number,
): HandMotion {
  const forceIntegrals = integrateSeries(forces);
  const velocityEquations = forceIntegrals.map((forceIntegral, index) => ({
    coefficients: getVelocityCoefficients(index, contactIndex),
    target: scaleVector(forceIntegral, -1),
    standardDeviation:
      PRIORS.minVelocity +
      PRIORS.velocityPerAngularRate * getLength(angularVelocities[index]) +
      PRIORS.velocityPerForceChange * getForceChange(forces, index),
  }));
  const unknowns = solveLeastSquares([
    ...velocityEquations,
    ...getPositionEquations(forceIntegrals.slice(0, Math.ceil(contactIndex))),
    { coefficients: [0, 0, 1, 0], target: ZERO_VECTOR, standardDeviation: PRIORS.velocityStep },
    { coefficients: [0, 0, 0, 1], target: ZERO_VECTOR, standardDeviation: PRIORS.velocitySlope },
  ]);
  const velocities = velocityEquations.map(({ coefficients }, index) =>
    unknowns.reduce(
      (sum, unknown, column) => addScaledVector(sum, unknown, coefficients[column]),
      forceIntegrals[index],
    ),
  );
  return { gravity: unknowns[0], velocities };
}

function getForceChange(forces: Vector[], index: number): number {
  const neighborIndex = index > 0 ? index - 1 : Math.min(1, forces.length - 1);
  return getDistance(forces[index], forces[neighborIndex]);
}

function getVelocityCoefficients(index: number, contactIndex: number): number[] {
  const timeS = index * SAMPLE_INTERVAL_S;
  if (index <= contactIndex) return [-timeS, 1, 0, 0];
  return [-timeS, 1, 1, (index - contactIndex) * SAMPLE_INTERVAL_S];
}

function getPositionEquations(forceIntegrals: Vector[]): LinearEquation[] {
  const displacements = integrateSeries(forceIntegrals);
  const sampleCount = displacements.length;
  const timesS = displacements.map((_, index) => index * SAMPLE_INTERVAL_S);
  const meanTimeS = timesS[sampleCount - 1] / 2;
  const meanSquaredTime = timesS.reduce((sum, timeS) => sum + timeS * timeS, 0) / sampleCount;
  const meanDisplacement = scaleVector(displacements.reduce(addVectors), 1 / sampleCount);
  return timesS.map((timeS, index) => ({
    coefficients: [(meanSquaredTime - timeS * timeS) / 2, timeS - meanTimeS, 0, 0],
    target: subtractVectors(meanDisplacement, displacements[index]),
    standardDeviation: PRIORS.position,
  }));
}
