import { z } from 'zod';
import { isValidTarget } from '../goals/targets';
import { isTimeZone } from '../goals/timeZone';
import { PARAMETER_NAMES } from '../swing/parameters';
import { emptyResponseSchema, type EndpointMap } from './endpoint';
import { idSchema, localDateSchema, timeSchema } from './fields';
import { planDateSchema, playerIdsSchema } from './planFields';

export const GOAL_COMPARISONS = ['atLeast', 'atMost'] as const;
export const GOAL_PERIODS = ['session', 'day', 'month'] as const;

export const DATE_ORDER_ISSUE = {
  path: ['endDate'],
  message: 'Choose an end date on or after the start date.',
};

export function hasOrderedDates(dates: { startDate: string; endDate: string }): boolean {
  return dates.startDate <= dates.endDate;
}

/** What the author of a goal chooses. */
export const goalFieldsSchema = z
  .object({
    parameter: z.enum(PARAMETER_NAMES),
    comparison: z.enum(GOAL_COMPARISONS),
    /** In the parameter's stored unit. */
    target: z.number(),
    period: z.enum(GOAL_PERIODS),
    startDate: planDateSchema,
    endDate: planDateSchema,
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE)
  .refine(({ parameter, target }) => isValidTarget(parameter, target), {
    path: ['target'],
    message: 'This target is outside the range of its parameter.',
  });

export const goalSchema = goalFieldsSchema.safeExtend({
  id: idSchema,
  playerId: idSchema,
  /** Null for a goal that the player set. */
  coachId: idSchema.nullable(),
  /** Shared by the goals that a coach set for several players at once. Null for a goal that the player set. */
  assignmentId: idSchema.nullable(),
  /** When the goal stopped collecting results. */
  archivedAt: timeSchema.nullable(),
  /** The date of `archivedAt` in the player's time zone. */
  archivedDate: planDateSchema.nullable(),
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

const judgedGoalSchema = z.object({
  goal: goalSchema,
  state: z.enum(['active', 'met', 'missed', 'archived']),
  /** The periods that have shots, oldest first. */
  periods: z.array(periodResultSchema),
});

export type GoalFields = z.infer<typeof goalFieldsSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type PeriodResult = z.infer<typeof periodResultSchema>;
export type JudgedGoal = z.infer<typeof judgedGoalSchema>;
export type GoalState = JudgedGoal['state'];

export const goalEndpoints = {
  listPlayerGoals: {
    method: 'GET',
    path: '/players/:playerId/goals',
    summary: 'Get a player’s goals with the result of each period, and the player’s present date',
    params: z.object({ playerId: idSchema }),
    response: z.object({ goals: z.array(judgedGoalSchema), today: localDateSchema }),
  },
  listSquadGoals: {
    method: 'GET',
    path: '/goals',
    summary:
      'Get the unarchived goals that the caller set for linked players, each with only its latest period',
    response: z.object({ goals: z.array(judgedGoalSchema) }),
  },
  assignGoal: {
    method: 'PUT',
    path: '/goal-assignments/:assignmentId',
    summary: 'Create or update the goal of this assignment for each of the given linked players',
    params: z.object({ assignmentId: idSchema }),
    body: z.object({ playerIds: playerIdsSchema, fields: goalFieldsSchema }),
    response: emptyResponseSchema,
  },
  setGoalsArchived: {
    method: 'PUT',
    path: '/goal-assignments/:assignmentId/archived',
    summary: 'Archive or restore the goal of this assignment for each of the given linked players',
    params: z.object({ assignmentId: idSchema }),
    body: z.object({ playerIds: playerIdsSchema, isArchived: z.boolean() }),
    response: emptyResponseSchema,
  },
  listCurrentAverages: {
    method: 'GET',
    path: '/current-averages',
    summary:
      'Get each linked player’s average of one parameter over the last 4 weeks, by player id',
    query: z.object({ parameter: z.enum(PARAMETER_NAMES) }),
    response: z.object({ averages: z.record(idSchema, z.number().nullable()) }),
  },
  setTimeZone: {
    method: 'PUT',
    path: '/time-zone',
    summary: 'Store the IANA time zone in which the caller’s days and months end',
    body: z.object({ timeZone: z.string().max(64).refine(isTimeZone, 'Unknown time zone.') }),
    response: emptyResponseSchema,
  },
} satisfies EndpointMap;
