import type { LiveStore } from '@cricket/core/coaching/LiveStore';
import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import { coachLinks } from '../access/tables';
import type { Database } from '../database/database';
import { sessions, shotMotions, shots } from '../sessions/tables';
import { changeLog, playerVersions } from '../sync/tables';

// These queries run for every shot, so they are built and planned once.

export function prepareSessionStateQuery(database: Database): LiveStore['findSessionState'] {
  const query = database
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
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('live_session_state');
  return async (sessionId) => (await query.execute({ sessionId }))[0];
}

export function prepareShotChangesQuery(database: Database): LiveStore['getShotChanges'] {
  const isInRange = and(
    eq(changeLog.playerId, sql.placeholder('playerId')),
    eq(changeLog.tableName, 'shots'),
    gt(changeLog.version, sql.placeholder('afterVersion')),
    lte(changeLog.version, sql.placeholder('lastVersion')),
  );
  const shotsQuery = database
    .select(getTableColumns(shots))
    .from(shots)
    .innerJoin(changeLog, eq(changeLog.rowId, shots.id))
    .where(and(eq(shots.sessionId, sql.placeholder('sessionId')), isInRange))
    .orderBy(shots.timestamp, shots.seq)
    .prepare('live_changed_shots');
  const tombstonesQuery = database
    .select({ rowId: changeLog.rowId })
    .from(changeLog)
    .where(and(isInRange, eq(changeLog.isDeleted, true)))
    .prepare('live_deleted_shots');
  const { path, events, rawMessage } = shotMotions;
  const motionQuery = database
    .select({ path, events, rawMessage })
    .from(shotMotions)
    .where(eq(shotMotions.shotId, sql.placeholder('shotId')))
    .prepare('live_shot_motion');

  return async (scope, { afterVersion, lastVersion }) => {
    const values = { ...scope, afterVersion: afterVersion ?? 0, lastVersion };
    const [changedShots, tombstones] = await Promise.all([
      shotsQuery.execute(values),
      afterVersion === null ? [] : tombstonesQuery.execute(values),
    ]);
    const lastShot = changedShots.at(-1);
    const [lastMotion = null] = lastShot ? await motionQuery.execute({ shotId: lastShot.id }) : [];
    return {
      shots: changedShots,
      deletedShotIds: tombstones.map(({ rowId }) => rowId),
      lastMotion,
    };
  };
}
