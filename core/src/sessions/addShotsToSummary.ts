import type { Shot } from '../contracts/shot';
import { MAX_RECENT_SCORE_COUNT, type SessionSummary } from '../contracts/summary';
import { sortShots } from './sortShots';
import { appendShotToSummary } from './summarizeSession';

/**
 * Gives the result of `summarizeSession` without reading the whole session, whenever `newShots` were
 * played. `latestShots` must hold the last `MAX_RECENT_SCORE_COUNT` shots that `summary` covers.
 */
export function addShotsToSummary(
  summary: SessionSummary,
  latestShots: Shot[],
  newShots: Shot[],
): SessionSummary {
  return {
    ...newShots.reduce(appendShotToSummary, summary),
    recentScores: sortShots([...latestShots, ...newShots])
      .slice(-MAX_RECENT_SCORE_COUNT)
      .map(({ direction, runs, isOut }) => ({ direction, runs, isOut })),
  };
}
