import type { SensorCursor, SensorEvent } from '@cricket/core/sensor/sensorEvents';
import type { BluetoothConnection } from '../../../services/Bluetooth';

export interface ReceiverOptions {
  connection: BluetoothConnection;
  /** The last checkpoint of an earlier connection to this sensor. */
  cursor: SensorCursor | null;
  emitEvent(event: SensorEvent): void;
  /** Returns the epoch start time of each session that can still receive shots. */
  getOpenSessionStartTimes(): Promise<number[]>;
}

/** Turns the notifications of one connection into sensor events. */
export interface MessageReceiver {
  /** Resolves when every message so far is accounted for, or the connection fails. Never rejects. */
  synchronizeMessages(): Promise<void>;
  stopReceiving(): void;
}
