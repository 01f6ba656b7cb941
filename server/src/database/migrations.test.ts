import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createTemporaryDatabase } from '../../dev/devDatabase';
import { getRetainedVersion } from '../sync/rollback';
import { connectDatabase } from './database';

const [firstMigration, ...laterMigrations] = readMigrationFiles({
  migrationsFolder: path.join(__dirname, '../../migrations'),
});

const ROWS_OF_FIRST_SCHEMA = [
  `INSERT INTO users VALUES ('${DEMO_PLAYER.id}', 'a@example.com', '', 'Arjun', 'player', 'right', 'kmh', now())`,
  `INSERT INTO change_log VALUES ('${DEMO_PLAYER.id}', 'sessions', '${randomUUID()}', 1000, 0, true)`,
  `INSERT INTO player_versions VALUES ('${DEMO_PLAYER.id}', 2000)`,
];

let temporaryDatabase;
let database;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = connectDatabase(temporaryDatabase.databaseUrl);
  const statements = [
    ...firstMigration.sql,
    ...ROWS_OF_FIRST_SCHEMA,
    ...laterMigrations.flatMap(({ sql }) => sql),
  ];
  await database.$client.query(statements.join(';'));
});

afterAll(async () => {
  await database.$client.end();
  await temporaryDatabase.dropDatabase();
});

test.each([1000, 2000])('version %i of the first schema is not taken for lost', async (version) => {
  expect(await getRetainedVersion(database, DEMO_PLAYER.id, version)).toBe(version);
});
