import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Returns the SELECT of a bulk insert, with one array placeholder for each column, so that one
 * prepared statement inserts any number of rows. `toColumnArrays` gives the placeholders' values.
 */
export function selectUnnested(table: PgTable): SQL {
  const arrays = Object.entries(getTableColumns(table)).map(
    ([name, column]) => sql`${sql.placeholder(name)}::${sql.raw(column.getSQLType())}[]`,
  );
  return sql`SELECT * FROM unnest(${sql.join(arrays, sql`, `)})`;
}

export function toColumnArrays<Table extends PgTable>(
  table: Table,
  rows: Table['$inferSelect'][],
): Record<string, unknown[]> {
  const entries = Object.entries(getTableColumns(table)).map(([name, column]) => [
    name,
    rows.map((row) => (row[name] === null ? null : column.mapToDriverValue(row[name]))),
  ]);
  return Object.fromEntries(entries);
}
