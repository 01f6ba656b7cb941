import type { Services } from '../services/Services';
import { createBlePlxBluetooth } from './blePlxBluetooth';
import { createHttpTransport } from './httpTransport';
import { keychainSecureStore } from './keychainSecureStore';
import { createNetInfoNetwork } from './netInfoNetwork';
import { createSqliteAdapter } from './sqliteAdapter';

export function createPhoneServices(serverUrl: string): Services {
  return {
    apiTransport: createHttpTransport(serverUrl),
    bluetooth: createBlePlxBluetooth(),
    createDatabaseAdapter: createSqliteAdapter,
    network: createNetInfoNetwork(),
    secureStore: keychainSecureStore,
  };
}
