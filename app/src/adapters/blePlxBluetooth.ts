import {
  BATTERY_SERVICE_UUID,
  CHARACTERISTICS,
  SWING_SERVICE_UUID,
} from '@cricket/core/sensor/uuids';
import { toByteArray } from 'base64-js';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  type BleError,
  type Device,
  type State,
} from 'react-native-ble-plx';
import type {
  Advertisement,
  Bluetooth,
  BluetoothConnection,
  BluetoothState,
  ScanFailure,
  SettingsPage,
} from '../services/Bluetooth';

const CONNECTION_TIMEOUT_MS = 8000;
const REQUESTED_MTU = 512;
const ANDROID_12_API_LEVEL = 31;
const UNKNOWN_RSSI_DBM = -100;

const STATES: Record<State, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createBlePlxBluetooth(): Bluetooth {
  let manager: BleManager | undefined;
  // Created on first use, because iOS asks for permission as soon as the manager exists.
  const getManager = (): BleManager => (manager ??= new BleManager());

  return {
    requestPermission,
    openSettings,

    subscribeToState(onState) {
      const subscription = getManager().onStateChange((state) => onState(STATES[state]), true);
      return () => subscription.remove();
    },

    startScan(onAdvertisement, onFailure) {
      getManager()
        .startDeviceScan(
          [SWING_SERVICE_UUID],
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
          (error, device) => {
            if (error) onFailure(toScanFailure(error));
            if (device) onAdvertisement(toAdvertisement(device));
          },
        )
        .catch((error: BleError) => onFailure(toScanFailure(error)));
      return () => void getManager().stopDeviceScan();
    },

    async openConnection(deviceId, onDisconnect) {
      const device = await getManager().connectToDevice(deviceId, {
        timeout: CONNECTION_TIMEOUT_MS,
        requestMTU: REQUESTED_MTU,
      });
      await device.discoverAllServicesAndCharacteristics();
      return createConnection(device, onDisconnect);
    },
  };
}

function createConnection(device: Device, onDisconnect: () => void): BluetoothConnection {
  const subscriptions = [
    device.onDisconnected(() => {
      removeSubscriptions();
      onDisconnect();
    }),
  ];
  const removeSubscriptions = (): void =>
    subscriptions.splice(0).forEach((subscription) => subscription.remove());

  return {
    async readCharacteristic(name) {
      const { serviceUuid, characteristicUuid } = CHARACTERISTICS[name];
      const { value } = await device.readCharacteristicForService(serviceUuid, characteristicUuid);
      return toByteArray(value ?? '');
    },

    monitorCharacteristic(name, onValue) {
      const { serviceUuid, characteristicUuid } = CHARACTERISTICS[name];
      subscriptions.push(
        device.monitorCharacteristicForService(
          serviceUuid,
          characteristicUuid,
          (_, characteristic) => {
            if (characteristic) onValue(toByteArray(characteristic.value ?? ''));
          },
        ),
      );
    },

    async closeConnection() {
      removeSubscriptions();
      // Rejects when the link is already down, which is the requested outcome.
      await device.cancelConnection().catch(() => undefined);
    },
  };
}

async function requestPermission(): Promise<boolean> {
  // iOS asks by itself, and reports a refusal as the Unauthorized state.
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

function openSettings(page: SettingsPage): Promise<void> {
  // iOS lets an app open only its own settings page.
  if (Platform.OS !== 'android' || page === 'app') return Linking.openSettings();
  return Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
}

function toScanFailure({ errorCode }: BleError): ScanFailure {
  if (errorCode === BleErrorCode.BluetoothUnauthorized) return 'unauthorized';
  return errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'scanFailed';
}

function toAdvertisement(device: Device): Advertisement {
  const batteryData = device.serviceData?.[BATTERY_SERVICE_UUID];
  return {
    deviceId: device.id,
    name: device.localName ?? device.name ?? 'Bat Sensor',
    rssiDbm: device.rssi ?? UNKNOWN_RSSI_DBM,
    batteryPercent: batteryData ? toByteArray(batteryData)[0] : null,
  };
}
