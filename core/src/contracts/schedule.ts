import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH, MAX_SHOTS_PER_SESSION } from '../limits';
import { PARAMETER_NAMES } from '../swing/parameters';
import { emptyResponseSchema, type EndpointMap } from './endpoint';
import { createTextSchema, idSchema, localDateSchema } from './fields';
import { planDateSchema, playerIdsSchema } from './planFields';

export const MAX_SERIES_WEEK_COUNT = 52;

function createCountSchema(maximum: number): z.ZodInt {
  const message = `Enter a whole number from 1 to ${maximum}.`;
  return z.int(message).min(1, message).max(maximum, message);
}

export const weekCountSchema = createCountSchema(MAX_SERIES_WEEK_COUNT);

const weekIndexSchema = z.int().min(0).lt(MAX_SERIES_WEEK_COUNT);

/** What the author of an item chooses. */
export const scheduleFieldsSchema = z.object({
  date: planDateSchema,
  drill: createTextSchema(MAX_NAME_LENGTH).min(1, 'Name the drill.'),
  targetShots: createCountSchema(MAX_SHOTS_PER_SESSION),
  focusParameter: z.enum(PARAMETER_NAMES),
  notes: createTextSchema(MAX_MESSAGE_LENGTH),
});

export const scheduleItemSchema = scheduleFieldsSchema.extend({
  id: idSchema,
  playerId: idSchema,
  /** Null for an item that the player planned. */
  coachId: idSchema.nullable(),
  /** Shared by the items, of every week and every player, that one form created. */
  seriesId: idSchema,
  weekIndex: weekIndexSchema,
  /** A repeat can fall after the last date that an author may choose. PostgreSQL has no year 0. */
  date: localDateSchema.refine((date) => !date.startsWith('0000')),
  done: z.boolean(),
});

const selectionSchema = z.object({ weekIndex: weekIndexSchema, includesFollowing: z.boolean() });

const seriesChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('create'), fields: scheduleFieldsSchema, weekCount: weekCountSchema }),
  selectionSchema.extend({ type: z.literal('update'), fields: scheduleFieldsSchema }),
  selectionSchema.extend({ type: z.literal('delete') }),
]);

/** An item of one week, with the number of later items that its player has in the series. */
const weekItemSchema = scheduleItemSchema.extend({ followingCount: z.int() });

export type ScheduleFields = z.infer<typeof scheduleFieldsSchema>;
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;
export type WeekItem = z.infer<typeof weekItemSchema>;
export type SeriesChange = z.infer<typeof seriesChangeSchema>;

const weekQuerySchema = z.object({ weekStart: planDateSchema });
const weekResponseSchema = z.object({ items: z.array(weekItemSchema) });

export const scheduleEndpoints = {
  listPlayerSchedule: {
    method: 'GET',
    path: '/players/:playerId/schedule',
    summary: 'Get seven days of a player’s schedule',
    params: z.object({ playerId: idSchema }),
    query: weekQuerySchema,
    response: weekResponseSchema,
  },
  listSquadSchedule: {
    method: 'GET',
    path: '/schedule',
    summary: 'Get seven days of the items that the caller set for linked players',
    query: weekQuerySchema,
    response: weekResponseSchema,
  },
  changeSeries: {
    method: 'PATCH',
    path: '/schedule-series/:seriesId',
    summary:
      'Create, update or delete weekly items for each of the given linked players. Safe to repeat',
    params: z.object({ seriesId: idSchema }),
    body: z.object({ playerIds: playerIdsSchema, change: seriesChangeSchema }),
    response: emptyResponseSchema,
  },
} satisfies EndpointMap;
