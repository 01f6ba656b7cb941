import { clamp } from '../../src/math/scalar';
import { scaleVector } from '../../src/math/vector';
import { MAX_SAMPLE_COUNT, type SensorSample } from '../../src/sensor/sensorMessage';
import { DEFAULT_CALIBRATION, SAMPLE_INTERVAL_S, type BatSetup } from '../../src/swing/batFrame';
import { createRandom, type Random } from '../random';
import { createBatMotion, TAP_TIME_S, type BatMotion, type StanceName } from './batMotion';
import {
  addVibration,
  measureMotion,
  toSensorSamples,
  type SensorRanges,
  type Shock,
} from './sensorModel';
import { STROKES, type StrokeName, type StrokeShape } from './strokes';

const DEFAULT_RANGES: SensorRanges = { accelerometerG: 16, gyroscopeDps: 2000 };
const REST_AFTER_FINISH_S = 0.25;
/** In m/s²: for each km/h that the ball takes off the bat, and for a tap on the ground. */
const CONTACT_FORCE_PER_KMH = { x: -4, y: 1.2, z: 0.8 };
const TAP_FORCE = { x: 25, y: 5, z: 60 };
/** The slowest that a shot's speed varies to, so that a small bat's defence still counts. */
const MIN_SHOT_SPEED_KMH = 25;

export interface SwingOptions extends Partial<BatSetup> {
  stroke: StrokeName;
  seed: number;
  /** Defaults to true. False gives a shadow swing. */
  hasContact?: boolean;
  /** Exact values that replace the seeded variation of the stroke. */
  shape?: Partial<StrokeShape>;
  /** Defaults to `still`. */
  stance?: StanceName;
  /** Defaults to 16 g and 2,000°/s. */
  ranges?: Partial<SensorRanges>;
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
  const { hasContact = stroke !== 'practice', stance = 'still' } = options;
  const random = createRandom(options.seed);
  const batScale = calibration.sweetSpotDistanceM / DEFAULT_CALIBRATION.sweetSpotDistanceM;
  const shape = { ...varyShape(STROKES[stroke], batScale, random), ...options.shape };
  const motion = createBatMotion({ shape, calibration, hasContact, stance });

  const shocks: Shock[] = [];
  if (stance === 'tap') shocks.push({ timeS: TAP_TIME_S, force: TAP_FORCE });
  if (hasContact) {
    const force = scaleVector(CONTACT_FORCE_PER_KMH, shape.speedLossShare * shape.speedKmh);
    shocks.push({ timeS: motion.impactTimeS, force });
  }

  const sampleCount = options.sampleCount ?? countSamples(motion);
  const readings = shocks.reduce(addVibration, measureMotion(motion.getPose, sampleCount));
  const ranges = { ...DEFAULT_RANGES, ...options.ranges };
  const samples = toSensorSamples(readings, { battingHand, calibration }, ranges, random);
  return { samples, shape, motion };
}

function countSamples({ finishTimeS }: BatMotion): number {
  return Math.min(
    MAX_SAMPLE_COUNT,
    Math.ceil((finishTimeS + REST_AFTER_FINISH_S) / SAMPLE_INTERVAL_S),
  );
}

function varyShape(shape: StrokeShape, batScale: number, random: Random): StrokeShape {
  /** A normal variation, cut off at two standard deviations. */
  const varyValue = (mean: number, deviation: number): number =>
    mean + deviation * clamp(random.getNormal(0, 1), -2, 2);
  return {
    ...shape,
    speedKmh: Math.max(
      shape.speedKmh * batScale * varyValue(1, 0.08),
      Math.min(shape.speedKmh, MIN_SHOT_SPEED_KMH),
    ),
    backliftDeg: shape.backliftDeg * varyValue(1, 0.05),
    backliftHeadingDeg: varyValue(shape.backliftHeadingDeg, 6),
    backliftS: shape.backliftS * varyValue(1, 0.1),
    downswingS: shape.downswingS * varyValue(1, 0.1),
    planeTiltDeg: varyValue(shape.planeTiltDeg, 3),
    impactArcDeg: varyValue(shape.impactArcDeg, 5),
    faceAngleDeg: varyValue(shape.faceAngleDeg, 11),
    speedLossShare: shape.speedLossShare * varyValue(1, 0.12),
    followThroughDeg: shape.followThroughDeg * varyValue(1, 0.09),
  };
}
