import type { Rejection } from '@cricket/core/contracts/sync';
import type { TableContract } from '@cricket/core/sync/parseChanges';
import type { QueryExecutor } from '../database/database';
import type { PlayerWrite } from './writePlayerData';

/**
 * The server's side of one synced table. No method receives an empty list. A write method must touch
 * only rows of `write.playerId`, and report them to `recordChanges` or `recordDeletions`.
 */
export interface SyncedTable<
  Row extends { id: string } = { id: string },
> extends TableContract<Row> {
  /** `ids` come from the caller's own change log. */
  getRows(database: QueryExecutor, ids: string[]): Promise<Row[]>;
  /** `rows` are valid, and none has a tombstone. */
  upsertRows(write: PlayerWrite, rows: Row[]): Promise<Rejection[]>;
  deleteRows(write: PlayerWrite, ids: string[]): Promise<Rejection[]>;
}
