export interface ScoreboardLayout {
  /** The height that the scoreboard needs at the regular text size. */
  minHeight: number;
  valueFontSize: number;
  badgeSize: number;
  hasOutcomeLabel: boolean;
  totalSize: 'lead' | 'card' | 'row';
  /** The number of characters of `totalSize` that fit beside the swing. */
  totalFitLength: number;
  /** How far the swing rises into the space under the badge. */
  swingOverlap: number;
}

const FULL_LAYOUT: ScoreboardLayout = {
  minHeight: 340,
  valueFontSize: 180,
  badgeSize: 92,
  hasOutcomeLabel: true,
  totalSize: 'lead',
  totalFitLength: 3.6,
  swingOverlap: 0,
};

const MEDIUM_LAYOUT: ScoreboardLayout = {
  ...FULL_LAYOUT,
  minHeight: 300,
  totalSize: 'card',
  totalFitLength: 5.3,
};

const SMALL_LAYOUT: ScoreboardLayout = {
  ...MEDIUM_LAYOUT,
  minHeight: 266,
  valueFontSize: 140,
  badgeSize: 76,
  hasOutcomeLabel: false,
};

const SMALLEST_LAYOUT: ScoreboardLayout = {
  minHeight: 206,
  valueFontSize: 100,
  badgeSize: 56,
  hasOutcomeLabel: false,
  totalSize: 'row',
  totalFitLength: 8.8,
  swingOverlap: 20,
};

/** With large text the screen scrolls in any case, so the lead value keeps its full size. */
export function getMinScoreboardHeight(hasLargeText: boolean): number {
  return (hasLargeText ? FULL_LAYOUT : SMALLEST_LAYOUT).minHeight;
}

/** Returns the largest layout that fits in `height`. */
export function selectScoreboardLayout(height: number): ScoreboardLayout {
  const layouts = [FULL_LAYOUT, MEDIUM_LAYOUT, SMALL_LAYOUT];
  return layouts.find(({ minHeight }) => minHeight <= Math.round(height)) ?? SMALLEST_LAYOUT;
}
