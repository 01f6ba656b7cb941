import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/cricket_bat_sensor';
const ENV_FILE_PATH = path.join(__dirname, '../../.env');
const CONNECTION_TIMEOUT_MS = 5000;

/** Reads DATABASE_URL from the environment, then from `.env`. */
export function getDevDatabaseUrl(): string {
  const envFile: NodeJS.Dict<string> = existsSync(ENV_FILE_PATH)
    ? { ...parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) }
    : {};
  return process.env.DATABASE_URL ?? envFile.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server at `databaseUrl`, and returns its row count. */
async function runAdminStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<number | null> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${error.message || error.code}.\n` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env. `npm run dev:fake` needs no database.',
    );
  });
  try {
    return (await client.query(statement, values)).rowCount;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rowCount = await runAdminStatement(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0)
    await runAdminStatement(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

/** Creates an empty database for one test file or benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `cricket_temporary_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    async dropDatabase() {
      await runAdminStatement(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
