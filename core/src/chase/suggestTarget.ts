import type { Chase } from '../contracts/session';
import type { SessionSummary } from '../contracts/summary';
import { sumBy } from '../math/sumBy';
import { RUN_VALUES } from '../scoring/scoreShot';
import { BALLS_PER_OVER } from './chaseState';

/** Stands in for a player with less than one over of history. */
const DEFAULT_SCORING = { shotCount: 6, totalRuns: 12, outs: 0 };

type Scoring = Pick<SessionSummary, 'shotCount' | 'totalRuns' | 'outs'>;

interface TargetSuggestion {
  targetRuns: number;
  isFromHistory: boolean;
}

export function getMaxTargetRuns(overs: number): number {
  return overs * BALLS_PER_OVER * Math.max(...RUN_VALUES);
}

/** Suggests one run more than the rates of `history` yield before the balls or the wickets run out. */
export function suggestTarget(
  { overs, wickets }: Omit<Chase, 'targetRuns'>,
  history: Scoring[],
): TargetSuggestion {
  const scoring = {
    shotCount: sumBy(history, (summary) => summary.shotCount),
    totalRuns: sumBy(history, (summary) => summary.totalRuns),
    outs: sumBy(history, (summary) => summary.outs),
  };
  const isFromHistory = scoring.shotCount >= BALLS_PER_OVER;
  const { shotCount, totalRuns, outs } = isFromHistory ? scoring : DEFAULT_SCORING;
  const ballsPerWicket = outs === 0 ? Infinity : shotCount / outs;
  const ballCount = Math.min(overs * BALLS_PER_OVER, wickets * ballsPerWicket);
  const expectedRuns = Math.round((ballCount * totalRuns) / shotCount);
  return { targetRuns: Math.min(expectedRuns + 1, getMaxTargetRuns(overs)), isFromHistory };
}
