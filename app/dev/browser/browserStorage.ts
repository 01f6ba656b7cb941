import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { Services } from '../../src/services/Services';

const AUTOSAVE_INTERVAL_MS = 100;

/** Storage that survives a reload. Each `phoneName` has its own. */
export function createBrowserStorage(
  phoneName: string,
): Pick<Services, 'createDatabaseAdapter' | 'secureStore'> {
  const secretKey = `${phoneName}-secret`;
  return {
    createDatabaseAdapter: (options) =>
      new LokiJSAdapter({
        ...options,
        dbName: `${phoneName}-${options.dbName}`,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
      }),
    secureStore: {
      readSecret: async () => localStorage.getItem(secretKey),
      writeSecret: async (secret) => localStorage.setItem(secretKey, secret),
      deleteSecret: async () => localStorage.removeItem(secretKey),
    },
  };
}
