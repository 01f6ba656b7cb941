/** The eight sectors of the wagon wheel, clockwise from the bowler for a right-hander. */
export const SCORING_REGIONS = [
  'longOff',
  'cover',
  'point',
  'third',
  'fineLeg',
  'squareLeg',
  'midwicket',
  'longOn',
] as const;

export type ScoringRegion = (typeof SCORING_REGIONS)[number];

export const REGION_WIDTH_DEG = 360 / SCORING_REGIONS.length;

export const REGION_LABELS: Record<ScoringRegion, string> = {
  longOff: 'Long-off',
  cover: 'Cover',
  point: 'Point',
  third: 'Third',
  fineLeg: 'Fine leg',
  squareLeg: 'Square leg',
  midwicket: 'Midwicket',
  longOn: 'Long-on',
};

/** `direction` is in whole degrees from 0 to 359. */
export function getScoringRegion(direction: number): ScoringRegion {
  return SCORING_REGIONS[Math.floor(direction / REGION_WIDTH_DEG)];
}
