import type { Session } from '@cricket/core/contracts/session';
import type { Rejection, RowChange } from '@cricket/core/contracts/sync';
import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { sessionsTable } from '../database/sessionTables';
import { outboxTable, tombstonesTable, type OutboxEntry } from '../database/syncTables';
import { commitChanges, matchIds } from '../database/Table';
import { SYNCED_TABLES } from './syncedTables';

interface PushBatch {
  entries: OutboxEntry[];
  changes: RowChange[];
}

const IS_REJECTED = Q.where('rejectionMessage', Q.notEq(null));

function pickFields(row: object, fieldNames?: string[] | null): object {
  if (!fieldNames) return row;
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => name === 'id' || fieldNames.includes(name)),
  );
}

/** Reads the outbox entries of the highest priority with the current values of their rows. */
export function readPushBatch(database: Database, maxRowCount: number): Promise<PushBatch> {
  return database.read(async () => {
    const entries = await outboxTable.getRows(
      database,
      Q.where('rejectionMessage', null),
      Q.sortBy('priority', Q.desc),
      Q.take(maxRowCount),
    );
    const fieldNamesById = new Map(entries.map(({ id, fieldNames }) => [id, fieldNames]));
    const changes: RowChange[] = [];
    for (const table of SYNCED_TABLES) {
      const ids = entries.filter(({ tableName }) => tableName === table.name).map(({ id }) => id);
      if (ids.length === 0) continue;
      const tombstones = await tombstonesTable.getRows(database, matchIds(ids));
      const rows = await table.getRows(database, ids);
      changes.push(
        ...tombstones.map(({ id }) => ({ tableName: table.name, id, row: null })),
        ...rows.map((row) => ({
          tableName: table.name,
          id: row.id,
          row: pickFields(row, fieldNamesById.get(row.id)),
        })),
      );
    }
    return { entries, changes };
  });
}

/** Removes the acknowledged entries and marks the rejected ones. An entry rewritten since the read stays. */
export function acknowledgePush(
  database: Database,
  sentEntries: OutboxEntry[],
  rejections: Rejection[],
): Promise<void> {
  return database.write(async () => {
    const sentRevisions = new Map(sentEntries.map(({ id, revision }) => [id, revision]));
    const messagesById = new Map(rejections.map(({ id, message }) => [id, message]));
    const entries = (await outboxTable.getRows(database, matchIds([...sentRevisions.keys()])))
      .filter(({ id, revision }) => revision === sentRevisions.get(id))
      .map((entry) => ({ ...entry, rejectionMessage: messagesById.get(entry.id) ?? null }));
    const rejected = entries.filter(({ id }) => messagesById.has(id));
    const acknowledged = entries.filter(({ id }) => !messagesById.has(id));
    const syncedSessions = await getNewlySyncedSessions(database, acknowledged);
    await commitChanges(
      database,
      outboxTable.prepareUpsert(database, rejected),
      outboxTable.prepareDelete(database, matchIds(acknowledged.map(({ id }) => id))),
      sessionsTable.prepareUpsert(database, syncedSessions),
    );
  });
}

/** Returns, as `synced`, each ended session that has no outbox entry besides `acknowledged`. */
async function getNewlySyncedSessions(
  database: Database,
  acknowledged: OutboxEntry[],
): Promise<Session[]> {
  const sessionIds = acknowledged.flatMap(({ sessionId }) => sessionId ?? []);
  const sessions = await sessionsTable.getRows(database, matchIds([...new Set(sessionIds)]));
  const syncedSessions: Session[] = [];
  for (const session of sessions.filter(({ state }) => state === 'ended')) {
    const entryCount = await outboxTable.countRows(database, Q.where('sessionId', session.id));
    const acknowledgedCount = sessionIds.filter((id) => id === session.id).length;
    if (entryCount === acknowledgedCount) syncedSessions.push({ ...session, state: 'synced' });
  }
  return syncedSessions;
}

export function observeRejectedEntries(database: Database): Observable<OutboxEntry[]> {
  return outboxTable.observeRows(database, IS_REJECTED);
}

export function requeueRejectedEntries(database: Database): Promise<void> {
  return database.write(async () => {
    const rejected = await outboxTable.getRows(database, IS_REJECTED);
    const entries = rejected.map((entry) => ({ ...entry, rejectionMessage: null }));
    await commitChanges(database, outboxTable.prepareUpsert(database, entries));
  });
}
