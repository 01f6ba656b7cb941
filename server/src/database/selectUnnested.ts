import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Returns the SELECT of a bulk insert, with one array parameter for each column. With `values`,
 * drizzle builds a parameter for each cell, which is slow for a full batch.
 */
export function selectUnnested<Table extends PgTable>(
  table: Table,
  rows: Table['$inferSelect'][],
): SQL {
  const arrays = Object.entries(getTableColumns(table)).map(([name, column]) => {
    const values = rows.map((row) =>
      row[name] === null ? null : column.mapToDriverValue(row[name]),
    );
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  return sql`SELECT * FROM unnest(${sql.join(arrays, sql`, `)})`;
}
