import { encodeSensorMessage } from '@cricket/core/dev/simulator/encodeSensorMessage';
import { STATUS_BYTE_COUNT } from '@cricket/core/sensor/controlMessages';
import { addToSeq, UPTIME_RANGE_MS } from '@cricket/core/sensor/counters';
import type { SensorSample } from '@cricket/core/sensor/sensorMessage';

export interface BootOptions {
  /** The counters to start from, for reaching their wrap. */
  newestSeq?: number;
  uptimeMs?: number;
  /** How much faster than the phone's clock the sensor's runs. */
  clockDriftPpm?: number;
  maxStoredCount?: number;
}

/** What a sensor loses when it reboots: its clock, its counter and its stored messages. */
export class SensorMemory {
  private readonly bootId = Math.floor(Math.random() * 2 ** 32);
  private readonly createdAt = Date.now();
  private readonly options: Required<BootOptions>;
  private newestSeq: number;
  private messages: { seq: number; bytes: Uint8Array; isSent: boolean }[] = [];

  constructor(options: BootOptions = {}) {
    // The uptime varies as on a real sensor, so that the seeded strokes of two boots differ.
    const uptimeMs = 3000 + (this.bootId % 60_000);
    this.options = { newestSeq: 0, uptimeMs, clockDriftPpm: 0, maxStoredCount: 1000, ...options };
    this.newestSeq = this.options.newestSeq;
  }

  /** Returns the bytes of the new message. */
  storeMessage(samples: SensorSample[], firstSampleAt: number, isSent: boolean): Uint8Array {
    const seq = addToSeq(this.newestSeq, 1);
    const bytes = encodeSensorMessage({ seq, timestampMs: this.getUptime(firstSampleAt), samples });
    this.newestSeq = seq;
    this.messages = [...this.messages, { seq, bytes, isSent }].slice(-this.options.maxStoredCount);
    return bytes;
  }

  findMessage(seq: number): Uint8Array | undefined {
    return this.messages.find((message) => message.seq === seq)?.bytes;
  }

  takeUnsentMessages(): Uint8Array[] {
    const unsentMessages = this.messages.filter(({ isSent }) => !isSent);
    for (const message of unsentMessages) message.isSent = true;
    return unsentMessages.map(({ bytes }) => bytes);
  }

  encodeStatus(): Uint8Array {
    const view = new DataView(new ArrayBuffer(STATUS_BYTE_COUNT));
    view.setUint32(0, this.bootId, true);
    view.setUint32(4, this.getUptime(Date.now()), true);
    view.setUint16(8, this.newestSeq, true);
    view.setUint16(10, this.messages.length, true);
    return new Uint8Array(view.buffer);
  }

  private getUptime(epochTime: number): number {
    const { uptimeMs, clockDriftPpm } = this.options;
    const elapsedMs = (epochTime - this.createdAt) * (1 + clockDriftPpm / 1e6);
    return Math.round(uptimeMs + elapsedMs) % UPTIME_RANGE_MS;
  }
}
