import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SHOTS_PER_SESSION } from '../limits';
import { FIELD_SETUPS } from '../scoring/fieldSetups';
import { PARAMETER_NAMES } from '../swing/parameters';
import type { EndpointMap } from './endpoint';
import { createTextSchema, idSchema, localDateSchema, timeSchema } from './fields';
import { shotMotionSchema, shotSchema } from './shot';
import { sessionSummarySchema } from './summary';
import { BATTING_HANDS } from './user';

/** `interrupted` is how the server and other phones see a live session whose end is overdue. */
const SESSION_STATES = ['live', 'interrupted', 'ended', 'synced'] as const;

export const calibrationSchema = z.object({
  sweetSpotDistanceM: z.number().min(0.3).max(1),
  mountAngleDeg: z.number().min(-360).max(360),
  stanceAngleDeg: z.number().min(-360).max(360),
});

const chaseSchema = z.object({
  overs: z.int().min(1).max(50),
  wickets: z.int().min(1).max(10),
  targetRuns: z.int().min(1).max(1800),
});

/** What a session keeps of the schedule item that it was started from. */
const drillSchema = z.object({
  scheduleItemId: idSchema,
  targetShots: z.int().min(1).max(MAX_SHOTS_PER_SESSION),
  focusParameter: z.enum(PARAMETER_NAMES),
});

/** What the player chooses before a session starts. */
export const sessionOptionsSchema = z.object({
  /** Empty when the player gave no name. */
  name: createTextSchema(MAX_NAME_LENGTH),
  fieldSetupId: z.int().min(1).max(FIELD_SETUPS.length),
  scoringOn: z.boolean(),
  videoOn: z.boolean(),
  sharedLive: z.boolean(),
  chase: chaseSchema.nullable(),
  drill: drillSchema.nullable(),
});

export const sessionSchema = sessionOptionsSchema.extend({
  id: idSchema,
  playerId: idSchema,
  /** The sensor's serial number. */
  sensorId: createTextSchema(MAX_NAME_LENGTH),
  state: z.enum(SESSION_STATES),
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  /** Like the hand and the calibration, fixed at the start, so that later changes never alter history. */
  localDate: localDateSchema,
  battingHand: z.enum(BATTING_HANDS),
  calibration: calibrationSchema,
  summary: sessionSummarySchema,
});

export type Calibration = z.infer<typeof calibrationSchema>;
export type Chase = z.infer<typeof chaseSchema>;
export type Drill = z.infer<typeof drillSchema>;
export type SessionOptions = z.infer<typeof sessionOptionsSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const SESSION_PAGE_ROW_COUNT = 30;

/** "startedAt_id" of the last session of the previous page. */
const sessionCursorSchema = z.templateLiteral([z.string().regex(/^\d{1,13}$/), '_', z.uuid()]);

export type SessionCursor = z.infer<typeof sessionCursorSchema>;

export const sessionEndpoints = {
  listSessions: {
    method: 'GET',
    path: '/players/:playerId/sessions',
    summary: 'Get one page of a player’s sessions, newest first',
    params: z.object({ playerId: idSchema }),
    query: z.object({ cursor: sessionCursorSchema.optional() }),
    response: z.object({
      sessions: z.array(sessionSchema),
      nextCursor: sessionCursorSchema.nullable(),
    }),
  },
  getSession: {
    method: 'GET',
    path: '/sessions/:sessionId',
    summary: 'Get a session with its shots in the order played',
    params: z.object({ sessionId: idSchema }),
    response: z.object({ session: sessionSchema, shots: z.array(shotSchema) }),
  },
  getShotMotion: {
    method: 'GET',
    path: '/shots/:shotId/motion',
    summary: 'Get the bat path and the raw message of a shot',
    params: z.object({ shotId: idSchema }),
    response: shotMotionSchema,
  },
} satisfies EndpointMap;
