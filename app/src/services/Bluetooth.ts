import type { CharacteristicName } from '@cricket/core/sensor/uuids';

/** `unknown` is transient, and does not mean off. */
export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';
/** The location failures occur on Android 11 and older. */
export type ScanFailure = 'locationUnauthorized' | 'locationOff' | 'scanFailed';
export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface Advertisement {
  /** Identifies the sensor on this phone only. */
  deviceId: string;
  name: string;
  rssiDbm: number;
  /** Null when the sensor does not advertise it. */
  batteryPercent: number | null;
}

/** After the connection ends, every method but `closeConnection` fails. */
export interface BluetoothConnection {
  hasCharacteristic(name: CharacteristicName): Promise<boolean>;
  readCharacteristic(name: CharacteristicName): Promise<Uint8Array>;
  /** Resolves when the sensor acknowledges the write. */
  writeCharacteristic(name: CharacteristicName, bytes: Uint8Array): Promise<void>;
  /** Delivers notifications until the connection ends. */
  monitorCharacteristic(name: CharacteristicName, onValue: (bytes: Uint8Array) => void): void;
  /** Does not call the connection's `onDisconnect`. */
  closeConnection(): Promise<void>;
}

export interface Bluetooth {
  /** Resolves when the user has answered. A refusal shows in the state, or as a scan failure. */
  requestPermission(): Promise<void>;
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribeToState(onState: (state: BluetoothState) => void): () => void;
  /** Returns the function that stops the scan. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): () => void;
  /** Rejects after a timeout. Attempts for one device must not overlap. */
  openConnection(deviceId: string, onDisconnect: () => void): Promise<BluetoothConnection>;
  openSettings(page: SettingsPage): Promise<void>;
}
