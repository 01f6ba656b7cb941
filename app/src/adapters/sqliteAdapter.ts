import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DatabaseAdapterOptions } from '../services/DatabaseAdapterFactory';

export function createSqliteAdapter(options: DatabaseAdapterOptions): DatabaseAdapter {
  // Without JSI the module is autolinked and runs its queries off the JavaScript thread.
  return new SQLiteAdapter({ ...options, jsi: false });
}
