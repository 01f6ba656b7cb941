import { BATTERY_SERVICE_UUID } from '@cricket/core/sensor/uuids';
import { DeviceEventEmitter, Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';
import { mockAppState } from '../../test/mockAppState';
import { createNativeError, DEVICE_ID, flushPromises, nativeModule } from '../../test/mockBlePlx';
import { createBlePlxBluetooth } from './blePlxBluetooth';

jest.mock('react-native-ble-plx', () => jest.requireActual('../../test/mockBlePlx').mockBlePlx());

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
