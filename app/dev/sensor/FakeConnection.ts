import type { CharacteristicName } from '@cricket/core/sensor/uuids';
import type { BluetoothConnection } from '../../src/services/Bluetooth';

const PACKETS_PER_CONNECTION_EVENT = 6;

/** The sensor's side of a connection. */
export interface GattServer {
  hasCharacteristic(name: CharacteristicName): boolean;
  readValue(name: CharacteristicName): Uint8Array;
  writeValue(name: CharacteristicName, bytes: Uint8Array): void;
  handleSubscription(name: CharacteristicName): void;
}

/** Carries packets in order, a few at each connection event. An interval of 0 carries them at once. */
export class FakeConnection implements BluetoothConnection {
  isOpen = true;
  private readonly monitors = new Map<CharacteristicName, (bytes: Uint8Array) => void>();
  private readonly pendingPackets: (() => void)[] = [];

  constructor(
    private readonly server: GattServer,
    private readonly connectionIntervalMs: number,
    private readonly onDisconnect: () => void,
  ) {}

  async hasCharacteristic(name: CharacteristicName): Promise<boolean> {
    return this.server.hasCharacteristic(name);
  }

  readCharacteristic(name: CharacteristicName): Promise<Uint8Array> {
    return this.sendRequest(() => this.server.readValue(name));
  }

  writeCharacteristic(name: CharacteristicName, bytes: Uint8Array): Promise<void> {
    return this.sendRequest(() => this.server.writeValue(name, bytes));
  }

  monitorCharacteristic(name: CharacteristicName, onValue: (bytes: Uint8Array) => void): void {
    if (!this.isOpen) throw new Error('connection is closed');
    this.monitors.set(name, onValue);
    this.server.handleSubscription(name);
  }

  async closeConnection(): Promise<void> {
    this.isOpen = false;
    this.monitors.clear();
  }

  dropConnection(): void {
    if (!this.isOpen) return;
    void this.closeConnection();
    this.onDisconnect();
  }

  isMonitored(name: CharacteristicName): boolean {
    return this.monitors.has(name);
  }

  sendNotification(name: CharacteristicName, bytes: Uint8Array): void {
    this.sendPacket(() => this.monitors.get(name)?.(bytes));
  }

  private async sendRequest<Response>(handleRequest: () => Response): Promise<Response> {
    await this.waitForDelivery();
    const response = handleRequest();
    await this.waitForDelivery();
    return response;
  }

  private async waitForDelivery(): Promise<void> {
    await new Promise<void>((resolve) => this.sendPacket(resolve));
    if (!this.isOpen) throw new Error('connection is closed');
  }

  private sendPacket(deliverPacket: () => void): void {
    if (this.connectionIntervalMs === 0) deliverPacket();
    else if (this.pendingPackets.push(deliverPacket) === 1) this.scheduleConnectionEvent();
  }

  private scheduleConnectionEvent(): void {
    const delayMs = this.connectionIntervalMs - (Date.now() % this.connectionIntervalMs);
    setTimeout(() => {
      const packets = this.pendingPackets.splice(0, PACKETS_PER_CONNECTION_EVENT);
      if (this.pendingPackets.length > 0) this.scheduleConnectionEvent();
      for (const deliverPacket of packets) deliverPacket();
    }, delayMs);
  }
}
