import path from 'node:path';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };

/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection rejects its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const database = drizzle(pool, DRIZZLE_OPTIONS);
  // Reused, because each drizzle instance converts every column name to snake case anew.
  const databasesByClient = new WeakMap<PoolClient, NodePgDatabase>();
  // drizzle never releases a connection that is lost during BEGIN, which would exhaust the pool.
  database.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    databasesByClient.set(client, clientDatabase);
    return clientDatabase.transaction(runQueries, config).finally(() => client.release());
  };
  return database;
}

/** Safe to call from several processes at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
