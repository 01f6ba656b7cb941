import type { Shot } from '../contracts/shot';
import { MAX_RECENT_SCORE_COUNT, type SessionSummary } from '../contracts/summary';
import { getScoringRegion } from '../scoring/regions';
import { EMPTY_STATISTICS, getShotStatistics, mergeStatistics } from './statistics';

type ScoredShot = Pick<Shot, 'params' | 'direction' | 'runs' | 'isOut'>;

export const EMPTY_SUMMARY: SessionSummary = {
  ...EMPTY_STATISTICS,
  outs: 0,
  fours: 0,
  sixes: 0,
  regions: {},
  recentScores: [],
};

/** `shot` must have been played after every shot of `summary`. */
export function appendShotToSummary(summary: SessionSummary, shot: ScoredShot): SessionSummary {
  const { direction, runs, isOut } = shot;
  const statistics = getShotStatistics(shot);
  const region = getScoringRegion(direction);
  return {
    ...mergeStatistics(summary, statistics),
    outs: summary.outs + Number(isOut),
    fours: summary.fours + Number(runs === 4),
    sixes: summary.sixes + Number(runs === 6),
    regions: {
      ...summary.regions,
      [region]: mergeStatistics(summary.regions[region] ?? EMPTY_STATISTICS, statistics),
    },
    recentScores: [...summary.recentScores, { direction, runs, isOut }].slice(
      -MAX_RECENT_SCORE_COUNT,
    ),
  };
}

/** `shots` must be in the order played. */
export function summarizeSession(shots: ScoredShot[]): SessionSummary {
  return shots.reduce(appendShotToSummary, EMPTY_SUMMARY);
}

/** Returns the runs per 100 shots. */
export function getStrikeRate({ totalRuns, shotCount }: SessionSummary): number {
  return shotCount === 0 ? 0 : (100 * totalRuns) / shotCount;
}
