import type { Quaternion } from '../math/quaternion';
import { getRangeMean } from '../math/series';
import { getDistance, scaleVector, subtractVectors, type Vector } from '../math/vector';
import { SAMPLE_INTERVAL_S } from './batFrame';
import type { Contact } from './contact';
import { integrateSeries } from './integrateSeries';

/** Hands move smoothly, so one sample in four determines the fit as well as all of them. */
const POINT_SPACING = 4;
/** Averages reach this many samples to each side of a point. */
const RADII = { force: 2, forceChange: 10 };

/** One entry per sample. `forces` and `orientations` are in the first sample's bat frame. */
export interface MotionSeries {
  forces: Vector[];
  angularVelocities: Vector[];
  orientations: Quaternion[];
  contact: Contact | null;
}

/** What the fit of the hands' motion knows about one sample. */
export interface MotionPoint {
  timeS: number;
  isAfterContact: boolean;
  orientation: Quaternion;
  angularVelocity: Vector;
  meanForce: Vector;
  /** The mean change of force between neighbouring samples: near zero while the hands are steady. */
  forceChange: number;
  /** The first and second integrals of the force since the first sample. */
  rawVelocity: Vector;
  rawPosition: Vector;
}

export function selectMotionPoints(series: MotionSeries, rawVelocities: Vector[]): MotionPoint[] {
  const { forces, angularVelocities, orientations, contact } = series;
  const rawPositions = integrateSeries(rawVelocities);
  const forceChanges = forces.map((force, index) =>
    getDistance(force, forces[index - 1] ?? forces[index + 1] ?? force),
  );
  return Array.from({ length: Math.ceil(forces.length / POINT_SPACING) }, (_, pointIndex) => {
    const index = pointIndex * POINT_SPACING;
    return {
      timeS: index * SAMPLE_INTERVAL_S,
      isAfterContact: contact !== null && index > contact.lastCleanIndex,
      orientation: orientations[index],
      angularVelocity: angularVelocities[index],
      meanForce: forces.length > 1 ? getMeanForce(rawVelocities, index) : forces[0],
      forceChange: getRangeMean(forceChanges, index - RADII.forceChange, index + RADII.forceChange),
      rawVelocity: rawVelocities[index],
      rawPosition: rawPositions[index],
    };
  });
}

function getMeanForce(rawVelocities: Vector[], index: number): Vector {
  const firstIndex = Math.max(index - RADII.force, 0);
  const lastIndex = Math.min(index + RADII.force, rawVelocities.length - 1);
  const change = subtractVectors(rawVelocities[lastIndex], rawVelocities[firstIndex]);
  return scaleVector(change, 1 / ((lastIndex - firstIndex) * SAMPLE_INTERVAL_S));
}
