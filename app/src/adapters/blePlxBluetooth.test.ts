import {
  BATTERY_SERVICE_UUID,
  CHARACTERISTICS,
  SWING_SERVICE_UUID,
} from '@cricket/core/sensor/uuids';
import { DeviceEventEmitter, Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';
import { mockAppState } from '../../test/mockAppState';
import { createBlePlxBluetooth } from './blePlxBluetooth';

// The library's JavaScript runs unchanged, on a mock of its native module.
jest.mock('react-native-ble-plx', () => {
  const device = { id: 'AA:BB' };
  jest.requireActual('react-native').NativeModules.BlePlx = {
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
  return jest.requireActual('react-native-ble-plx');
});

const nativeModule = jest.requireActual('react-native').NativeModules.BlePlx;
const DEVICE_ID = 'AA:BB';

const flushPromises = () => new Promise(setImmediate);
const createNativeError = (errorCode) => JSON.stringify({ errorCode });

function mockAndroid({ apiLevel = 34, isGranted = true } = {}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  PermissionsAndroid.check = jest.fn(async () => isGranted);
  PermissionsAndroid.requestMultiple = jest.fn();
}

let setAppState;
beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  setAppState = mockAppState();
});
afterEach(() => new BleManager().destroy());

describe('state', () => {
  async function collectStates() {
    const states = [];
    createBlePlxBluetooth().subscribeToState((state) => states.push(state));
    await flushPromises();
    return states;
  }

  test('creates no native client before first use', () => {
    createBlePlxBluetooth();

    expect(nativeModule.createClient).not.toHaveBeenCalled();
  });

  test('creates the client with a restore identifier, for background delivery on iOS', async () => {
    await collectStates();

    expect(nativeModule.createClient).toHaveBeenCalledWith('cricket-bat-sensor');
  });

  test('does not report Resetting as off', async () => {
    const states = await collectStates();

    DeviceEventEmitter.emit('StateChangeEvent', 'Resetting');
    await flushPromises();

    expect(states).toEqual(['on', 'unknown']);
  });

  test('notices on return to the foreground that an Android permission was granted', async () => {
    mockAndroid({ isGranted: false });
    const states = await collectStates();

    mockAndroid({ isGranted: true });
    setAppState('active');
    await flushPromises();

    expect(states).toEqual(['unauthorized', 'on']);
  });

  test('is on without the location permission on Android 11, because connecting needs none', async () => {
    mockAndroid({ apiLevel: 30, isGranted: false });

    expect(await collectStates()).toEqual(['on']);
  });

  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('on Android API level %i, requests %j', async (apiLevel, expectedPermissions) => {
    mockAndroid({ apiLevel, isGranted: false });

    await createBlePlxBluetooth().requestPermission();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test('opens Android’s Bluetooth settings', async () => {
    mockAndroid();

    await createBlePlxBluetooth().openSettings('bluetooth');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  });
});

describe('scan', () => {
  function startScan() {
    const results = [];
    const addResult = (result) => results.push(result);
    return { results, stopScan: createBlePlxBluetooth().startScan(addResult, addResult) };
  }

  test.each([
    [
      'a complete advertisement',
      { localName: 'Bat Sensor 4F2A', rssi: -50, serviceData: { [BATTERY_SERVICE_UUID]: 'Ug==' } },
      { name: 'Bat Sensor 4F2A', rssiDbm: -50, batteryPercent: 82 },
    ],
    [
      'an advertisement without optional fields',
      { localName: null, name: null, rssi: 127, serviceData: null },
      { name: 'Bat Sensor', rssiDbm: -100, batteryPercent: null },
    ],
  ])('decodes %s', (_, nativeDevice, expected) => {
    const { results } = startScan();

    DeviceEventEmitter.emit('ScanEvent', [null, { id: DEVICE_ID, ...nativeDevice }]);

    expect(results).toEqual([{ deviceId: DEVICE_ID, ...expected }]);
  });

  test.each([
    [BleErrorCode.BluetoothUnauthorized, 'locationUnauthorized'],
    [BleErrorCode.LocationServicesDisabled, 'locationOff'],
    [BleErrorCode.ScanStartFailed, 'scanFailed'],
  ])('on Android 11, reports error %i as %s', (errorCode, expectedFailure) => {
    mockAndroid({ apiLevel: 30 });
    const { results } = startScan();

    DeviceEventEmitter.emit('ScanEvent', [createNativeError(errorCode), null]);

    expect(results).toEqual([expectedFailure]);
  });

  test('reports nothing after it is stopped', () => {
    const { results, stopScan } = startScan();

    stopScan();
    DeviceEventEmitter.emit('ScanEvent', [null, { id: DEVICE_ID }]);

    expect(results).toEqual([]);
  });
});

describe('connection', () => {
  const onDisconnect = jest.fn();
  const openConnection = () => createBlePlxBluetooth().openConnection(DEVICE_ID, onDisconnect);
  const emitDisconnection = () =>
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);

  /** Both platforms end a monitor by rejecting the promise of its native call. */
  let failMonitor;
  beforeEach(() => {
    nativeModule.monitorCharacteristicForDevice.mockReturnValue(
      new Promise((_, reject) => {
        failMonitor = (errorCode) => reject(new Error(createNativeError(errorCode)));
      }),
    );
  });

  function emitNotification(value) {
    const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall[3];
    DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]);
  }

  test('passes a real options object', async () => {
    await openConnection();

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, {
      timeout: 8000,
      requestMTU: 512,
    });
  });

  test('is cancelled when discovery fails', async () => {
    const error = new Error(createNativeError(BleErrorCode.ServicesDiscoveryFailed));
    nativeModule.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(error);

    await expect(openConnection()).rejects.toMatchObject({ errorCode: 300 });

    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  test.each([
    ['control', true],
    ['shot', false],
  ])(
    'with only the %s characteristic, hasCharacteristic(control) is %s',
    async (name, expected) => {
      nativeModule.characteristicsForDevice.mockResolvedValue([
        { uuid: CHARACTERISTICS[name].characteristicUuid },
      ]);

      expect(await (await openConnection()).hasCharacteristic('control')).toBe(expected);
    },
  );

  test('reads a null value as no bytes', async () => {
    nativeModule.readCharacteristicForDevice.mockResolvedValue({ value: null });

    expect(await (await openConnection()).readCharacteristic('battery')).toHaveLength(0);
  });

  test('writes base64, with response', async () => {
    await (await openConnection()).writeCharacteristic('control', Uint8Array.of(1, 2, 3));

    expect(nativeModule.writeCharacteristicForDevice.mock.lastCall.slice(0, 5)).toEqual([
      DEVICE_ID,
      SWING_SERVICE_UUID,
      CHARACTERISTICS.control.characteristicUuid,
      'AQID',
      true,
    ]);
  });

  test('delivers notifications until it is closed', async () => {
    const connection = await openConnection();
    const values = [];
    connection.monitorCharacteristic('shot', (bytes) => values.push([...bytes]));

    emitNotification('AQID');
    await connection.closeConnection();
    emitNotification('BAUG');

    expect(values).toEqual([[1, 2, 3]]);
  });

  test.each([
    ['shot', 1],
    ['battery', 0],
  ])('when the %s monitor fails, is cancelled %i times', async (name, expectedCount) => {
    (await openConnection()).monitorCharacteristic(name, jest.fn());

    failMonitor(BleErrorCode.CharacteristicNotifyChangeFailed);
    await flushPromises();

    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(expectedCount);
  });

  test('reports a disconnection when the shot monitor fails on a link that is already down', async () => {
    (await openConnection()).monitorCharacteristic('shot', jest.fn());
    const nativeError = createNativeError(BleErrorCode.BluetoothPoweredOff);
    nativeModule.cancelDeviceConnection.mockRejectedValueOnce(new Error(nativeError));

    failMonitor(BleErrorCode.BluetoothPoweredOff);
    await flushPromises();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('reports a disconnection once', async () => {
    await openConnection();

    emitDisconnection();
    emitDisconnection();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('does not report its own closing as a disconnection', async () => {
    const connection = await openConnection();
    connection.monitorCharacteristic('shot', jest.fn());

    await connection.closeConnection();
    failMonitor(BleErrorCode.OperationCancelled);
    emitDisconnection();
    await flushPromises();

    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('rejects a read after a disconnection', async () => {
    const connection = await openConnection();

    emitDisconnection();

    await expect(connection.readCharacteristic('control')).rejects.toThrow('is closed');
  });
});
