import { CHARACTERISTICS, type CharacteristicName } from '@cricket/core/sensor/uuids';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  ConnectionPriority,
  type BleManager,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';
import type { BluetoothConnection } from '../services/Bluetooth';

const CONNECTION_TIMEOUT_MS = 8000;
/** Android may grant less and iOS ignores the request, so nothing depends on the result. */
const REQUESTED_MTU = 512;

export async function openBlePlxConnection(
  manager: BleManager,
  deviceId: string,
  onDisconnect: () => void,
): Promise<BluetoothConnection> {
  try {
    const device = await manager.connectToDevice(deviceId, {
      timeout: CONNECTION_TIMEOUT_MS,
      requestMTU: REQUESTED_MTU,
    });
    await device.discoverAllServicesAndCharacteristics();
    // A short connection interval shortens transfers and reduces the error of the clock offset.
    if (Platform.OS === 'android') await device.requestConnectionPriority(ConnectionPriority.High);
    return new BlePlxConnection(manager, device, onDisconnect);
  } catch (error) {
    // A sensor that stays connected after a failed setup does not advertise.
    await cancelConnection(manager, deviceId);
    throw error;
  }
}

async function cancelConnection(manager: BleManager, deviceId: string): Promise<void> {
  // Rejects when the link is already down, which is the requested outcome.
  await manager.cancelDeviceConnection(deviceId).catch(() => undefined);
}

class BlePlxConnection implements BluetoothConnection {
  private readonly subscriptions: Subscription[];
  private isOpen = true;

  constructor(
    private readonly manager: BleManager,
    private readonly device: Device,
    private readonly onDisconnect: () => void,
  ) {
    this.subscriptions = [device.onDisconnected(() => this.reportDisconnection())];
  }

  async hasCharacteristic(name: CharacteristicName): Promise<boolean> {
    const { serviceUuid, characteristicUuid } = CHARACTERISTICS[name];
    const characteristics = await this.getDevice().characteristicsForService(serviceUuid);
    return characteristics.some(({ uuid }) => uuid === characteristicUuid);
  }

  async readCharacteristic(name: CharacteristicName): Promise<Uint8Array> {
    const { serviceUuid, characteristicUuid } = CHARACTERISTICS[name];
    const { value } = await this.getDevice().readCharacteristicForService(
      serviceUuid,
      characteristicUuid,
    );
    return toByteArray(value ?? '');
  }

  async writeCharacteristic(name: CharacteristicName, bytes: Uint8Array): Promise<void> {
    const { serviceUuid, characteristicUuid } = CHARACTERISTICS[name];
    await this.getDevice().writeCharacteristicWithResponseForService(
      serviceUuid,
      characteristicUuid,
      fromByteArray(bytes),
    );
  }

  monitorCharacteristic(name: CharacteristicName, onValue: (bytes: Uint8Array) => void): void {
    const { serviceUuid, characteristicUuid } = CHARACTERISTICS[name];
    const subscription = this.getDevice().monitorCharacteristicForService(
      serviceUuid,
      characteristicUuid,
      (error, characteristic) => {
        // A removed monitor still receives queued values, and then `OperationCancelled`.
        if (!this.isOpen) return;
        if (characteristic) onValue(toByteArray(characteristic.value ?? ''));
        // An error ends the monitor. Without shots the link is useless, so this forces a reconnect.
        if (error && name === 'shot') void this.abortConnection();
      },
    );
    this.subscriptions.push(subscription);
  }

  async closeConnection(): Promise<void> {
    if (!this.isOpen) return;
    this.markClosed();
    await cancelConnection(this.manager, this.device.id);
  }

  /** Cancelling a link that is already down emits no disconnection event. */
  private async abortConnection(): Promise<void> {
    await cancelConnection(this.manager, this.device.id);
    this.reportDisconnection();
  }

  private reportDisconnection(): void {
    if (!this.isOpen) return;
    this.markClosed();
    this.onDisconnect();
  }

  /** `Device` holds only an id, so after closing, its calls would reach the next connection. */
  private getDevice(): Device {
    if (!this.isOpen) throw new Error(`connection to device ${this.device.id} is closed`);
    return this.device;
  }

  private markClosed(): void {
    this.isOpen = false;
    for (const subscription of this.subscriptions) subscription.remove();
  }
}
