import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { errorResponseSchema } from './ApiError';
import type { EndpointMap } from './endpoint';
import { createTextSchema, idSchema, timeSchema } from './fields';
import { sessionSchema } from './session';
import { shotMotionSchema, shotSchema, shotWithMotionSchema } from './shot';

export const HEARTBEAT_INTERVAL_MS = 5000;
/** Each side drops a connection that has been silent for this long. */
export const HEARTBEAT_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;
/** About three times the size of a shot with the longest message. */
export const MAX_EVENT_BYTE_COUNT = 64_000;
export const MAX_MESSAGES_PER_SESSION = 1000;

export const SQUAD_CHANNEL_PATH = '/live/squad';

export function getSessionChannelPath(sessionId: string): string {
  return `/live/sessions/${sessionId}`;
}

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Type a message.');

const messageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  senderName: z.string(),
  text: z.string(),
  sentAt: timeSchema,
  /** Counts the messages of one session and link from 1, in the order stored. */
  sequence: z.int(),
});

const sensorStatusSchema = z.object({
  connection: z.enum(['connected', 'reconnecting', 'disconnected']),
  batteryPercent: z.int().min(0).max(100),
});

const presenceSchema = z.object({
  isCoachWatching: z.boolean(),
  /** Null while the recording phone is not connected. */
  sensorStatus: sensorStatusSchema.nullable(),
});

const playerChangeSchema = z.object({
  playerId: idSchema,
  coachId: idSchema,
  /** "links", "presence", "messages", or the name of a synced table. */
  topic: z.string(),
});

const shotChangesSchema = z.object({
  /** New and updated shots, in the order played. */
  shots: z.array(shotSchema),
  deletedShotIds: z.array(idSchema),
  /** The motion of the last of `shots`. */
  lastMotion: shotMotionSchema.nullable(),
});

export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), accessToken: z.string() }),
  z.object({ type: z.literal('pong') }),
  shotWithMotionSchema.extend({ type: z.literal('shot'), clientId: idSchema }),
  z.object({ type: z.literal('status'), sensorStatus: sensorStatusSchema }),
  z.object({ type: z.literal('message'), id: idSchema, text: z.string() }),
]);

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('joined') }),
  z.object({ type: z.literal('ping') }),
  errorResponseSchema.extend({ type: z.literal('closed') }),
  shotChangesSchema.extend({
    type: z.literal('shots'),
    session: sessionSchema,
    /** True when `shots` replaces every shot that the client holds. */
    isSnapshot: z.boolean(),
  }),
  z.object({ type: z.literal('shotReceived'), id: idSchema }),
  z.object({ type: z.literal('messages'), messages: z.array(messageSchema) }),
  z.object({ type: z.literal('messageRejected'), id: idSchema, reason: z.string() }),
  z.object({ type: z.literal('presence'), presence: presenceSchema }),
  z.object({ type: z.literal('changes'), changes: z.array(playerChangeSchema) }),
]);

const liveSessionSchema = z.object({ session: sessionSchema, latestShot: shotSchema.nullable() });

export type Message = z.infer<typeof messageSchema>;
export type SensorStatus = z.infer<typeof sensorStatusSchema>;
export type Presence = z.infer<typeof presenceSchema>;
export type PlayerChange = z.infer<typeof playerChangeSchema>;
export type ShotChanges = z.infer<typeof shotChangesSchema>;
export type ClientEvent = z.infer<typeof clientEventSchema>;
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type LiveSession = z.infer<typeof liveSessionSchema>;

export const liveEndpoints = {
  listLiveSessions: {
    method: 'GET',
    path: '/live/sessions',
    summary: 'Get the shared sessions that the caller’s players are recording now, oldest first',
    response: z.object({ liveSessions: z.array(liveSessionSchema) }),
  },
  listMessages: {
    method: 'GET',
    path: '/sessions/:sessionId/messages',
    summary: 'Get the conversation of a session; a coach gets only that of the active link',
    params: z.object({ sessionId: idSchema }),
    response: z.object({ messages: z.array(messageSchema) }),
  },
} satisfies EndpointMap;
