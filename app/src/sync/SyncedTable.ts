import type { TableContract } from '@cricket/core/sync/parseChanges';
import type { Database } from '@nozbe/watermelondb';
import type { z } from 'zod';
import { prepareSyncedUpsert, type OutboxOptions } from '../database/outbox';
import { matchIds, type Change, type Table } from '../database/Table';

/** The phone's side of one synced table. `Row` is the form in which a row travels. */
export interface SyncedTable<
  Row extends { id: string } = { id: string },
> extends TableContract<Row> {
  getRows(database: Database, ids: string[]): Promise<Row[]>;
  /** None of `rows` has a tombstone or an unsent local change. */
  preparePulledRows(database: Database, rows: Row[]): Promise<Change[]>;
  preparePulledDeletions(database: Database, ids: string[]): Promise<Change[]>;
  /** Prepares an outbox entry for each of `ids` that this table holds. */
  prepareRequeuedRows(database: Database, ids: string[], options: OutboxOptions): Promise<Change[]>;
}

/** For a table whose rows travel as they are stored. */
export function createSyncedTable<Row extends { id: string }>(
  table: Table<Row>,
  rowSchema: z.ZodType<Row>,
): SyncedTable<Row> {
  return {
    name: table.schema.name,
    rowSchema,
    getRows: (database, ids) => table.getRows(database, matchIds(ids)),
    preparePulledRows: (database, rows) => table.prepareUpsert(database, rows),
    preparePulledDeletions: (database, ids) => table.prepareDelete(database, matchIds(ids)),
    prepareRequeuedRows: async (database, ids, options) =>
      prepareSyncedUpsert(database, table, await table.getRows(database, matchIds(ids)), options),
  };
}
