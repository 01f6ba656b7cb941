import type { ReceivedMessage, SensorCursor, SensorEvent } from '@cricket/core/sensor/sensorEvents';
import type { Database } from '@nozbe/watermelondb';
import { firstValueFrom, race, Subject, timer } from 'rxjs';
import { createStore } from 'zustand/vanilla';
import { getOpenRecordings } from '../../database/recordings';
import {
  deletePairedSensor,
  findCalibration,
  getPairedSensor,
  getSensorCursor,
  replacePairedSensor,
  updatePairedSensor,
  type PairedSensor,
} from '../../database/sensors';
import type { Advertisement, Bluetooth, BluetoothState } from '../../services/Bluetooth';
import type { ReceiverOptions } from './link/MessageReceiver';
import { openSensorConnection, type SensorConnection } from './link/openSensorConnection';
import type { SensorDetails } from './link/readSensorDetails';
import { Reconnector } from './link/Reconnector';

const SYNCHRONIZE_TIMEOUT_MS = 3000;

export type LinkEvent = SensorEvent & { sensorId: string };

/** Pairs a sensor, keeps the connection to it, and emits what it sends. */
export class SensorLink {
  private readonly reconnector = new Reconnector(() =>
    this.runExclusively(() => this.connectPairedSensor()),
  );
  readonly store = this.reconnector.store;
  /** Stays `unknown` until a sensor is paired, because iOS asks for permission on first use. */
  readonly bluetoothStore = createStore<BluetoothState>(() => 'unknown');
  readonly events = new Subject<LinkEvent>();
  readonly messages = new Subject<ReceivedMessage>();

  private connection: SensorConnection | null = null;
  /** Ahead of the stored cursors while events wait to be written. */
  private readonly cursorsBySensorId = new Map<string, SensorCursor>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private unsubscribeFromBluetooth: (() => void) | null = null;
  /** False after `disconnectSensor`, until a connection is requested again. */
  private isEnabled = false;

  constructor(
    private readonly bluetooth: Bluetooth,
    private readonly database: Database,
  ) {}

  /** On failure, the sensor that was paired before stays paired. */
  async pairSensor(advertisement: Advertisement): Promise<PairedSensor> {
    void this.disconnectSensor();
    this.isEnabled = true;
    try {
      return await this.runExclusively(() => this.connectNewSensor(advertisement));
    } finally {
      if (this.isEnabled) await this.reconnectSensor();
    }
  }

  async forgetSensor(): Promise<void> {
    await deletePairedSensor(this.database);
    void this.disconnectSensor();
  }

  /** Starts the retries, or restarts their deadline. Does nothing without a paired sensor, or while connected. */
  async reconnectSensor(): Promise<void> {
    this.isEnabled = true;
    if (!(await getPairedSensor(this.database)) || !this.isEnabled) return;
    this.unsubscribeFromBluetooth ??= this.bluetooth.subscribeToState((state) => {
      this.bluetoothStore.setState(state, true);
      if (state === 'on' && !this.connection) this.reconnector.startRetries();
    });
    if (!this.connection) this.reconnector.startRetries();
  }

  /** Resolves after any attempt in flight, because that may still connect. */
  disconnectSensor(): Promise<void> {
    this.isEnabled = false;
    this.unsubscribeFromBluetooth?.();
    this.unsubscribeFromBluetooth = null;
    this.reconnector.setStatus('disconnected');
    return this.runExclusively(() => this.closeConnection());
  }

  /** Waits a few seconds at most for the shots that the phone lacks. Any others arrive later. */
  async synchronizeMessages(): Promise<void> {
    if (!this.connection) return;
    await firstValueFrom(
      race(this.connection.synchronizeMessages(), timer(SYNCHRONIZE_TIMEOUT_MS)),
    );
  }

  /** Connections are cancelled by device id, so an overlapping operation would end the wrong one. */
  private runExclusively<Result>(runOperation: () => Promise<Result>): Promise<Result> {
    const operation = this.lastOperation.then(runOperation);
    this.lastOperation = operation.catch(() => undefined);
    return operation;
  }

  private async connectNewSensor({ deviceId, name }: Advertisement): Promise<PairedSensor> {
    try {
      const details = await this.openConnection(deviceId);
      const calibration = await findCalibration(this.database, details.id);
      const sensor = { ...details, deviceId, name, calibration, pairedAt: Date.now() };
      await replacePairedSensor(this.database, sensor);
      return sensor;
    } catch (error) {
      await this.closeConnection();
      throw error;
    }
  }

  private async connectPairedSensor(): Promise<void> {
    const sensor = await getPairedSensor(this.database);
    const canConnect = this.isEnabled && this.bluetoothStore.getState() === 'on';
    if (!sensor || !canConnect || this.connection) return;
    const { firmware, lastBattery } = await this.openConnection(sensor.deviceId);
    this.saveDetails({ firmware, lastBattery });
  }

  private async openConnection(deviceId: string): Promise<SensorDetails> {
    const connection = await openSensorConnection(this.bluetooth, {
      deviceId,
      getReceiverOptions: (sensorId) => this.getReceiverOptions(sensorId),
      onBatteryLevel: (lastBattery) => this.saveDetails({ lastBattery }),
      onDisconnect: () => {
        this.connection = null;
        if (this.isEnabled) this.reconnector.startRetries();
      },
    });
    this.connection = connection;
    this.reconnector.setStatus('connected');
    return connection.details;
  }

  private async closeConnection(): Promise<void> {
    const { connection } = this;
    if (!connection) return;
    this.connection = null;
    this.reconnector.setStatus('disconnected');
    await connection.closeConnection();
  }

  private async getReceiverOptions(sensorId: string): Promise<Omit<ReceiverOptions, 'connection'>> {
    return {
      cursor:
        this.cursorsBySensorId.get(sensorId) ?? (await getSensorCursor(this.database, sensorId)),
      emitEvent: (event) => {
        if (event.type === 'checkpoint') this.cursorsBySensorId.set(sensorId, event.cursor);
        this.events.next({ ...event, sensorId });
        if (event.type === 'message') this.messages.next(event.message);
      },
      getOpenSessionStartTimes: async () =>
        (await getOpenRecordings(this.database, sensorId)).map(({ session }) => session.startedAt),
    };
  }

  private saveDetails(changes: Partial<Omit<SensorDetails, 'id'>>): void {
    // These values are only displayed, so a failed write must not end the connection.
    updatePairedSensor(this.database, changes).catch(() => undefined);
  }
}
