import { CHARACTERISTICS, SWING_SERVICE_UUID } from '@cricket/core/sensor/uuids';
import { DeviceEventEmitter } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';
import { createNativeError, DEVICE_ID, flushPromises, nativeModule } from '../../test/mockBlePlx';
import { createBlePlxBluetooth } from './blePlxBluetooth';

jest.mock('react-native-ble-plx', () => jest.requireActual('../../test/mockBlePlx').mockBlePlx());

const onDisconnect = jest.fn();
const openConnection = () => createBlePlxBluetooth().openConnection(DEVICE_ID, onDisconnect);
const emitDisconnection = () =>
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);

/** Both platforms end a monitor by rejecting the promise of its native call. */
let failMonitor;
beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.monitorCharacteristicForDevice.mockReturnValue(
    new Promise((_, reject) => {
      failMonitor = (errorCode) => reject(new Error(createNativeError(errorCode)));
    }),
  );
});
afterEach(() => new BleManager().destroy());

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
])('with only the %s characteristic, hasCharacteristic(control) is %s', async (name, expected) => {
  nativeModule.characteristicsForDevice.mockResolvedValue([
    { uuid: CHARACTERISTICS[name].characteristicUuid },
  ]);

  expect(await (await openConnection()).hasCharacteristic('control')).toBe(expected);
});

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
