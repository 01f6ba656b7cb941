import { TOP_PRIORITY } from '@cricket/core/sync/priority';
import type { Database } from '@nozbe/watermelondb';
import { v4 as createUuid } from 'uuid';
import { outboxTable, tombstonesTable, type OutboxEntry } from './syncTables';
import { combineChanges, matchIds, type Change, type Table } from './Table';

export type OutboxOptions = Partial<
  Pick<OutboxEntry, 'sessionId' | 'priority' | 'fieldNames' | 'isInsertOnly'>
>;

const DEFAULT_OPTIONS = {
  sessionId: null,
  priority: TOP_PRIORITY,
  fieldNames: null,
  isInsertOnly: false,
};

export function prepareOutboxEntries(
  database: Database,
  tableName: string,
  ids: string[],
  options?: OutboxOptions,
): Promise<Change[]> {
  const commonFields = {
    ...DEFAULT_OPTIONS,
    ...options,
    tableName,
    revision: createUuid(),
    rejectionMessage: null,
  };
  return outboxTable.prepareUpsert(
    database,
    ids.map((id) => ({ ...commonFields, id })),
  );
}

export function prepareTombstones(
  database: Database,
  tableName: string,
  ids: string[],
): Promise<Change[]> {
  return tombstonesTable.prepareUpsert(
    database,
    ids.map((id) => ({ id, tableName })),
  );
}

/** Prepares `rows` together with their outbox entries. */
export function prepareSyncedUpsert<Row extends { id: string }>(
  database: Database,
  table: Table<Row>,
  rows: Row[],
  options?: OutboxOptions,
): Promise<Change[]> {
  const ids = rows.map(({ id }) => id);
  return combineChanges(
    table.prepareUpsert(database, rows),
    prepareOutboxEntries(database, table.schema.name, ids, options),
  );
}

/** Prepares the deletion of `ids` together with their tombstones and outbox entries. */
export function prepareSyncedDelete<Row extends { id: string }>(
  database: Database,
  table: Table<Row>,
  ids: string[],
  options?: OutboxOptions,
): Promise<Change[]> {
  return combineChanges(
    table.prepareDelete(database, matchIds(ids)),
    prepareTombstones(database, table.schema.name, ids),
    prepareOutboxEntries(database, table.schema.name, ids, options),
  );
}
