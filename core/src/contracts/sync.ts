import { z } from 'zod';
import { MAX_BATCH_ROW_COUNT, MAX_SHOTS_PER_SESSION } from '../limits';
import { ApiError } from './ApiError';
import type { EndpointMap } from './endpoint';
import { idSchema } from './fields';
import { sessionSchema, type Session } from './session';
import { shotMotionSchema, shotSchema, type ShotWithMotion } from './shot';
import { profileSchema } from './user';

/** About twice the size of a full batch of shots with the longest message. */
export const MAX_PUSH_BYTE_COUNT = 4_000_000;

export const SYNC_MESSAGES = {
  notOwner: 'This belongs to another account.',
  sessionMissing: 'The session of this shot hasn’t been uploaded.',
  sessionFull: `A session can hold at most ${MAX_SHOTS_PER_SESSION} shots.`,
  notDeletable: 'This can’t be deleted from here.',
  unknownTable: 'The server can’t store this kind of change yet.',
};

/** The answer to a `baseVersion` that the server has lost, as it does when a backup is restored. */
export function createRollbackError(): ApiError {
  return new ApiError('conflict', 'The server has lost recent changes, and needs them again.');
}

/** Has no summary, because each side computes it from its own shots. */
export const syncedSessionSchema = sessionSchema
  .omit({ summary: true })
  .extend({ state: sessionSchema.shape.state.exclude(['synced']) })
  .refine(({ state, endedAt }) => (state === 'ended') === (endedAt !== null), { path: ['endedAt'] })
  // ISO 8601 has a year 0, which PostgreSQL refuses.
  .refine(({ localDate }) => !localDate.startsWith('0000'), { path: ['localDate'] });

export const syncedShotSchema = shotSchema.extend({ motion: shotMotionSchema });

/** The pushed form of a user: only the fields that the phone has edited. */
export const profileEditSchema = profileSchema.partial().extend({ id: idSchema });

export type ProfileEdit = z.infer<typeof profileEditSchema>;
export type SyncedSession = z.infer<typeof syncedSessionSchema>;
export type SyncedShot = z.infer<typeof syncedShotSchema>;

export function toSyncedSession({ summary, state, ...fields }: Session): SyncedSession {
  return { ...fields, state: state === 'synced' ? 'ended' : state };
}

export function toSyncedShot({ shot, motion }: ShotWithMotion): SyncedShot {
  return { ...shot, motion };
}

export function fromSyncedShot({ motion, ...shot }: SyncedShot): ShotWithMotion {
  return { shot, motion };
}

const rowChangeSchema = z.object({
  tableName: z.string(),
  id: idSchema,
  row: z
    .unknown()
    .describe('Null for a deletion. Validated by the schema of its table, one row at a time.'),
  isInsertOnly: z
    .boolean()
    .optional()
    .describe('In a push: keep a stored row, and return it in the next pull.'),
});

const rejectionSchema = z.object({ id: idSchema, message: z.string() });

const versionSchema = z.int().min(0);

const baseVersionSchema = versionSchema
  .default(0)
  .describe('The latest version that the client has received from a push or a pull.');

const pushResultSchema = z.object({
  rejections: z.array(rejectionSchema),
  staleIds: z
    .array(idSchema)
    .describe('Rows that changed after baseVersion and were not stored. Push them again.'),
  version: versionSchema.describe('The version of this write.'),
});

const pullCursorSchema = z.object({
  /** The client has every change up to this version. */
  version: versionSchema,
  /** The position within a scan of the later changes. Null when no page is left. */
  scan: z.object({ startVersion: versionSchema, priority: z.int(), rowId: idSchema }).nullable(),
});

const pullRequestSchema = z.object({
  /** Changes that were pushed with the same `clientId` are left out. */
  clientId: idSchema,
  cursor: pullCursorSchema,
  maxRowCount: z.int().min(1).max(MAX_BATCH_ROW_COUNT),
});

const pullPageSchema = z.object({
  changes: z.array(rowChangeSchema),
  version: versionSchema.describe('The version of the latest of the changes, or 0.'),
  cursor: pullCursorSchema,
});

const rollbackSchema = z.object({
  retainedVersion: versionSchema.describe('The latest version up to baseVersion that is not lost.'),
});

export type RowChange = z.infer<typeof rowChangeSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PullCursor = z.infer<typeof pullCursorSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type PullPage = z.infer<typeof pullPageSchema>;

export const INITIAL_PULL_CURSOR: PullCursor = { version: 0, scan: null };

export const syncEndpoints = {
  pushChanges: {
    method: 'POST',
    path: '/sync/push',
    summary:
      'Store a batch of the caller’s changes, acknowledging each one that is neither rejected nor stale',
    body: z.object({
      clientId: idSchema,
      baseVersion: baseVersionSchema,
      changes: z
        .array(rowChangeSchema)
        .max(MAX_BATCH_ROW_COUNT, `A batch can hold at most ${MAX_BATCH_ROW_COUNT} rows.`)
        .refine(
          (changes) => new Set(changes.map(({ id }) => id)).size === changes.length,
          'A batch can hold each id once.',
        ),
    }),
    response: pushResultSchema,
  },
  pullChanges: {
    method: 'POST',
    path: '/sync/pull',
    summary: 'Get one page of the changes to the caller’s data, newest session first',
    body: pullRequestSchema.extend({ baseVersion: baseVersionSchema }),
    response: pullPageSchema,
  },
  getRollback: {
    method: 'POST',
    path: '/sync/rollback',
    summary: 'Get what the server has lost, after a push or a pull was refused with 409',
    body: z.object({ baseVersion: baseVersionSchema }),
    response: rollbackSchema,
  },
} satisfies EndpointMap;
