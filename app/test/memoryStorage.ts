import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { openAccountDatabase } from '../src/database/openDatabase';

export function createMemoryAdapter(options) {
  return new LokiJSAdapter({
    ...options,
    useWebWorker: false,
    useIncrementalIndexedDB: false,
    extraLokiOptions: { autosave: false },
  });
}

export function createTestDatabase() {
  return openAccountDatabase(createMemoryAdapter, 'test');
}

export function createMemorySecureStore() {
  let storedSecret = null;
  return {
    readSecret: async () => storedSecret,
    writeSecret: async (secret) => {
      storedSecret = secret;
    },
    deleteSecret: async () => {
      storedSecret = null;
    },
  };
}
