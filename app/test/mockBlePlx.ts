import { NativeModules } from 'react-native';

export const DEVICE_ID = 'AA:BB';
const device = { id: DEVICE_ID };

export const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  RestoreStateEvent: 'RestoreStateEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  destroyClient: jest.fn(),
  cancelTransaction: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  isDeviceConnected: jest.fn(async () => false),
  connectToDevice: jest.fn(async () => device),
  cancelDeviceConnection: jest.fn(async () => device),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => device),
  requestConnectionPriorityForDevice: jest.fn(async () => device),
  servicesForDevice: jest.fn(async () => []),
  characteristicsForDevice: jest.fn(),
  readCharacteristicForDevice: jest.fn(),
  writeCharacteristicForDevice: jest.fn(async () => ({})),
  monitorCharacteristicForDevice: jest.fn(),
};

/** A factory for `jest.mock`. Returns the library's JavaScript unchanged, on top of `nativeModule`. */
export function mockBlePlx() {
  NativeModules.BlePlx = nativeModule;
  return jest.requireActual('react-native-ble-plx');
}

export const createNativeError = (errorCode) => JSON.stringify({ errorCode });
export const flushPromises = () => new Promise(setImmediate);
