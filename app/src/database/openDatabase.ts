import { appSchema, Database } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { DatabaseAdapterFactory } from '../services/DatabaseAdapterFactory';
import { ACCOUNT_MIGRATIONS, ACCOUNT_SCHEMA, ACCOUNT_TABLES } from './schema';

/** Each account has a database of its own, so the next account on the phone sees none of its rows. */
export function openAccountDatabase(
  createAdapter: DatabaseAdapterFactory,
  userId: string,
): Database {
  return new Database({
    adapter: createAdapter({
      dbName: `account-${userId}`,
      schema: ACCOUNT_SCHEMA,
      migrations: ACCOUNT_MIGRATIONS,
    }),
    modelClasses: ACCOUNT_TABLES.map(({ modelClass }) => modelClass),
  });
}

export type DeviceStorage = Database['localStorage'];

/** Opens the key-value storage for what belongs to the phone and not to an account. */
export function openDeviceStorage(createAdapter: DatabaseAdapterFactory): DeviceStorage {
  const adapter = createAdapter({
    dbName: 'device',
    schema: appSchema({ version: 1, tables: [] }),
    migrations: schemaMigrations({ migrations: [] }),
  });
  return new Database({ adapter, modelClasses: [] }).localStorage;
}
