import { toRadians } from '../../src/math/angles';
import {
  fromAxisAngle,
  invertRotation,
  multiplyQuaternions,
  rotateVector,
  toRotationVector,
} from '../../src/math/quaternion';
import { clamp, roundToDecimals } from '../../src/math/scalar';
import {
  addScaledVector,
  addVectors,
  scaleVector,
  Y_AXIS,
  Z_AXIS,
  ZERO_VECTOR,
  type Vector,
} from '../../src/math/vector';
import type { SensorSample } from '../../src/sensor/sensorMessage';
import { mirrorReadings, SAMPLE_INTERVAL_S, type BatSetup } from '../../src/swing/batFrame';
import { ACCELEROMETER_UNIT, GYROSCOPE_UNIT, type Readings } from '../../src/swing/readings';
import { STANDARD_GRAVITY } from '../../src/swing/units';
import type { Random } from '../random';
import type { BatPose } from './batMotion';

/** Standard deviations in the sensor's units: mg and 0.1 °/s. */
const NOISE = { accelerometer: 4, gyroscope: 2 };
/** The bat's first bending mode. */
const VIBRATION = { frequencyHz: 137, decayS: 0.014, ratePerForce: 0.012 };
const HALF_INTERVAL_S = SAMPLE_INTERVAL_S / 2;

export interface SensorRanges {
  accelerometerG: number;
  gyroscopeDps: number;
}

/** A blow that makes the bat ring. */
export interface Shock {
  timeS: number;
  /** The first peak, in m/s² in the bat frame. */
  force: Vector;
}

/** Differentiates the poses into the readings of an ideal sensor that averages over each interval. */
export function measureMotion(getPose: (timeS: number) => BatPose, sampleCount: number): Readings {
  const poses = Array.from({ length: 2 * sampleCount + 1 }, (_, index) =>
    getPose((index - 1) * HALF_INTERVAL_S),
  );
  const intervals = Array.from({ length: sampleCount }, (_, index) =>
    poses.slice(2 * index, 2 * index + 3),
  );
  return {
    forces: intervals.map(getSpecificForce),
    angularVelocities: intervals.map(getAngularVelocity),
  };
}

function getSpecificForce([before, pose, after]: BatPose[]): Vector {
  const secondDifference = addScaledVector(
    addVectors(before.position, after.position),
    pose.position,
    -2,
  );
  const acceleration = scaleVector(secondDifference, 1 / HALF_INTERVAL_S ** 2);
  return rotateVector(
    invertRotation(pose.orientation),
    addScaledVector(acceleration, Z_AXIS, STANDARD_GRAVITY),
  );
}

function getAngularVelocity([before, , after]: BatPose[]): Vector {
  const rotation = multiplyQuaternions(invertRotation(before.orientation), after.orientation);
  return scaleVector(toRotationVector(rotation), 1 / SAMPLE_INTERVAL_S);
}

export function addVibration({ forces, angularVelocities }: Readings, shock: Shock): Readings {
  // The first sample to show the shock is the one whose interval contains it.
  const vibrations = forces.map((_, index) =>
    getVibration(shock.force, index * SAMPLE_INTERVAL_S + HALF_INTERVAL_S - shock.timeS),
  );
  return {
    forces: forces.map((force, index) => addVectors(force, vibrations[index])),
    angularVelocities: angularVelocities.map((velocity, index) =>
      addScaledVector(velocity, Y_AXIS, VIBRATION.ratePerForce * vibrations[index].x),
    ),
  };
}

/** The bat rings across its face a quarter of a cycle later than through it. */
function getVibration(force: Vector, timeSinceShockS: number): Vector {
  if (timeSinceShockS < 0) return ZERO_VECTOR;
  const phase = 2 * Math.PI * VIBRATION.frequencyHz * timeSinceShockS;
  return scaleVector(
    { x: force.x * Math.cos(phase), y: force.y * Math.sin(phase), z: force.z * Math.cos(phase) },
    Math.exp(-timeSinceShockS / VIBRATION.decayS),
  );
}

/** Mounts the sensor, then adds its noise, clipping and rounding. */
export function toSensorSamples(
  rightHandedReadings: Readings,
  { battingHand, calibration }: BatSetup,
  ranges: SensorRanges,
  random: Random,
): SensorSample[] {
  const addNoise = ({ x, y, z }: Vector, noise: number): Vector => ({
    x: random.getNormal(x, noise),
    y: random.getNormal(y, noise),
    z: random.getNormal(z, noise),
  });
  // Noise is added before mirroring, so that both hands get the same swing from one seed.
  const noisyReadings = {
    forces: rightHandedReadings.forces.map((force) =>
      addNoise(force, NOISE.accelerometer * ACCELEROMETER_UNIT),
    ),
    angularVelocities: rightHandedReadings.angularVelocities.map((velocity) =>
      addNoise(velocity, NOISE.gyroscope * GYROSCOPE_UNIT),
    ),
  };
  const readings = battingHand === 'left' ? mirrorReadings(noisyReadings) : noisyReadings;

  const unmount = fromAxisAngle(Z_AXIS, toRadians(-calibration.mountAngleDeg));
  const quantizeVector = (vector: Vector, unit: number, range: number): Vector => {
    const { x, y, z } = rotateVector(unmount, vector);
    const toInteger = (value: number): number =>
      roundToDecimals(clamp(value / unit, -range, range), 0);
    return { x: toInteger(x), y: toInteger(y), z: toInteger(z) };
  };
  return readings.forces.map((force, index) => ({
    accelerometer: quantizeVector(force, ACCELEROMETER_UNIT, 1000 * ranges.accelerometerG),
    gyroscope: quantizeVector(
      readings.angularVelocities[index],
      GYROSCOPE_UNIT,
      10 * ranges.gyroscopeDps,
    ),
  }));
}
