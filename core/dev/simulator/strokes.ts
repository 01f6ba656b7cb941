import type { Vector } from '../../src/math/vector';

/** The typical keyframes of one stroke by a right-hander. Hand positions are in metres from the stance. */
export interface StrokeShape {
  label: string;
  speedKmh: number;
  backliftDeg: number;
  /** How far the swing plane is turned towards the slips at the top. */
  backliftHeadingDeg: number;
  backliftS: number;
  /** From the top to impact. A stroke that is too slow for it takes longer. */
  downswingS: number;
  /** Tilt of the swing plane at impact: 0 is a straight bat, 90 a cross bat. */
  planeTiltDeg: number;
  /** How far the bat has swung past the plane's lowest point at impact. */
  impactArcDeg: number;
  /** Rotation about the handle at impact. */
  twistDeg: number;
  faceAngleDeg: number;
  /** The share of the swing rate that the ball takes. */
  speedLossShare: number;
  followThroughDeg: number;
  handsAtImpact: Vector;
  handsAtFinish: Vector;
}

const STRAIGHT_DRIVE: StrokeShape = {
  label: 'Straight drive',
  speedKmh: 84,
  backliftDeg: 140,
  backliftHeadingDeg: 25,
  backliftS: 0.62,
  downswingS: 0.31,
  planeTiltDeg: 7,
  impactArcDeg: -6,
  twistDeg: 0,
  faceAngleDeg: 0,
  speedLossShare: 0.32,
  followThroughDeg: 142,
  handsAtImpact: { x: 0.5, y: -0.03, z: 0.05 },
  handsAtFinish: { x: 0.8, y: 0.02, z: 0.38 },
};

export const STROKES = {
  straightDrive: STRAIGHT_DRIVE,
  coverDrive: {
    ...STRAIGHT_DRIVE,
    label: 'Cover drive',
    speedKmh: 88,
    twistDeg: -8,
    faceAngleDeg: 46,
    handsAtImpact: { x: 0.42, y: -0.26, z: 0.03 },
    handsAtFinish: { x: 0.62, y: -0.48, z: 0.34 },
  },
  onDrive: {
    ...STRAIGHT_DRIVE,
    label: 'On drive',
    speedKmh: 76,
    faceAngleDeg: -26,
    handsAtImpact: { x: 0.49, y: 0.13, z: 0.05 },
    handsAtFinish: { x: 0.72, y: 0.34, z: 0.38 },
  },
  loftedDrive: {
    ...STRAIGHT_DRIVE,
    label: 'Lofted drive',
    speedKmh: 97,
    backliftDeg: 152,
    planeTiltDeg: 15,
    impactArcDeg: 28,
    faceAngleDeg: -10,
    followThroughDeg: 185,
    handsAtImpact: { x: 0.45, y: -0.05, z: 0.08 },
    handsAtFinish: { x: 0.66, y: 0.15, z: 0.66 },
  },
  defence: {
    ...STRAIGHT_DRIVE,
    label: 'Defence',
    speedKmh: 29,
    backliftDeg: 105,
    downswingS: 0.42,
    impactArcDeg: -22,
    faceAngleDeg: 9,
    followThroughDeg: 17,
    handsAtImpact: { x: 0.54, y: -0.03, z: 0.02 },
    handsAtFinish: { x: 0.58, y: -0.04, z: 0.01 },
  },
  pull: {
    ...STRAIGHT_DRIVE,
    label: 'Pull',
    backliftHeadingDeg: 14,
    downswingS: 0.38,
    speedKmh: 94,
    backliftDeg: 146,
    planeTiltDeg: 80,
    impactArcDeg: 50,
    twistDeg: 0,
    faceAngleDeg: -62,
    followThroughDeg: 160,
    handsAtImpact: { x: 0.1, y: 0.02, z: 0.37 },
    handsAtFinish: { x: 0.11, y: 0.5, z: 0.46 },
  },
  cut: {
    ...STRAIGHT_DRIVE,
    label: 'Cut',
    backliftHeadingDeg: 12,
    downswingS: 0.27,
    speedKmh: 78,
    backliftDeg: 150,
    planeTiltDeg: 64,
    impactArcDeg: -48,
    twistDeg: -14,
    faceAngleDeg: 88,
    followThroughDeg: 165,
    handsAtImpact: { x: -0.2, y: -0.34, z: 0.28 },
    handsAtFinish: { x: 0, y: -0.44, z: 0.34 },
  },
  sweep: {
    ...STRAIGHT_DRIVE,
    label: 'Sweep',
    downswingS: 0.44,
    speedKmh: 72,
    backliftDeg: 138,
    planeTiltDeg: 66,
    impactArcDeg: 58,
    twistDeg: -2,
    faceAngleDeg: -88,
    followThroughDeg: 112,
    handsAtImpact: { x: 0.53, y: 0.08, z: -0.35 },
    handsAtFinish: { x: 0.45, y: 0.44, z: -0.15 },
  },
  practice: {
    ...STRAIGHT_DRIVE,
    label: '10 km/h movement',
    speedKmh: 10,
    backliftDeg: 58,
    followThroughDeg: 28,
    handsAtImpact: { x: 0.13, y: -0.01, z: 0.01 },
    handsAtFinish: { x: 0.2, y: 0, z: 0.04 },
  },
} satisfies Record<string, StrokeShape>;

export type StrokeName = keyof typeof STROKES;

export const STROKE_NAMES = Object.keys(STROKES) as StrokeName[];
export const SHOT_STROKE_NAMES = STROKE_NAMES.filter((name) => name !== 'practice');
