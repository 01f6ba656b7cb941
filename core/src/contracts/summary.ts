import { z } from 'zod';
import { SCORING_REGIONS } from '../scoring/regions';
import { mapParameters } from '../swing/parameters';
import { shotScoreSchema } from './shot';

export const MAX_RECENT_SCORE_COUNT = 36;

const countSchema = z.int().min(0);

const shotStatisticsSchema = z.object({
  shotCount: countSchema,
  totalRuns: countSchema,
  parameters: z.object(
    mapParameters(() => z.object({ sum: z.number(), sumOfSquares: z.number(), best: z.number() })),
  ),
});

export const sessionSummarySchema = shotStatisticsSchema.extend({
  outs: countSchema,
  fours: countSchema,
  sixes: countSchema,
  /** Holds only the regions that have shots. */
  regions: z.partialRecord(z.enum(SCORING_REGIONS), shotStatisticsSchema),
  /** The latest shots, oldest first, for the wagon wheel of a list row. */
  recentScores: z.array(shotScoreSchema).max(MAX_RECENT_SCORE_COUNT),
});

export type ShotStatistics = z.infer<typeof shotStatisticsSchema>;
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
