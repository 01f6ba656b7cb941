import { sql, type Column, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from './database';

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/**
 * Returns a function that runs a prepared statement, in or outside a transaction. For a query that
 * runs for each shot or join, building and planning cost more than executing. `name` must be unique.
 */
export function defineQuery<Result>(
  name: string,
  buildQuery: (database: QueryExecutor) => { prepare(name: string): PreparedQuery<Result> },
): (database: QueryExecutor, values: PlaceholderValues) => Promise<Result> {
  // A prepared query is bound to a drizzle session: that of the pool, or that of one connection.
  const queriesBySession = new WeakMap<object, PreparedQuery<Result>>();
  return (database, values) => {
    const { session } = database._;
    const query = queriesBySession.get(session) ?? buildQuery(database).prepare(name);
    queriesBySession.set(session, query);
    return query.execute(values);
  };
}

/** Converts its value as `column` does. A bare `sql.placeholder` does so only in an insert's `values`. */
export function createPlaceholder(name: string, column: Column): SQL {
  return sql`${sql.param(sql.placeholder(name), column)}`;
}
