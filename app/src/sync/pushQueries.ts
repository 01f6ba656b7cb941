import type { Session } from '@cricket/core/contracts/session';
import { SYNC_MESSAGES, type PushResult, type RowChange } from '@cricket/core/contracts/sync';
import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { sessionsTable } from '../database/sessionTables';
import { outboxTable, tombstonesTable, type OutboxEntry } from '../database/syncTables';
import { commitChanges, matchIds, type Change } from '../database/Table';
import { SYNCED_TABLES } from './syncedTables';
import { prepareSyncLogEntry } from './syncLog';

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
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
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
          row: pickFields(row, entriesById.get(row.id)?.fieldNames),
          isInsertOnly: entriesById.get(row.id)?.isInsertOnly,
        })),
      );
    }
    return { entries, changes };
  });
}

/**
 * Removes the acknowledged entries, marks the rejected ones and leaves the stale ones. A deletion
 * that the player may not make is undone: without its tombstone, the next pull returns the row.
 */
export function acknowledgePush(
  database: Database,
  sentEntries: OutboxEntry[],
  { rejections, staleIds, version }: PushResult,
): Promise<void> {
  return database.write(async () => {
    const entries = await getUnchangedEntries(
      database,
      sentEntries.filter(({ id }) => !staleIds.includes(id)),
    );
    const messagesById = new Map(rejections.map(({ id, message }) => [id, message]));
    const isKeptByServer = (id: string): boolean =>
      messagesById.get(id) === SYNC_MESSAGES.notDeletable;
    const isRejected = (id: string): boolean => messagesById.has(id) && !isKeptByServer(id);
    const rejected = entries
      .filter(({ id }) => isRejected(id))
      .map((entry) => ({ ...entry, rejectionMessage: messagesById.get(entry.id) ?? null }));
    const acknowledged = entries.filter(({ id }) => !isRejected(id));
    const rowIds = acknowledged.map(({ id }) => id);
    const syncedSessions = await getNewlySyncedSessions(database, acknowledged);
    await commitChanges(
      database,
      outboxTable.prepareUpsert(database, rejected),
      outboxTable.prepareDelete(database, matchIds(rowIds)),
      tombstonesTable.prepareDelete(database, matchIds(rowIds.filter(isKeptByServer))),
      preparePushLogEntry(database, acknowledged, version),
      sessionsTable.prepareUpsert(database, syncedSessions),
    );
  });
}

function preparePushLogEntry(
  database: Database,
  entries: OutboxEntry[],
  version: number,
): Promise<Change[]> {
  return prepareSyncLogEntry(database, {
    version,
    editedIds: entries.filter(({ isInsertOnly }) => !isInsertOnly).map(({ id }) => id),
    copiedIds: entries.filter(({ isInsertOnly }) => isInsertOnly).map(({ id }) => id),
  });
}

/** Returns those of `sentEntries` that were not rewritten during their push. */
async function getUnchangedEntries(
  database: Database,
  sentEntries: OutboxEntry[],
): Promise<OutboxEntry[]> {
  const sentRevisions = new Map(sentEntries.map(({ id, revision }) => [id, revision]));
  const entries = await outboxTable.getRows(database, matchIds([...sentRevisions.keys()]));
  return entries.filter(({ id, revision }) => revision === sentRevisions.get(id));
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
