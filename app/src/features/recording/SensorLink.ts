import { MessageAssembler } from '@cricket/core/sensor/MessageAssembler';
import type { Database } from '@nozbe/watermelondb';
import { Subject } from 'rxjs';
import { createStore } from 'zustand/vanilla';
import {
  deletePairedSensor,
  getPairedSensor,
  replacePairedSensor,
  updatePairedSensor,
} from '../../database/sensors';
import type { Advertisement, Bluetooth, BluetoothConnection } from '../../services/Bluetooth';

export const RECONNECT_TIMEOUT_MS = 30_000;
const RETRY_INTERVAL_MS = 1000;

export type LinkState =
  { status: 'disconnected' | 'connected' } | { status: 'reconnecting'; deadline: number };

export interface ReceivedMessage {
  bytes: Uint8Array;
  receivedAt: number;
}

/** Keeps the connection to the paired sensor, and emits its complete messages. */
export class SensorLink {
  readonly store = createStore<LinkState>(() => ({ status: 'disconnected' }));
  readonly messages = new Subject<ReceivedMessage>();
  private connection: BluetoothConnection | null = null;
  /** Raised by `disconnectSensor`, so that an attempt in flight can tell that it is obsolete. */
  private generation = 0;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly bluetooth: Bluetooth,
    private readonly database: Database,
  ) {}

  async pairSensor({ deviceId, name }: Advertisement): Promise<void> {
    await this.disconnectSensor();
    const connection = await this.openConnection(deviceId);
    const id = String.fromCharCode(...(await connection.readCharacteristic('serialNumber')));
    const firmware = String.fromCharCode(...(await connection.readCharacteristic('firmware')));
    const [lastBattery] = await connection.readCharacteristic('battery');
    await replacePairedSensor(this.database, {
      id,
      deviceId,
      name,
      firmware,
      lastBattery,
      pairedAt: Date.now(),
      calibration: null,
    });
    this.adoptConnection(connection);
  }

  async forgetSensor(): Promise<void> {
    await this.disconnectSensor();
    await deletePairedSensor(this.database);
  }

  /** Retries for `RECONNECT_TIMEOUT_MS`. Does nothing without a paired sensor. */
  async reconnectSensor(): Promise<void> {
    const sensor = await getPairedSensor(this.database);
    if (!sensor || this.connection || this.store.getState().status === 'reconnecting') return;
    const deadline = Date.now() + RECONNECT_TIMEOUT_MS;
    this.store.setState({ status: 'reconnecting', deadline }, true);
    await this.attemptConnection(sensor.deviceId, deadline);
  }

  async disconnectSensor(): Promise<void> {
    const { connection } = this;
    this.generation++;
    this.connection = null;
    clearTimeout(this.retryTimeout);
    this.store.setState({ status: 'disconnected' }, true);
    await connection?.closeConnection();
  }

  private async attemptConnection(deviceId: string, deadline: number): Promise<void> {
    const { generation } = this;
    const connection = await this.openConnection(deviceId).catch(() => null);
    if (generation !== this.generation) await connection?.closeConnection();
    else if (connection) this.adoptConnection(connection);
    else if (Date.now() >= deadline) this.store.setState({ status: 'disconnected' }, true);
    else
      this.retryTimeout = setTimeout(
        () => this.attemptConnection(deviceId, deadline),
        RETRY_INTERVAL_MS,
      );
  }

  private openConnection(deviceId: string): Promise<BluetoothConnection> {
    return this.bluetooth.openConnection(deviceId, () => {
      this.connection = null;
      void this.reconnectSensor();
    });
  }

  private adoptConnection(connection: BluetoothConnection): void {
    const assembler = new MessageAssembler();
    connection.monitorCharacteristic('shot', (fragment) => {
      const receivedAt = Date.now();
      const bytes = assembler.addFragment(fragment, receivedAt);
      if (bytes) this.messages.next({ bytes, receivedAt });
    });
    connection.monitorCharacteristic('battery', ([lastBattery]) =>
      updatePairedSensor(this.database, { lastBattery }),
    );
    this.connection = connection;
    this.store.setState({ status: 'connected' }, true);
  }
}
