import { isOwnRow } from '@cricket/core/access/access';
import { SYNC_MESSAGES, type Rejection } from '@cricket/core/contracts/sync';
import { findCoach } from '../coaching/linkQueries';
import { recordChanges } from '../sync/changeLog';
import type { SyncedTable } from '../sync/SyncedTable';
import type { PlayerWrite } from '../sync/writePlayerData';

interface MergeOptions<Row extends { id: string }> {
  table: SyncedTable<Row>;
  mergeRow(pushed: Row, stored: Row | undefined, linkedCoachId: string | undefined): Row;
  /** Returns false when a concurrent push has given the id to another player. */
  upsertRow(row: Row): Promise<boolean>;
}

/** Stores the rows that a player pushed to a table that their coach also writes. */
export async function upsertMergedRows<Row extends { id: string; playerId: string }>(
  write: PlayerWrite,
  pushedRows: Row[],
  { table, mergeRow, upsertRow }: MergeOptions<Row>,
): Promise<Rejection[]> {
  const { transaction, playerId } = write;
  const coach = await findCoach(transaction, playerId);
  const storedRows = await table.getRows(
    transaction,
    pushedRows.map(({ id }) => id),
  );
  const acceptedRows: Row[] = [];
  const rejections: Rejection[] = [];
  for (const pushed of pushedRows) {
    const stored = storedRows.find(({ id }) => id === pushed.id);
    const isStored =
      isOwnRow(playerId, pushed, stored) && (await upsertRow(mergeRow(pushed, stored, coach?.id)));
    if (isStored) acceptedRows.push(pushed);
    else rejections.push({ id: pushed.id, message: SYNC_MESSAGES.notOwner });
  }
  // The merged row can differ from the pushed one, so the pushing phone pulls it too.
  await recordChanges({ ...write, clientId: null }, table.name, acceptedRows);
  return rejections;
}
