import type { Database } from '@nozbe/watermelondb';
import { loadDeviceSetting, type DeviceSetting } from '../database/DeviceSetting';
import {
  openAccountDatabase,
  openDeviceStorage,
  type DeviceStorage,
} from '../database/openDatabase';
import { AuthManager } from '../features/auth/AuthManager';
import {
  DEFAULT_SPEECH_PREFERENCES,
  type SpeechPreferences,
} from '../features/handsFree/speechPreferences';
import type { Services } from '../services/Services';
import { createRequiredContext } from '../ui/createRequiredContext';

export type ThemePreference = 'system' | 'dark' | 'light';

/** The state that lasts from launch to exit, whoever is signed in. */
export interface Device {
  storage: DeviceStorage;
  auth: AuthManager;
  themeSetting: DeviceSetting<ThemePreference>;
  speechSetting: DeviceSetting<SpeechPreferences>;
  /** Returns the same instance each time, because WatermelonDB cannot close a database. */
  getAccountDatabase(userId: string): Database;
}

export const [DeviceContext, useDevice] = createRequiredContext<Device>('DeviceContext');

export async function openDevice(services: Services): Promise<Device> {
  const storage = openDeviceStorage(services.createDatabaseAdapter);
  const auth = new AuthManager(services);
  await auth.restoreCredentials(storage);
  const databasesByUserId = new Map<string, Database>();
  return {
    storage,
    auth,
    themeSetting: await loadDeviceSetting<ThemePreference>(storage, 'theme', 'dark'),
    speechSetting: await loadDeviceSetting(storage, 'speech', DEFAULT_SPEECH_PREFERENCES),
    getAccountDatabase(userId) {
      const database =
        databasesByUserId.get(userId) ??
        openAccountDatabase(services.createDatabaseAdapter, userId);
      databasesByUserId.set(userId, database);
      return database;
    },
  };
}
