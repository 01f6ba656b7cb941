import { decodeBatteryLevel } from '@cricket/core/sensor/batteryLevel';
import { BATTERY_SERVICE_UUID, SWING_SERVICE_UUID } from '@cricket/core/sensor/uuids';
import { toByteArray } from 'base64-js';
import { AppState } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  type BleError,
  type BleManagerOptions,
  type Device,
  type State,
} from 'react-native-ble-plx';
import {
  combineLatest,
  distinctUntilChanged,
  merge,
  Observable,
  startWith,
  Subject,
  switchMap,
} from 'rxjs';
import type { Advertisement, Bluetooth, BluetoothState, ScanFailure } from '../services/Bluetooth';
import { openBlePlxConnection } from './blePlxConnection';
import {
  hasConnectionPermissions,
  isLocationRequired,
  openSettings,
  requestRuntimePermissions,
} from './blePlxPermissions';

const UNKNOWN_RSSI_DBM = -100;

const MANAGER_OPTIONS: BleManagerOptions = {
  // Lets iOS relaunch a terminated app in the background for a notification. The app connects by
  // device id at every launch, so it has no use for the restored state itself.
  restoreStateIdentifier: 'cricket-bat-sensor',
  restoreStateFunction: () => undefined,
};

const STATES: Record<State, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

const foregroundEvents = new Observable<void>((subscriber) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') subscriber.next();
  });
  return () => subscription.remove();
});

export function createBlePlxBluetooth(): Bluetooth {
  let manager: BleManager | undefined;
  // Created on first use, because iOS asks for permission as soon as the manager exists.
  const getManager = (): BleManager => (manager ??= new BleManager(MANAGER_OPTIONS));
  const permissionAnswers = new Subject<void>();

  return {
    openSettings,

    async requestPermission() {
      await requestRuntimePermissions();
      permissionAnswers.next();
    },

    subscribeToState(onState) {
      const permissionChanges = merge(permissionAnswers, foregroundEvents);
      const subscription = observeState(getManager(), permissionChanges).subscribe(onState);
      return () => subscription.unsubscribe();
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

    openConnection: (deviceId, onDisconnect) =>
      openBlePlxConnection(getManager(), deviceId, onDisconnect),
  };
}

/** Android's adapter state is never `Unauthorized`, so the permissions are checked with it. */
function observeState(
  manager: BleManager,
  permissionChanges: Observable<void>,
): Observable<BluetoothState> {
  const adapterStates = new Observable<State>((subscriber) => {
    const subscription = manager.onStateChange((state) => subscriber.next(state), true);
    return () => subscription.remove();
  });
  return combineLatest([adapterStates, permissionChanges.pipe(startWith(undefined))]).pipe(
    switchMap(async ([state]) =>
      (await hasConnectionPermissions()) ? STATES[state] : 'unauthorized',
    ),
    distinctUntilChanged(),
  );
}

function toScanFailure({ errorCode }: BleError): ScanFailure {
  if (errorCode === BleErrorCode.LocationServicesDisabled) return 'locationOff';
  const isUnauthorized = errorCode === BleErrorCode.BluetoothUnauthorized;
  return isUnauthorized && isLocationRequired() ? 'locationUnauthorized' : 'scanFailed';
}

function toAdvertisement({ id, localName, name, rssi, serviceData }: Device): Advertisement {
  return {
    deviceId: id,
    name: localName || name || 'Bat Sensor',
    // iOS reports 127 when it has no reading.
    rssiDbm: rssi !== null && rssi < 0 ? rssi : UNKNOWN_RSSI_DBM,
    batteryPercent: decodeBatteryLevel(toByteArray(serviceData?.[BATTERY_SERVICE_UUID] ?? '')),
  };
}
