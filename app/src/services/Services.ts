import { createRequiredContext } from '../ui/createRequiredContext';
import type { ApiTransport } from './ApiTransport';
import type { Bluetooth } from './Bluetooth';
import type { DatabaseAdapterFactory } from './DatabaseAdapterFactory';
import type { Network } from './Network';
import type { SecureStore } from './SecureStore';

/** Everything outside the app's own code. An entry point hands in real adapters or stand-ins. */
export interface Services {
  apiTransport: ApiTransport;
  bluetooth: Bluetooth;
  createDatabaseAdapter: DatabaseAdapterFactory;
  network: Network;
  secureStore: SecureStore;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
