import type {
  ChannelScope,
  SessionState,
  VersionedShotChanges,
} from '@cricket/core/coaching/LiveStore';
import { and, eq, gt, sql } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import type { QueryExecutor } from '../database/database';
import { defineQuery } from '../database/defineQuery';
import { getShots } from '../sessions/queries';
import { sessions, shotMotions, shots } from '../sessions/tables';
import { changeLog } from '../sync/tables';
import { getPlayerVersion } from '../sync/writePlayerData';

type ChangesWithoutMotion = Omit<VersionedShotChanges, 'lastMotion'>;

const selectSessionState = defineQuery('select_session_state', (database) =>
  database
    .select({ session: sessions, activeLink: { id: coachLinks.id, coachId: coachLinks.coachId } })
    .from(sessions)
    .leftJoin(
      coachLinks,
      and(eq(coachLinks.playerId, sessions.playerId), eq(coachLinks.state, 'active')),
    )
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

/** `shot` is null for a tombstone and for a shot of another session. */
const selectLaterEntries = defineQuery('select_later_shot_entries', (database) => {
  const { rowId, version, isDeleted } = changeLog;
  return database
    .select({ rowId, version, isDeleted, shot: shots })
    .from(changeLog)
    .leftJoin(shots, and(eq(shots.id, rowId), eq(shots.sessionId, sql.placeholder('sessionId'))))
    .where(
      and(
        eq(changeLog.playerId, sql.placeholder('playerId')),
        eq(changeLog.tableName, 'shots'),
        gt(version, sql.placeholder('afterVersion')),
      ),
    )
    .orderBy(shots.timestamp, shots.seq);
});

const selectMotion = defineQuery('select_shot_motion', (database) => {
  const { path, events, rawMessage } = shotMotions;
  return database
    .select({ path, events, rawMessage })
    .from(shotMotions)
    .where(eq(shotMotions.shotId, sql.placeholder('shotId')));
});

export async function findSessionState(
  database: QueryExecutor,
  sessionId: string,
): Promise<SessionState | undefined> {
  const [state] = await selectSessionState(database, { sessionId });
  return state;
}

async function getSnapshot(
  database: QueryExecutor,
  { playerId, sessionId }: ChannelScope,
): Promise<ChangesWithoutMotion> {
  const version = await getPlayerVersion(database, playerId);
  return { shots: await getShots(database, sessionId), deletedShotIds: [], version };
}

/** Has no upper bound, because sync raises a stored shot's version without a notification. */
async function getLaterChanges(
  database: QueryExecutor,
  scope: ChannelScope,
  afterVersion: number,
): Promise<ChangesWithoutMotion> {
  const entries = await selectLaterEntries(database, { ...scope, afterVersion });
  return {
    shots: entries.flatMap(({ shot }) => shot ?? []),
    deletedShotIds: entries.filter(({ isDeleted }) => isDeleted).map(({ rowId }) => rowId),
    version: entries.reduce((latest, { version }) => Math.max(latest, version), afterVersion),
  };
}

export async function getShotChanges(
  database: QueryExecutor,
  scope: ChannelScope,
  afterVersion: number | null,
): Promise<VersionedShotChanges> {
  const changes =
    afterVersion === null
      ? await getSnapshot(database, scope)
      : await getLaterChanges(database, scope, afterVersion);
  const lastShot = changes.shots.at(-1);
  const [lastMotion = null] = lastShot ? await selectMotion(database, { shotId: lastShot.id }) : [];
  return { ...changes, lastMotion };
}
