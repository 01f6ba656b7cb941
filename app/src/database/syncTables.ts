import { LargeRowTable } from './LargeRowTable';
import { Table } from './Table';

/** The ids of rows deleted on any phone, so that a late copy never restores one. */
export const tombstonesTable = new Table<{ id: string; tableName: string }>('tombstones', {
  tableName: { type: 'string', isIndexed: true },
});

/** Marks a row, or its deletion, that the server has not acknowledged. */
export interface OutboxEntry {
  /** The id of the row, which must be unique among all synced tables. */
  id: string;
  tableName: string;
  /** The session that is not synced while this entry exists. */
  sessionId: string | null;
  priority: number;
  /** The edited fields, if only these are to be sent. Null sends the whole row. */
  fieldNames: string[] | null;
  /** True for a copy of another author's row, which must not replace the server's. */
  isInsertOnly: boolean;
  /** Differs after each write of the row, so a change made during a push is not acknowledged. */
  revision: string;
  /** Why the server rejected the row. Such an entry is not sent until it is retried or rewritten. */
  rejectionMessage: string | null;
}

export const outboxTable = new Table<OutboxEntry>('outbox', {
  tableName: { type: 'string' },
  sessionId: { type: 'string', isOptional: true, isIndexed: true },
  priority: { type: 'number', isIndexed: true },
  fieldNames: { type: 'json' },
  isInsertOnly: { type: 'boolean' },
  revision: { type: 'string' },
  rejectionMessage: { type: 'string', isOptional: true },
});

/** One push or one pulled page. It tells which rows to send again if the server loses `version`. */
export interface SyncLogEntry {
  id: string;
  version: number;
  /** The rows that this phone changed. */
  editedIds: string[];
  /** The rows that another phone, a coach or the server changed. */
  copiedIds: string[];
}

export const syncLogTable = new LargeRowTable<SyncLogEntry>('syncLog', {
  version: { type: 'number', isIndexed: true },
  editedIds: { type: 'json' },
  copiedIds: { type: 'json' },
});

export const SYNC_TABLES = [tombstonesTable, outboxTable, syncLogTable];
