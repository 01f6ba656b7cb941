import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SHOTS_PER_SESSION } from '../limits';
import { FIELD_SETUPS } from '../scoring/fieldSetups';
import { PARAMETER_NAMES } from '../swing/parameters';
import { createTextSchema, idSchema, localDateSchema, timeSchema } from './fields';
import { sessionSummarySchema } from './summary';
import { BATTING_HANDS } from './user';

export const SESSION_STATES = ['live', 'ended', 'synced'] as const;

export const calibrationSchema = z.object({
  sweetSpotDistanceM: z.number().min(0.3).max(1),
  mountAngleDeg: z.number().min(-360).max(360),
  stanceAngleDeg: z.number().min(-360).max(360),
});

export const chaseSchema = z.object({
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
