// The browser's dev entry point. `?phone=NAME` opens another phone with storage of its own.
import { createRoot } from 'react-dom/client';
import { createHttpTransport } from '../../src/adapters/httpTransport';
import { createTusTransport } from '../../src/adapters/tusTransport';
import { createWebSocketLiveChannel } from '../../src/adapters/webSocketLiveChannel';
import { App } from '../../src/App';
import type { Services } from '../../src/services/Services';
import { createFakeBackend } from '../backend/createFakeBackend';
import { createFetchRangeSender, type ReadFile } from '../createFetchRangeSender';
import { createFakeKeepAwake } from '../fakeKeepAwake';
import { createFakeNetwork, createNetworkControls, routeThroughNetwork } from '../fakeNetwork';
import { routeSocketsThroughNetwork } from '../routeSocketsThroughNetwork';
import { FakeBluetooth } from '../sensor/FakeBluetooth';
import { createSensorControls } from '../sensor/sensorControls';
import type { ControlGroup } from '../SimulatorPanel';
import { createCameraControls } from '../video/cameraControls';
import { browserShareSheet } from './browserShareSheet';
import { createBrowserSpeech } from './browserSpeech';
import { createBrowserStorage } from './browserStorage';
import { emulateFontScale } from './emulateFontScale';
import { createBrowserVideoServices } from './video/createBrowserVideoServices';

declare global {
  interface Window {
    /** Lets the simulator panel and browser tests operate the stand-ins. */
    simulator: {
      services: Services;
      controlGroups: ControlGroup[];
      setFontScale(fontScale: number): void;
    };
  }
}

const isBackendFake = import.meta.env.MODE === 'fake';
const phoneName = new URLSearchParams(location.search).get('phone') ?? 'phone';
const bluetooth = new FakeBluetooth();
const network = createFakeNetwork();
const serverUrl = `${location.origin}/api`;
const fakes = isBackendFake ? createFakeBackend() : null;
const { backend, liveChannel } = fakes ?? {
  backend: createHttpTransport(serverUrl),
  liveChannel: createWebSocketLiveChannel(serverUrl),
};
const video = createBrowserVideoServices(phoneName, bluetooth.swings);
const readFile: ReadFile = (localPath) => video.files.readFile(localPath);

const services: Services = {
  // A reload resets the fake backend, so its phone starts as a fresh install too.
  ...createBrowserStorage(isBackendFake ? `fake-${phoneName}` : phoneName, {
    isPersistent: !isBackendFake,
  }),
  apiTransport: routeThroughNetwork(backend, network),
  liveChannel: routeSocketsThroughNetwork(liveChannel, network),
  mediaTransport:
    fakes?.media.createTransport(readFile) ??
    createTusTransport(serverUrl, createFetchRangeSender(readFile)),
  network,
  bluetooth,
  video,
  keepAwake: createFakeKeepAwake(),
  setColorScheme: () => undefined,
  shareSheet: browserShareSheet,
  speech: createBrowserSpeech(),
};

const setFontScale = emulateFontScale();
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
window.simulator = {
  services,
  setFontScale,
  controlGroups: [
    ...createSensorControls(bluetooth),
    createCameraControls(video),
    createNetworkControls(network),
  ],
};
window.parent.dispatchEvent(new Event('simulatorReady'));
