import type { Calibration } from '../contracts/session';
import type { PathPoint } from '../contracts/shot';
import { multiplyQuaternions, rotateVector, type Quaternion } from '../math/quaternion';
import { roundToDecimals } from '../math/scalar';
import { addVectors, getCrossProduct, getLength, scaleVector, type Vector } from '../math/vector';
import { SAMPLE_INTERVAL_MS } from '../sensor/sensorMessage';
import { getSwingRate, TOE_DIRECTION, type BatReadings } from './batFrame';
import { detectContact, removeVibration, type Contact } from './contact';
import { fitHandMotion, integrateSeries } from './handMotion';
import { getInitialOrientation, integrateOrientations } from './orientation';

const PATH_DECIMAL_COUNT = 4;

/** The bat's motion in the pitch frame, in SI units. Each array has one entry per sample. */
export interface Trajectory {
  orientations: Quaternion[];
  handPositions: Vector[];
  toeDirections: Vector[];
  sweetSpotSpeeds: number[];
  swingRates: number[];
  fittedGravity: number;
  contact: Contact | null;
}

export function estimateTrajectory(readings: BatReadings, calibration: Calibration): Trajectory {
  const { angularVelocities } = readings;
  const swingRates = angularVelocities.map(getSwingRate);
  const contact = detectContact(readings, swingRates);

  const relativeOrientations = integrateOrientations(angularVelocities);
  const forces = readings.forces.map((force, index) =>
    rotateVector(relativeOrientations[index], force),
  );
  const handMotion = contact
    ? fitHandMotion(removeVibration(forces, contact), angularVelocities, contact.impactIndex)
    : fitHandMotion(forces, angularVelocities, forces.length);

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
    toeDirections: orientations.map((orientation) => rotateVector(orientation, TOE_DIRECTION)),
    sweetSpotSpeeds: orientations.map((orientation, index) => {
      const rotationVelocity = rotateVector(
        orientation,
        getCrossProduct(angularVelocities[index], sweetSpot),
      );
      return getLength(addVectors(handVelocities[index], rotationVelocity));
    }),
    swingRates,
    fittedGravity: getLength(handMotion.gravity),
    contact,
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
