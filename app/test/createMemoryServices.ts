import { createFakes } from '../dev/backend/createFakeBackend';
import { createFakeKeepAwake } from '../dev/fakeKeepAwake';
import { createFakeNetwork } from '../dev/fakeNetwork';
import { FakeBluetooth } from '../dev/sensor/FakeBluetooth';
import { createMemoryAdapter, createMemorySecureStore } from './memoryStorage';
import { createMemoryVideoServices } from './video/memoryVideoServices';

/** Returns the `Services` of a fresh install, with an empty backend. */
export function createMemoryServices() {
  const { backend, liveChannel } = createFakes({});
  return {
    apiTransport: backend,
    bluetooth: new FakeBluetooth(),
    createDatabaseAdapter: createMemoryAdapter,
    keepAwake: createFakeKeepAwake(),
    liveChannel,
    network: createFakeNetwork(),
    secureStore: createMemorySecureStore(),
    setColorScheme: jest.fn(),
    shareSheet: { shareText: jest.fn(), shareFile: jest.fn() },
    speech: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    video: createMemoryVideoServices(),
  };
}
