import type { PullPage, PullRequest, RowChange } from '@cricket/core/contracts/sync';
import { advanceCursor } from '@cricket/core/sync/advanceCursor';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { SYNCED_TABLES } from './syncedTables';
import { changeLog } from './tables';
import { getPlayerVersion } from './writePlayerData';

type ChangeLogEntry = typeof changeLog.$inferSelect;

function getEntries(
  database: QueryExecutor,
  playerId: string,
  { clientId, cursor: { version, scan }, maxRowCount }: PullRequest,
): Promise<ChangeLogEntry[]> {
  const { priority, rowId } = changeLog;
  return database
    .select()
    .from(changeLog)
    .where(
      and(
        eq(changeLog.playerId, playerId),
        gt(changeLog.version, version),
        sql`${changeLog.clientId} IS DISTINCT FROM ${clientId}`,
        scan ? sql`(${priority}, ${rowId}) < (${scan.priority}, ${scan.rowId})` : undefined,
      ),
    )
    .orderBy(desc(priority), desc(rowId))
    .limit(maxRowCount);
}

export async function loadChanges(
  database: QueryExecutor,
  entries: ChangeLogEntry[],
): Promise<RowChange[]> {
  const changes: RowChange[] = entries
    .filter(({ isDeleted }) => isDeleted)
    .map(({ tableName, rowId }) => ({ tableName, id: rowId, row: null }));
  for (const table of SYNCED_TABLES) {
    const ids = entries
      .filter(({ tableName, isDeleted }) => tableName === table.name && !isDeleted)
      .map(({ rowId }) => rowId);
    const rows = ids.length > 0 ? await table.getRows(database, ids) : [];
    changes.push(...rows.map((row) => ({ tableName: table.name, id: row.id, row })));
  }
  return changes;
}

export async function pullChanges(
  database: QueryExecutor,
  playerId: string,
  request: PullRequest,
): Promise<PullPage> {
  const playerVersion = await getPlayerVersion(database, playerId);
  const entries = await getEntries(database, playerId, request);
  return {
    changes: await loadChanges(database, entries),
    version: Math.max(0, ...entries.map(({ version }) => version)),
    cursor: advanceCursor(request, entries, playerVersion),
  };
}
