import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { appSchema, Database, tableSchema } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import tablesV1 from '../../test/accountTablesV1.json';
import { openAccountDatabase } from './openDatabase';
import { ACCOUNT_MIGRATIONS, ACCOUNT_SCHEMA, ACCOUNT_TABLES } from './schema';
import { insertUserIfMissing, usersTable } from './users';

function listColumns(tableName, columns) {
  return columns.map((column) => ({ tableName, ...column }));
}

function listAddedColumns(step) {
  if (step.type === 'create_table') return listColumns(step.schema.name, step.schema.columnArray);
  return step.type === 'add_columns' ? listColumns(step.table, step.columns) : [];
}

test('the migrations turn the tables of version 1 into the present ones', () => {
  const migratedColumns = [
    ...tablesV1.flatMap(({ name, columns }) => listColumns(name, columns)),
    ...ACCOUNT_MIGRATIONS.sortedMigrations.flatMap(({ steps }) => steps.flatMap(listAddedColumns)),
  ];

  expect(new Set(migratedColumns)).toEqual(
    new Set(ACCOUNT_TABLES.flatMap(({ schema }) => listColumns(schema.name, schema.columnArray))),
  );
});

test('a database of version 1 opens with its rows', async () => {
  const adapterV1 = new LokiJSAdapter({
    schema: appSchema({ version: 1, tables: tablesV1.map(tableSchema) }),
    useWebWorker: false,
    useIncrementalIndexedDB: false,
  });
  const databaseV1 = new Database({ adapter: adapterV1, modelClasses: [usersTable.modelClass] });
  await insertUserIfMissing(databaseV1, DEMO_PLAYER);

  const adapter = await adapterV1.testClone({
    schema: ACCOUNT_SCHEMA,
    migrations: ACCOUNT_MIGRATIONS,
    extraLokiOptions: { autosave: false },
  });

  const database = openAccountDatabase(() => adapter, DEMO_PLAYER.id);
  expect(await usersTable.getRows(database)).toEqual([DEMO_PLAYER]);
});

test('deleting 1,000 shots on SQLite rebuilds no index', () => {
  const operations = Array(1000).fill(['destroyPermanently', 'shots', 'id']);

  const statements = encodeBatch(operations, ACCOUNT_SCHEMA).map(([, , sql]) => sql);

  expect(statements).toEqual(['delete from "shots" where "id" == ?']);
});
