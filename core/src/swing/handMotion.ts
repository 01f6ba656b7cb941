import { LeastSquares, solveLinearSystem } from '../math/leastSquares';
import { invertRotation, rotateVector } from '../math/quaternion';
import {
  addScaledVector,
  addVectors,
  getCrossProduct,
  getDistance,
  getLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  ZERO_VECTOR,
  type Vector,
} from '../math/vector';
import { SAMPLE_INTERVAL_S } from './batFrame';
import { integrateSeries } from './integrateSeries';
import { selectMotionPoints, type MotionPoint, type MotionSeries } from './motionPoints';
import { STANDARD_GRAVITY } from './units';

/** Standard deviations of what is assumed about the hands, in SI units. */
const PRIORS = {
  /** They accelerate little while the force is steady. */
  minAcceleration: 0.5,
  accelerationPerForceChange: 5.5,
  /** They are slow while the bat turns slowly, unless the previous pass found them moving. */
  minVelocity: 0.15,
  velocityPerAngularRate: 0.18,
  velocityPerResidual: 2,
  /** Before contact, they stay near their mean position. */
  position: 1.4,
  /** The bat turns about a point near the sensor: a wrist, or between the hands. */
  pivotOffset: 0.2,
  /** The integration error that the contact shock leaves. */
  velocityStep: 0.45,
  /** The accelerometer's error in the strength of gravity. */
  gravity: 0.1,
};
const PASS_COUNT = 3;
const AXES = [X_AXIS, Y_AXIS, Z_AXIS];

interface HandMotion {
  /** The force at rest, which points up. Its length is fitted freely, as a check on the readings. */
  gravity: Vector;
  velocities: Vector[];
}

/** The integration constants that turn a raw velocity into the hands' velocity. */
interface Corrections {
  freeGravity: Vector;
  gravity: Vector;
  initialVelocity: Vector;
  velocityStep: Vector;
}

interface VelocityPrior {
  mean: Vector;
  standardDeviation: number;
}

/** Separates gravity from the hands' motion by iteratively reweighted least squares. */
export function fitHandMotion(series: MotionSeries): HandMotion {
  const rawVelocities = integrateSeries(series.forces);
  const points = selectMotionPoints(series, rawVelocities);

  let priors = points.map((point) => createVelocityPrior(point, ZERO_VECTOR, 0));
  let corrections = fitCorrections(points, priors);
  for (let pass = 1; pass < PASS_COUNT; pass++) {
    priors = refineVelocityPriors(points, priors, corrections);
    corrections = fitCorrections(points, priors);
  }

  const lastCleanIndex = series.contact?.lastCleanIndex ?? Infinity;
  const velocities = rawVelocities.map((rawVelocity, index) =>
    correctVelocity(
      { rawVelocity, timeS: index * SAMPLE_INTERVAL_S, isAfterContact: index > lastCleanIndex },
      corrections,
    ),
  );
  return { gravity: corrections.freeGravity, velocities };
}

function correctVelocity(
  point: Pick<MotionPoint, 'rawVelocity' | 'timeS' | 'isAfterContact'>,
  { gravity, initialVelocity, velocityStep }: Corrections,
): Vector {
  const velocity = addScaledVector(
    addVectors(point.rawVelocity, initialVelocity),
    gravity,
    -point.timeS,
  );
  return point.isAfterContact ? addVectors(velocity, velocityStep) : velocity;
}

/** The unknowns are, in order: gravity, initial velocity, velocity step and mean position. */
function fitCorrections(points: MotionPoint[], velocityPriors: VelocityPrior[]): Corrections {
  const problem = new LeastSquares(4);
  points.forEach((point, index) => {
    const { timeS, isAfterContact } = point;
    const { mean, standardDeviation } = velocityPriors[index];
    problem.addEquation(
      [1, 0, 0, 0],
      point.meanForce,
      PRIORS.minAcceleration + PRIORS.accelerationPerForceChange * point.forceChange,
    );
    problem.addEquation(
      [timeS, -1, isAfterContact ? -1 : 0, 0],
      subtractVectors(point.rawVelocity, mean),
      standardDeviation,
    );
    if (!isAfterContact) {
      problem.addEquation([timeS ** 2 / 2, -timeS, 0, 1], point.rawPosition, PRIORS.position);
    }
  });
  problem.addEquation([0, 0, 1, 0], ZERO_VECTOR, PRIORS.velocityStep);

  const [freeGravity] = problem.solveUnknowns();
  const standardGravity = scaleVector(normalizeVector(freeGravity), STANDARD_GRAVITY);
  problem.addEquation([1, 0, 0, 0], standardGravity, PRIORS.gravity);
  const [gravity, initialVelocity, velocityStep] = problem.solveUnknowns();
  return { freeGravity, gravity, initialVelocity, velocityStep };
}

function createVelocityPrior(point: MotionPoint, mean: Vector, residual: number): VelocityPrior {
  const expectedSpeed =
    PRIORS.minVelocity + PRIORS.velocityPerAngularRate * getLength(point.angularVelocity);
  return {
    mean,
    standardDeviation: Math.hypot(expectedSpeed, PRIORS.velocityPerResidual * residual),
  };
}

function refineVelocityPriors(
  points: MotionPoint[],
  priors: VelocityPrior[],
  corrections: Corrections,
): VelocityPrior[] {
  const velocities = points.map((point) => correctVelocity(point, corrections));
  const pivotOffset = fitPivotOffset(points, velocities, priors);
  return points.map((point, index) => {
    const mean = rotateVector(
      point.orientation,
      getCrossProduct(point.angularVelocity, pivotOffset),
    );
    return createVelocityPrior(point, mean, getDistance(velocities[index], mean));
  });
}

/** Returns the bat-frame offset from pivot to sensor for which `angularVelocity × offset` fits `velocities` best. */
function fitPivotOffset(
  points: MotionPoint[],
  velocities: Vector[],
  priors: VelocityPrior[],
): Vector {
  let columns = AXES.map((axis) => scaleVector(axis, 1 / PRIORS.pivotOffset ** 2));
  let target = ZERO_VECTOR;
  points.forEach(({ orientation, angularVelocity }, index) => {
    const weightedRate = scaleVector(angularVelocity, 1 / priors[index].standardDeviation ** 2);
    const batFrameVelocity = rotateVector(invertRotation(orientation), velocities[index]);
    target = addVectors(target, getCrossProduct(batFrameVelocity, weightedRate));
    columns = AXES.map((axis, column) =>
      addVectors(
        columns[column],
        getCrossProduct(getCrossProduct(angularVelocity, axis), weightedRate),
      ),
    );
  });
  return solveLinearSystem(columns, target);
}
