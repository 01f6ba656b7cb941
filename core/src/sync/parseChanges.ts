import type { z } from 'zod';
import { SYNC_MESSAGES, type Rejection, type RowChange } from '../contracts/sync';

export interface TableContract<Row extends { id: string } = { id: string }> {
  name: string;
  rowSchema: z.ZodType<Row>;
}

interface ParsedChanges<Row> {
  rows: Row[];
  deletedIds: string[];
  rejections: Rejection[];
}

export function rejectRows(rows: { id: string }[], message: string): Rejection[] {
  return rows.map(({ id }) => ({ id, message }));
}

export function rejectUnknownTables(tables: TableContract[], changes: RowChange[]): Rejection[] {
  return rejectRows(
    changes.filter(({ tableName }) => !tables.some(({ name }) => name === tableName)),
    SYNC_MESSAGES.unknownTable,
  );
}

/** Selects the changes of `table` and validates each row alone, so an invalid row blocks no other. */
export function parseChanges<Row extends { id: string }>(
  table: TableContract<Row>,
  changes: RowChange[],
): ParsedChanges<Row> {
  const parsed: ParsedChanges<Row> = { rows: [], deletedIds: [], rejections: [] };
  for (const { id, row } of changes.filter(({ tableName }) => tableName === table.name)) {
    if (row === null) {
      parsed.deletedIds.push(id);
      continue;
    }
    const { data, error } = table.rowSchema.safeParse(row);
    if (data?.id === id) {
      parsed.rows.push(data);
    } else {
      const fieldPath = [table.name, ...(error?.issues[0].path ?? ['id'])].join('.');
      parsed.rejections.push({ id, message: `A value isn’t valid (${fieldPath}).` });
    }
  }
  return parsed;
}
