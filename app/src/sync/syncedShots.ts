import type { Session } from '@cricket/core/contracts/session';
import type { ShotWithMotion } from '@cricket/core/contracts/shot';
import {
  fromSyncedShot,
  syncedShotSchema,
  toSyncedShot,
  type SyncedShot,
} from '@cricket/core/contracts/sync';
import type { Database } from '@nozbe/watermelondb';
import { getSessionsOfShots } from '../database/sessionReads';
import { summarizeWithoutShots, summarizeWithShots } from '../database/sessionSummaries';
import {
  sessionsTable,
  shotMotionsTable,
  shotsTable,
  toMotionRow,
} from '../database/sessionTables';
import { prepareShotUpdates } from '../database/shotWrites';
import { combineChanges, matchIds, type Change } from '../database/Table';
import type { SyncedTable } from './SyncedTable';

async function prepareSessionShots(
  database: Database,
  session: Session,
  pulledShots: ShotWithMotion[],
): Promise<Change[]> {
  const shots = pulledShots.map(({ shot }) => shot);
  const storedShots = await shotsTable.getRows(database, matchIds(shots.map(({ id }) => id)));
  const storedIds = new Set(storedShots.map(({ id }) => id));
  const newShots = pulledShots.filter(({ shot }) => !storedIds.has(shot.id));
  const summary = await summarizeWithShots(
    database,
    session,
    newShots.map(({ shot }) => shot),
  );
  return combineChanges(
    shotsTable.prepareUpsert(database, shots),
    shotMotionsTable.prepareUpsert(database, newShots.map(toMotionRow)),
    sessionsTable.prepareUpsert(database, [{ ...session, summary }]),
  );
}

export const syncedShots: SyncedTable<SyncedShot> = {
  name: 'shots',
  rowSchema: syncedShotSchema,

  async getRows(database, ids) {
    const shots = await shotsTable.getRows(database, matchIds(ids));
    const motionRows = await shotMotionsTable.getRows(database, matchIds(ids));
    const motionsById = new Map(motionRows.map(({ id, sessionId, ...motion }) => [id, motion]));
    return shots.flatMap((shot) => {
      const motion = motionsById.get(shot.id);
      return motion ? [toSyncedShot({ shot, motion })] : [];
    });
  },

  /** Skips the shots of a session that this phone has deleted. */
  async preparePulledRows(database, rows) {
    const sessions = await getSessionsOfShots(database, rows);
    const changes = sessions.map((session) => {
      const sessionRows = rows.filter(({ sessionId }) => sessionId === session.id);
      return prepareSessionShots(database, session, sessionRows.map(fromSyncedShot));
    });
    return combineChanges(...changes);
  },

  async preparePulledDeletions(database, ids) {
    const shots = await shotsTable.getRows(database, matchIds(ids));
    const sessions = await getSessionsOfShots(database, shots);
    const sessionUpdates = sessions.map(async (session) => {
      const summary = await summarizeWithoutShots(database, session, ids);
      return sessionsTable.prepareUpsert(database, [{ ...session, summary }]);
    });
    return combineChanges(
      shotsTable.prepareDelete(database, matchIds(ids)),
      shotMotionsTable.prepareDeleteByIds(database, ids),
      ...sessionUpdates,
    );
  },

  async prepareRequeuedRows(database, ids, options) {
    return prepareShotUpdates(database, await shotsTable.getRows(database, matchIds(ids)), options);
  },
};
