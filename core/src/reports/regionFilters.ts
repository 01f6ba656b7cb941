import { REGION_LABELS, SCORING_REGIONS, type ScoringRegion } from '../scoring/regions';

export const REGION_FILTERS = ['all', 'straight', ...SCORING_REGIONS] as const;

export type RegionFilter = (typeof REGION_FILTERS)[number];

export const REGION_FILTER_LABELS: Record<RegionFilter, string> = {
  all: 'All regions',
  straight: 'Straight',
  ...REGION_LABELS,
};

export function matchesRegion(filter: RegionFilter, region: ScoringRegion): boolean {
  if (filter === 'straight') return region === 'longOff' || region === 'longOn';
  return filter === 'all' || filter === region;
}
