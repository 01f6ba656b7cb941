import {
  decodeSensorStatus,
  encodeMessageRequest,
  type SensorStatus,
} from '@cricket/core/sensor/controlMessages';
import { SensorClock } from '@cricket/core/sensor/SensorClock';
import { decodeMessageHeader } from '@cricket/core/sensor/sensorMessage';
import type { BluetoothConnection } from '../../../services/Bluetooth';
import type { ShotChannel } from './ShotChannel';

const INITIAL_CLOCK_SAMPLE_COUNT = 5;
const MAX_REQUEST_COUNT = 6;
const RESPONSE_TIMEOUT_MS = 1000;

export interface TimedMessage {
  bytes: Uint8Array;
  seq: number;
  firstSampleAt: number;
  lastSampleAt: number;
}

/** The operations of the control characteristic. Each rejects when the connection fails. */
export class ControlClient {
  private readonly clock = new SensorClock();

  constructor(
    private readonly connection: BluetoothConnection,
    private readonly channel: ShotChannel,
  ) {}

  /** Must resolve before any other call. Returns the latest status. */
  async synchronizeClock(): Promise<SensorStatus> {
    for (let count = 1; count < INITIAL_CLOCK_SAMPLE_COUNT; count++) await this.readStatus();
    return this.readStatus();
  }

  /** Every read also refines the clock offset. */
  async readStatus(): Promise<SensorStatus> {
    const sentAt = Date.now();
    const status = decodeSensorStatus(await this.connection.readCharacteristic('control'));
    this.clock.addSample({ sentAt, uptimeMs: status.uptimeMs, receivedAt: Date.now() });
    return status;
  }

  timeMessage(bytes: Uint8Array): TimedMessage {
    const { seq, timestampMs, durationMs } = decodeMessageHeader(bytes);
    const firstSampleAt = this.clock.toEpochTime(timestampMs);
    return { bytes, seq, firstSampleAt, lastSampleAt: firstSampleAt + durationMs };
  }

  /** Returns null if the sensor is reachable but does not deliver the message. */
  async fetchMessage(seq: number): Promise<TimedMessage | null> {
    for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount++) {
      await this.channel.waitUntilIdle();
      const [response] = await Promise.all([
        this.channel.waitForMessage(
          ({ bytes }) => decodeMessageHeader(bytes).seq === seq,
          RESPONSE_TIMEOUT_MS,
        ),
        this.connection.writeCharacteristic('control', encodeMessageRequest(seq)),
      ]);
      if (response) return this.timeMessage(response.bytes);
    }
    // Rejects if the last request went unanswered because the connection was failing.
    await this.readStatus();
    return null;
  }

  /** Counts, by binary search, how many of `seqs` (oldest first) ended before the epoch `time`. */
  async countMessagesBefore(seqs: number[], time: number): Promise<number> {
    let lowIndex = 0;
    let highIndex = seqs.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      const message = await this.fetchMessage(seqs[middleIndex]);
      if (message && message.lastSampleAt < time) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }
}
