import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** Returns the `set` of an upsert that takes `columnNames` from the proposed row. */
export function selectExcluded<Name extends string>(columnNames: Name[]): Record<Name, SQL> {
  const entries = columnNames.map((name) => [
    name,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}
