import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { Services } from '../../src/services/Services';

const AUTOSAVE_INTERVAL_MS = 100;

/** Each `phoneName` has storage of its own. With `isPersistent` it survives a reload. */
export function createBrowserStorage(
  phoneName: string,
  { isPersistent }: { isPersistent: boolean },
): Pick<Services, 'createDatabaseAdapter' | 'secureStore'> {
  const secretKey = `${phoneName}-secret`;
  return {
    createDatabaseAdapter: (options) =>
      new LokiJSAdapter({
        ...options,
        dbName: `${phoneName}-${options.dbName}`,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosave: isPersistent, autosaveInterval: AUTOSAVE_INTERVAL_MS },
      }),
    secureStore: {
      readSecret: async () => localStorage.getItem(secretKey),
      writeSecret: async (secret) => localStorage.setItem(secretKey, secret),
      deleteSecret: async () => localStorage.removeItem(secretKey),
    },
  };
}
