import type { Calibration } from '../contracts/session';
import type { PathPoint } from '../contracts/shot';
import { multiplyQuaternions, rotateVector, type Quaternion } from '../math/quaternion';
import { roundToDecimals } from '../math/scalar';
import { addVectors, getCrossProduct, getLength, scaleVector, type Vector } from '../math/vector';
import { SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import { TOE_DIRECTION } from './batFrame';
import { removeVibration, type Contact } from './contact';
import { fitHandMotion } from './handMotion';
import { integrateSeries } from './integrateSeries';
import { getInitialOrientation, integrateOrientations } from './orientation';
import { getSwingRate, type Readings } from './readings';

const PATH_DECIMAL_COUNT = 4;

/** The bat's motion in the pitch frame, in SI units. Each array has one entry per sample. */
export interface Trajectory {
  orientations: Quaternion[];
  handPositions: Vector[];
  handVelocities: Vector[];
  toeDirections: Vector[];
  sweetSpotSpeeds: number[];
  swingRates: number[];
  fittedGravity: number;
}

export function estimateTrajectory(
  readings: Readings,
  contact: Contact | null,
  calibration: Calibration,
): Trajectory {
  const { angularVelocities } = readings;
  const relativeOrientations = integrateOrientations(angularVelocities);
  const rotatedForces = readings.forces.map((force, index) =>
    rotateVector(relativeOrientations[index], force),
  );
  const handMotion = fitHandMotion({
    forces: contact ? removeVibration(rotatedForces, contact) : rotatedForces,
    angularVelocities,
    orientations: relativeOrientations,
    contact,
  });

  const initialOrientation = getInitialOrientation(handMotion.gravity, calibration.stanceAngleDeg);
  const orientations = relativeOrientations.map((rotation) =>
    multiplyQuaternions(initialOrientation, rotation),
  );
  const handVelocities = handMotion.velocities.map((velocity) =>
    rotateVector(initialOrientation, velocity),
  );
  const sweetSpot = scaleVector(TOE_DIRECTION, calibration.sweetSpotDistanceM);
  return {
    orientations,
    handPositions: integrateSeries(handVelocities),
    handVelocities,
    toeDirections: orientations.map((orientation) => rotateVector(orientation, TOE_DIRECTION)),
    sweetSpotSpeeds: orientations.map((orientation, index) => {
      const rotationVelocity = rotateVector(
        orientation,
        getCrossProduct(angularVelocities[index], sweetSpot),
      );
      return getLength(addVectors(handVelocities[index], rotationVelocity));
    }),
    swingRates: angularVelocities.map(getSwingRate),
    fittedGravity: getLength(handMotion.gravity),
  };
}

export function toPath({ handPositions, orientations }: Trajectory): PathPoint[] {
  return handPositions.map((position, index) => {
    const orientation = orientations[index];
    return [
      index * SAMPLE_INTERVAL_MS,
      roundToDecimals(position.x, PATH_DECIMAL_COUNT),
      roundToDecimals(position.y, PATH_DECIMAL_COUNT),
      roundToDecimals(position.z, PATH_DECIMAL_COUNT),
      roundToDecimals(orientation.w, PATH_DECIMAL_COUNT),
      roundToDecimals(orientation.x, PATH_DECIMAL_COUNT),
      roundToDecimals(orientation.y, PATH_DECIMAL_COUNT),
      roundToDecimals(orientation.z, PATH_DECIMAL_COUNT),
    ];
  });
}
