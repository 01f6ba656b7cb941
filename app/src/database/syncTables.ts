import { Table } from './Table';

/** The ids of deleted sessions and shots, so that a late copy never restores one. */
export const tombstonesTable = new Table<{ id: string; tableName: string }>('tombstones', {
  tableName: { type: 'string' },
});

export const SYNC_TABLES = [tombstonesTable];
