import { z } from 'zod';
import { PARAMETER_NAMES } from '../swing/parameters';
import { idSchema, localDateSchema } from './fields';

export const GOAL_COMPARISONS = ['atLeast', 'atMost'] as const;
export const GOAL_PERIODS = ['session', 'day', 'month'] as const;

export const goalSchema = z.object({
  id: idSchema,
  playerId: idSchema,
  /** Null for a goal that the player set. */
  coachId: idSchema.nullable(),
  parameter: z.enum(PARAMETER_NAMES),
  comparison: z.enum(GOAL_COMPARISONS),
  /** In the parameter's stored unit. */
  target: z.number(),
  period: z.enum(GOAL_PERIODS),
  startDate: localDateSchema,
  endDate: localDateSchema,
  /** The player's date on which the goal stopped collecting results. */
  archivedDate: localDateSchema.nullable(),
});

const periodResultSchema = z.object({
  firstDate: localDateSchema,
  lastDate: localDateSchema,
  /** Null for a day or a month. */
  sessionId: idSchema.nullable(),
  shotCount: z.int(),
  average: z.number(),
  /** Null until the period ends. */
  verdict: z.enum(['met', 'missed']).nullable(),
});

export const judgedGoalSchema = z.object({
  goal: goalSchema,
  state: z.enum(['active', 'met', 'missed', 'archived']),
  /** The periods that have shots, oldest first. */
  periods: z.array(periodResultSchema),
});

export type Goal = z.infer<typeof goalSchema>;
export type PeriodResult = z.infer<typeof periodResultSchema>;
export type JudgedGoal = z.infer<typeof judgedGoalSchema>;
export type GoalState = JudgedGoal['state'];
