import { z } from 'zod';
import { TREND_VERDICTS } from '../insights/assessTrend';
import { REGION_FILTERS } from '../reports/regionFilters';
import { PARAMETER_NAMES } from '../swing/parameters';
import type { EndpointMap } from './endpoint';
import { idSchema, localDateSchema } from './fields';
import { goalSchema } from './goal';

export const PERIODS_PER_YEAR = { week: 52, month: 12 };
const MAX_PERIOD_OFFSET = 10_000;

const squadQuerySchema = z.object({
  parameter: z.enum(PARAMETER_NAMES),
  interval: z.enum(['week', 'month']),
  region: z.enum(REGION_FILTERS),
});

const reportQuerySchema = squadQuerySchema
  .extend({
    periodCount: z.coerce.number().int().min(1),
    /** How many periods the last one lies before the current one. */
    periodOffset: z.coerce.number().int().min(0).max(MAX_PERIOD_OFFSET),
  })
  .refine(({ interval, periodCount }) => periodCount <= PERIODS_PER_YEAR[interval], {
    path: ['periodCount'],
    error: 'A report can cover at most a year.',
  });

/** Both dates are included. */
const dateRangeSchema = z.object({ firstDate: localDateSchema, lastDate: localDateSchema });

/** `average` is null for a period without shots. */
const reportPeriodSchema = dateRangeSchema.extend({
  shotCount: z.int(),
  average: z.number().nullable(),
});

const goalHistorySchema = z.object({
  goal: goalSchema,
  /** The goal's judged periods that ended within the report's dates, oldest first. */
  results: z.array(
    z.object({ lastDate: localDateSchema, average: z.number(), isMet: z.boolean() }),
  ),
});

const reportSchema = z.object({
  /** Oldest first. */
  periods: z.array(reportPeriodSchema),
  trend: z.enum(TREND_VERDICTS),
  goals: z.array(goalHistorySchema),
});

const goalTallySchema = z.object({ metCount: z.int(), judgedCount: z.int() });

const squadRowSchema = z.object({
  playerId: idSchema,
  /** One for each period of the squad report. */
  averages: z.array(z.number().nullable()),
  shotCount: z.int(),
  trend: z.enum(TREND_VERDICTS),
  goalTally: goalTallySchema,
  /** The parameter of a goal that the player keeps missing without getting closer. */
  stalledParameter: z.enum(PARAMETER_NAMES).nullable(),
  /** Null when the periods hold no shots. */
  daysSinceLastSession: z.int().nullable(),
});

const squadReportSchema = z.object({
  periods: z.array(dateRangeSchema),
  rows: z.array(squadRowSchema),
});

export type SquadQuery = z.infer<typeof squadQuerySchema>;
export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportInterval = ReportQuery['interval'];
export type DateRange = z.infer<typeof dateRangeSchema>;
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;
export type GoalHistory = z.infer<typeof goalHistorySchema>;
export type GoalTally = z.infer<typeof goalTallySchema>;
export type Report = z.infer<typeof reportSchema>;
export type SquadRow = z.infer<typeof squadRowSchema>;
export type SquadReport = z.infer<typeof squadReportSchema>;

export const reportEndpoints = {
  getReport: {
    method: 'GET',
    path: '/players/:playerId/report',
    summary: 'Get a player’s weekly or monthly averages of one parameter, with trend and goals met',
    params: z.object({ playerId: idSchema }),
    query: reportQuerySchema,
    response: reportSchema,
  },
  getSquadReport: {
    method: 'GET',
    path: '/squad/report',
    summary: 'Get the last six weeks or months of one parameter for each of the caller’s players',
    query: squadQuerySchema,
    response: squadReportSchema,
  },
} satisfies EndpointMap;
