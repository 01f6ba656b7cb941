import type { ChannelScope, SessionState, VersionRange } from '@cricket/core/coaching/LiveStore';
import type { ShotChanges } from '@cricket/core/contracts/live';
import type { ShotMotion } from '@cricket/core/contracts/shot';
import { and, eq, getTableColumns, gt, lte, type SQL } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import type { QueryExecutor } from '../database/database';
import { sessions, shotMotions, shots } from '../sessions/tables';
import { changeLog, playerVersions } from '../sync/tables';

export async function findSessionState(
  database: QueryExecutor,
  sessionId: string,
): Promise<SessionState | undefined> {
  const [state] = await database
    .select({
      session: sessions,
      activeLink: { id: coachLinks.id, coachId: coachLinks.coachId },
      version: playerVersions.version,
    })
    .from(sessions)
    .innerJoin(playerVersions, eq(playerVersions.playerId, sessions.playerId))
    .leftJoin(
      coachLinks,
      and(eq(coachLinks.playerId, sessions.playerId), eq(coachLinks.state, 'active')),
    )
    .where(eq(sessions.id, sessionId));
  return state;
}

export async function getShotChanges(
  database: QueryExecutor,
  { sessionId, playerId }: ChannelScope,
  { afterVersion, lastVersion }: VersionRange,
): Promise<ShotChanges> {
  const isInRange = and(
    eq(changeLog.playerId, playerId),
    eq(changeLog.tableName, 'shots'),
    gt(changeLog.version, afterVersion ?? 0),
    lte(changeLog.version, lastVersion),
  );
  const [changedShots, deletedShotIds] = await Promise.all([
    database
      .select(getTableColumns(shots))
      .from(shots)
      .innerJoin(changeLog, eq(changeLog.rowId, shots.id))
      .where(and(eq(shots.sessionId, sessionId), isInRange))
      .orderBy(shots.timestamp, shots.seq),
    afterVersion === null ? [] : getDeletedIds(database, isInRange),
  ]);
  const lastShot = changedShots.at(-1);
  const lastMotion = lastShot ? await findMotion(database, lastShot.id) : null;
  return { shots: changedShots, deletedShotIds, lastMotion };
}

async function getDeletedIds(database: QueryExecutor, condition?: SQL): Promise<string[]> {
  const tombstones = await database
    .select({ rowId: changeLog.rowId })
    .from(changeLog)
    .where(and(condition, eq(changeLog.isDeleted, true)));
  return tombstones.map(({ rowId }) => rowId);
}

async function findMotion(database: QueryExecutor, shotId: string): Promise<ShotMotion | null> {
  const { path, events, rawMessage } = shotMotions;
  const [motion] = await database
    .select({ path, events, rawMessage })
    .from(shotMotions)
    .where(eq(shotMotions.shotId, shotId));
  return motion ?? null;
}
