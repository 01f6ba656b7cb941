import { toDegrees, toRadians } from '../../src/math/angles';
import {
  fromAxisAngle,
  invertRotation,
  multiplyQuaternions,
  rotateVector,
  toRotationVector,
} from '../../src/math/quaternion';
import { clamp } from '../../src/math/scalar';
import {
  addScaledVector,
  addVectors,
  scaleVector,
  X_AXIS,
  Z_AXIS,
  type Vector,
} from '../../src/math/vector';
import { MAX_SAMPLE_COUNT, type SensorSample } from '../../src/sensor/sensorMessage';
import { DEFAULT_CALIBRATION, SAMPLE_INTERVAL_S, type BatSetup } from '../../src/swing/batFrame';
import { STANDARD_GRAVITY } from '../../src/swing/units';
import { createRandom, type Random } from '../random';
import { createBatMotion, type BatMotion, type BatPose } from './batMotion';
import { STROKES, type StrokeName, type StrokeShape } from './strokes';

/** In the sensor's units: mg and 0.1 °/s. */
const ACCELEROMETER = { range: 16_000, noise: 4 };
const GYROSCOPE = { range: 20_000, noise: 2 };
const VIBRATION = { forcePerKmh: 0.8, frequencyHz: 137, decayS: 0.012 };
const REST_AFTER_FINISH_S = 0.25;
const HALF_INTERVAL_S = SAMPLE_INTERVAL_S / 2;

export interface SwingOptions extends Partial<BatSetup> {
  stroke: StrokeName;
  seed: number;
  /** Defaults to true. False gives a shadow swing. */
  hasContact?: boolean;
  /** Exact values that replace the seeded variation of the stroke. */
  shape?: Partial<StrokeShape>;
  /** Defaults to the whole swing. */
  sampleCount?: number;
}

export interface SimulatedSwing {
  samples: SensorSample[];
  /** The truth that `samples` measures. */
  shape: StrokeShape;
  motion: BatMotion;
}

export function simulateSwing(options: SwingOptions): SimulatedSwing {
  const { stroke, battingHand = 'right', calibration = DEFAULT_CALIBRATION } = options;
  const hasContact = options.hasContact ?? stroke !== 'practice';
  const random = createRandom(options.seed);
  const shape = { ...varyShape(STROKES[stroke], random), ...options.shape };
  const motion = createBatMotion(shape, calibration, hasContact);

  const unmount = fromAxisAngle(Z_AXIS, toRadians(-calibration.mountAngleDeg));
  const sign = battingHand === 'left' ? -1 : 1;
  const sampleCount =
    options.sampleCount ??
    Math.min(
      MAX_SAMPLE_COUNT,
      Math.ceil((motion.finishTimeS + REST_AFTER_FINISH_S) / SAMPLE_INTERVAL_S),
    );
  const poses = Array.from({ length: 2 * sampleCount + 1 }, (_, index) =>
    motion.getPose((index - 1) * HALF_INTERVAL_S),
  );

  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const [before, pose, after] = poses.slice(2 * index, 2 * index + 3);
    const vibration = hasContact
      ? getVibration(index * SAMPLE_INTERVAL_S - motion.impactTimeS, shape.speedKmh)
      : 0;
    const trueForce = addScaledVector(getSpecificForce(before, pose, after), X_AXIS, vibration);
    const force = addNoise(
      scaleVector(trueForce, 1000 / STANDARD_GRAVITY),
      ACCELEROMETER.noise,
      random,
    );
    const rate = addNoise(
      scaleVector(getAngularVelocity(before, after), toDegrees(10)),
      GYROSCOPE.noise,
      random,
    );
    return {
      accelerometer: quantizeVector(
        rotateVector(unmount, { ...force, y: sign * force.y }),
        ACCELEROMETER.range,
      ),
      gyroscope: quantizeVector(
        rotateVector(unmount, { x: sign * rate.x, y: rate.y, z: sign * rate.z }),
        GYROSCOPE.range,
      ),
    };
  });
  return { samples, shape, motion };
}

function varyShape(shape: StrokeShape, random: Random): StrokeShape {
  return {
    ...shape,
    speedKmh: shape.speedKmh * random.getUniform(0.88, 1.12),
    backliftDeg: shape.backliftDeg * random.getUniform(0.92, 1.08),
    planeTiltDeg: shape.planeTiltDeg + random.getUniform(-5, 5),
    impactArcDeg: shape.impactArcDeg + random.getUniform(-7, 7),
    faceAngleDeg: random.getNormal(shape.faceAngleDeg, 11),
    followThroughDeg: shape.followThroughDeg * random.getUniform(0.88, 1.12),
  };
}

function getSpecificForce(before: BatPose, pose: BatPose, after: BatPose): Vector {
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

function getAngularVelocity(before: BatPose, after: BatPose): Vector {
  const rotation = multiplyQuaternions(invertRotation(before.orientation), after.orientation);
  return scaleVector(toRotationVector(rotation), 1 / SAMPLE_INTERVAL_S);
}

function getVibration(timeSinceImpactS: number, speedKmh: number): number {
  if (timeSinceImpactS < 0) return 0;
  const amplitude =
    VIBRATION.forcePerKmh * speedKmh * Math.exp(-timeSinceImpactS / VIBRATION.decayS);
  return amplitude * Math.cos(2 * Math.PI * VIBRATION.frequencyHz * timeSinceImpactS);
}

function addNoise({ x, y, z }: Vector, noise: number, random: Random): Vector {
  return {
    x: random.getNormal(x, noise),
    y: random.getNormal(y, noise),
    z: random.getNormal(z, noise),
  };
}

function quantizeVector({ x, y, z }: Vector, range: number): Vector {
  const toInteger = (value: number): number => Math.round(clamp(value, -range, range)) | 0;
  return { x: toInteger(x), y: toInteger(y), z: toInteger(z) };
}
