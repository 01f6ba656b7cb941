import { isOwnRow } from '@cricket/core/access/access';
import { SYNC_MESSAGES } from '@cricket/core/contracts/sync';
import { getEditorId } from '@cricket/core/goals/getEditorId';
import type { TableContract } from '@cricket/core/sync/parseChanges';
import type { FakeAccess } from './FakeAccess';
import type { FakeSync, FakeSyncedTable, FakeWrite } from './FakeSync';

interface PlanRow {
  id: string;
  playerId: string;
  coachId: string | null;
}

interface PlanTableOptions<Row extends PlanRow> extends TableContract<Row> {
  isDeletable: boolean;
  mergeRow(pushed: Row, stored: Row | undefined, linkedCoachId: string | undefined): Row;
}

/** A synced table that both a player and their coach write: goals or schedule items. */
export class FakePlanTable<Row extends PlanRow> implements FakeSyncedTable<Row> {
  readonly name: string;
  readonly rowSchema: TableContract<Row>['rowSchema'];
  private readonly rowsById = new Map<string, Row>();

  constructor(
    private readonly sync: FakeSync,
    private readonly access: FakeAccess,
    private readonly options: PlanTableOptions<Row>,
  ) {
    this.name = options.name;
    this.rowSchema = options.rowSchema;
  }

  findRow(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  upsertRow({ playerId }: FakeWrite, pushed: Row): string | null {
    const stored = this.findRow(pushed.id);
    if (!isOwnRow(playerId, pushed, stored)) return SYNC_MESSAGES.notOwner;
    this.saveRow(this.options.mergeRow(pushed, stored, this.findCoachId(playerId)));
    return null;
  }

  deleteRow({ playerId }: FakeWrite, id: string): string | null {
    const stored = this.findRow(id);
    const isReadOnly = stored && getEditorId(stored, this.findCoachId(playerId)) !== playerId;
    if (!this.options.isDeletable || isReadOnly) return SYNC_MESSAGES.notDeletable;
    this.removeRow(playerId, id);
    return null;
  }

  getPlayerRows(playerId: string): Row[] {
    return [...this.rowsById.values()].filter((row) => row.playerId === playerId);
  }

  saveRow(row: Row): void {
    this.rowsById.set(row.id, row);
    this.sync.recordChange({ playerId: row.playerId }, this.name, row.id);
  }

  removeRow(playerId: string, id: string): void {
    this.rowsById.delete(id);
    this.sync.recordDeletion({ playerId }, this.name, id);
  }

  deleteUserRows(userId: string): void {
    for (const row of this.rowsById.values()) {
      if (row.playerId === userId) this.rowsById.delete(row.id);
      else if (row.coachId === userId) this.rowsById.set(row.id, { ...row, coachId: null });
    }
  }

  private findCoachId(playerId: string): string | undefined {
    return this.access.findActiveLink(playerId)?.coachId;
  }
}
