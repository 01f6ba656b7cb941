import type { SessionSummary, ShotStatistics } from '../contracts/summary';
import { SCORING_REGIONS, type ScoringRegion } from '../scoring/regions';
import type { ParameterName } from '../swing/parameters';
import { getStrokeType } from './strokeType';

const SPREAD_Z_SCORES = [-2.5, 0, 2.5];

export type RegionStatistics = SessionSummary['regions'];

/** The shots that one session played to one region. */
export interface RegionShots {
  region: ScoringRegion;
  /** Equal for comparable groups of shots. */
  strokeType: string;
  shotCount: number;
}

export interface RegionTotal extends RegionShots {
  /** The sum of one parameter over the shots. */
  valueSum: number;
}

/** Returns the stroke type at `zScore` standard deviations from a region's average, in its average direction. */
function getStrokeTypeAt({ shotCount, parameters }: ShotStatistics, zScore: number): string {
  function getValue(name: ParameterName): number {
    const average = parameters[name].sum / shotCount;
    const variance = Math.max(0, parameters[name].sumOfSquares / shotCount - average ** 2);
    return average + zScore * Math.sqrt(variance);
  }
  return getStrokeType({
    impactFaceAngle: parameters.impactFaceAngle.sum / shotCount,
    impactLiftAngle: getValue('impactLiftAngle'),
    downswingAngle: getValue('downswingAngle'),
    followThroughAngle: getValue('followThroughAngle'),
  });
}

/** Classifies each region across its spread, so that drives alone never match drives mixed with blocks. */
export function classifyRegions(regions: RegionStatistics): RegionShots[] {
  return SCORING_REGIONS.flatMap((region) => {
    const statistics = regions[region];
    if (!statistics) return [];
    const strokeTypes = SPREAD_Z_SCORES.map((zScore) => getStrokeTypeAt(statistics, zScore));
    return [{ region, strokeType: strokeTypes.join(), shotCount: statistics.shotCount }];
  });
}

/** Returns the sums of `name` in the order of `classifyRegions`. */
export function getRegionSums(regions: RegionStatistics, name: ParameterName): number[] {
  return SCORING_REGIONS.flatMap((region) => regions[region]?.parameters[name].sum ?? []);
}

export function zipRegionTotals(regionShots: RegionShots[], sums: number[]): RegionTotal[] {
  return regionShots.map(({ region, strokeType, shotCount }, index) => ({
    region,
    strokeType,
    shotCount,
    valueSum: sums[index],
  }));
}

export function getRegionTotals(regions: RegionStatistics, name: ParameterName): RegionTotal[] {
  return zipRegionTotals(classifyRegions(regions), getRegionSums(regions, name));
}
