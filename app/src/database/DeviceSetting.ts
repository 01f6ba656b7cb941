import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStorage } from './openDatabase';

/** One stored preference. Components read it with zustand's `useStore(setting.store)`. */
export interface DeviceSetting<Value> {
  store: StoreApi<Value>;
  saveValue(value: Value): Promise<void>;
}

export async function loadDeviceSetting<Value>(
  storage: DeviceStorage,
  key: string,
  defaultValue: Value,
): Promise<DeviceSetting<Value>> {
  const storedValue = await storage.get<Value>(key);
  const store = createStore<Value>(() => storedValue ?? defaultValue);
  return {
    store,
    async saveValue(value) {
      await storage.set(key, value);
      store.setState(value, true);
    },
  };
}
