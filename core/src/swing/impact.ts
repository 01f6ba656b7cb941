import { interpolateRotation, type Quaternion } from '../math/quaternion';
import { findPeakIndex, refinePeakIndex, sampleSeries } from '../math/series';
import type { Trajectory } from './trajectory';

/** The bat's speed levels off towards impact, so it is extrapolated at this share of its slope. */
const SPEED_SLOPE_SHARE = 0.5;

export interface Impact {
  /** Fractional sample index. */
  index: number;
  /** Of the sweet spot, in m/s. */
  speed: number;
  orientation: Quaternion;
}

export function estimateImpact({ contact, sweetSpotSpeeds, orientations }: Trajectory): Impact {
  if (!contact) {
    const peakIndex = findPeakIndex(sweetSpotSpeeds);
    const index = refinePeakIndex(sweetSpotSpeeds, peakIndex);
    return {
      index,
      speed: sweetSpotSpeeds[peakIndex],
      orientation: sampleSeries(orientations, index, interpolateRotation),
    };
  }

  // The ball slows and twists the bat, so only the samples before contact are used.
  const { lastCleanIndex, impactIndex } = contact;
  const intervalCount = impactIndex - lastCleanIndex;
  const speedSlope = sweetSpotSpeeds[lastCleanIndex] - sweetSpotSpeeds[lastCleanIndex - 1];
  return {
    index: impactIndex,
    speed: sweetSpotSpeeds[lastCleanIndex] + SPEED_SLOPE_SHARE * speedSlope * intervalCount,
    orientation: interpolateRotation(
      orientations[lastCleanIndex - 1],
      orientations[lastCleanIndex],
      1 + intervalCount,
    ),
  };
}
