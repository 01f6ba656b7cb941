import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import {
  createRollbackError,
  type PullPage,
  type PullRequest,
  type Rejection,
  type RowChange,
  type syncEndpoints,
} from '@cricket/core/contracts/sync';
import { advanceCursor } from '@cricket/core/sync/advanceCursor';
import {
  parseChanges,
  rejectUnknownTables,
  type TableContract,
} from '@cricket/core/sync/parseChanges';
import { TOP_PRIORITY } from '@cricket/core/sync/priority';
import { hashKey } from '@tanstack/react-query';

export interface FakeWrite {
  playerId: string;
  /** The client that will not pull these changes. */
  clientId?: string;
  /** False for rows that are hidden from the coach. */
  shouldNotifyCoach?: boolean;
}

/** Mirrors the server's `SyncedTable`, one row at a time. A write method returns the message of its rejection, or null. */
export interface FakeSyncedTable<
  Row extends { id: string } = { id: string },
> extends TableContract<Row> {
  findRow(id: string): Row | undefined;
  upsertRow(write: FakeWrite, row: Row): string | null;
  deleteRow(write: FakeWrite, id: string): string | null;
}

interface ScanPosition {
  priority: number;
  rowId: string;
}

interface ChangeLogEntry extends FakeWrite, ScanPosition {
  tableName: string;
  version: number;
  isDeleted: boolean;
}

function comparePositions(a: ScanPosition, b: ScanPosition): number {
  return b.priority - a.priority || b.rowId.localeCompare(a.rowId, 'en');
}

/** Ignores the order of keys. */
export function isSameRow(a: unknown, b: unknown): boolean {
  return hashKey([a]) === hashKey([b]);
}

export class FakeSync {
  /** A parent table comes before its children. */
  readonly tables: FakeSyncedTable[] = [];
  readonly changeListeners: ((change: Omit<ChangeLogEntry, 'version'>) => void)[] = [];
  private readonly changeLogsByPlayerId = new Map<string, Map<string, ChangeLogEntry>>();
  private version = 0;

  readonly handlers: HandlersOf<typeof syncEndpoints> = {
    pushChanges: ({ userId, body: { clientId, baseVersion, changes } }) => {
      this.requireBaseVersion(baseVersion);
      const staleIds = changes
        .filter((change) => this.isStale(userId, change, baseVersion))
        .map(({ id }) => id);
      const currentChanges = changes.filter(({ id }) => !staleIds.includes(id));
      const rejections = this.pushChanges({ playerId: userId, clientId }, currentChanges);
      return { rejections, staleIds, version: this.version };
    },
    pullChanges: ({ userId, body }) => {
      this.requireBaseVersion(body.baseVersion);
      return this.pullChanges(userId, body);
    },
    getRollback: ({ body }) => ({ retainedVersion: Math.min(body.baseVersion, this.version) }),
  };

  pushChanges(write: FakeWrite, changes: RowChange[]): Rejection[] {
    const insertIds = changes.filter(({ isInsertOnly }) => isInsertOnly).map(({ id }) => id);
    const storedIds = this.resendRows(write, insertIds);
    const remainingChanges = changes.filter(({ id }) => !storedIds.includes(id));
    const results = this.tables.flatMap((table) => {
      const { rows, deletedIds, rejections } = parseChanges(table, remainingChanges);
      return [
        ...rejections,
        ...deletedIds.map((id) => ({ id, message: this.deleteRow(write, table, id) })),
        ...rows
          .filter(({ id }) => !this.isDeleted(write, id))
          .map((row) => ({ id: row.id, message: table.upsertRow(write, row) })),
      ];
    });
    return [
      ...rejectUnknownTables(this.tables, changes),
      ...results.flatMap(({ id, message }) => (message ? [{ id, message }] : [])),
    ];
  }

  recordChange(write: FakeWrite, tableName: string, rowId: string, priority = TOP_PRIORITY): void {
    this.upsertEntry({ ...write, tableName, rowId, priority, isDeleted: false });
  }

  recordDeletion(write: FakeWrite, tableName: string, rowId: string): void {
    this.upsertEntry({ ...write, tableName, rowId, priority: TOP_PRIORITY, isDeleted: true });
  }

  isDeleted({ playerId }: FakeWrite, rowId: string): boolean {
    return this.getChangeLog(playerId).get(rowId)?.isDeleted ?? false;
  }

  deleteUserRows(userId: string): void {
    this.changeLogsByPlayerId.delete(userId);
  }

  private deleteRow(write: FakeWrite, table: FakeSyncedTable, id: string): string | null {
    const rejectionMessage = table.deleteRow(write, id);
    if (rejectionMessage) this.resendRows(write, [id]);
    return rejectionMessage;
  }

  /** Makes every client pull the rows again. Returns those of `ids` that have an entry. */
  private resendRows({ playerId }: FakeWrite, ids: string[]): string[] {
    const entries = ids.flatMap((id) => this.getChangeLog(playerId).get(id) ?? []);
    for (const entry of entries) this.upsertEntry({ ...entry, clientId: undefined });
    return entries.map(({ rowId }) => rowId);
  }

  /** Versions here are consecutive, so only a later one can be unknown. */
  private requireBaseVersion(baseVersion: number): void {
    if (baseVersion > this.version) throw createRollbackError();
  }

  private getChangeLog(playerId: string): Map<string, ChangeLogEntry> {
    const changeLog = this.changeLogsByPlayerId.get(playerId) ?? new Map();
    this.changeLogsByPlayerId.set(playerId, changeLog);
    return changeLog;
  }

  private findRow(tableName: string, id: string): { id: string } | undefined {
    return this.tables.find(({ name }) => name === tableName)?.findRow(id);
  }

  private isStale(
    playerId: string,
    { tableName, id, row }: RowChange,
    baseVersion: number,
  ): boolean {
    const entry = this.getChangeLog(playerId).get(id);
    if (row === null || !entry || entry.isDeleted || entry.version <= baseVersion) return false;
    return !isSameRow(row, this.findRow(tableName, id));
  }

  private upsertEntry(entry: Omit<ChangeLogEntry, 'version'>): void {
    this.version += 1;
    this.getChangeLog(entry.playerId).set(entry.rowId, { ...entry, version: this.version });
    for (const listener of this.changeListeners) listener(entry);
  }

  private pullChanges(playerId: string, request: PullRequest): PullPage {
    const { clientId, cursor, maxRowCount } = request;
    const entries = [...this.getChangeLog(playerId).values()]
      .filter((entry) => entry.version > cursor.version && entry.clientId !== clientId)
      .filter((entry) => !cursor.scan || comparePositions(entry, cursor.scan) > 0)
      .sort(comparePositions)
      .slice(0, maxRowCount);
    const changes = entries.map(({ tableName, rowId, isDeleted }) => ({
      tableName,
      id: rowId,
      row: isDeleted ? null : this.findRow(tableName, rowId),
    }));
    return {
      changes: changes.filter(({ row }) => row !== undefined),
      version: Math.max(0, ...entries.map(({ version }) => version)),
      cursor: advanceCursor(request, entries, this.version),
    };
  }
}
