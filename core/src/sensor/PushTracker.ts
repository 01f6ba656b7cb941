import { millisecondsInHour } from 'date-fns/constants';
import { addToSeq, getSeqDistance, getUptimeDistance } from './counters';
import type { PushCursor, SensorEvent } from './sensorEvents';
import { decodeMessageHeader, type MessageHeader } from './sensorMessage';

const MAX_CLOCK_DRIFT = 50e-6;
const MAX_LIVE_DELAY_MS = 10_000;
const MAX_BACKLOG_DELAY_MS = millisecondsInHour;

interface PushedMessage extends MessageHeader {
  bytes: Uint8Array;
  /** The epoch time of the first sample, had the message been sent without delay. */
  latestFirstSampleAt: number;
  isBacklog: boolean;
}

/**
 * Times the messages of a sensor without the control characteristic, during one connection.
 * The message with the smallest arrival delay sets the clock offset.
 */
export class PushTracker {
  private readonly receivedKeys = new Set<string>();
  /** Backlog from a boot whose clock offset is not known yet, oldest first. */
  private untimedMessages: PushedMessage[] = [];

  constructor(
    private cursor: PushCursor | null,
    private readonly emitEvent: (event: SensorEvent) => void,
  ) {}

  /** `arrivedAt` is the epoch time of the first fragment. */
  addMessage(bytes: Uint8Array, arrivedAt: number, isBacklog: boolean): void {
    const header = decodeMessageHeader(bytes);
    const key = `${header.seq}:${header.timestampMs}`;
    if (this.receivedKeys.has(key)) return;
    this.receivedKeys.add(key);

    const latestFirstSampleAt = arrivedAt - header.durationMs;
    const message = { ...header, bytes, latestFirstSampleAt, isBacklog };
    if (this.cursor && isContinuation(this.cursor, message)) {
      this.acceptMessage(message, this.cursor);
      return;
    }
    this.untimedMessages.push(message);
    if (!isBacklog) this.flushUntimedMessages();
  }

  hasUntimedMessages(): boolean {
    return this.untimedMessages.length > 0;
  }

  /** Takes the clock offset from the newest untimed message. */
  flushUntimedMessages(): void {
    const messages = this.untimedMessages;
    if (messages.length === 0) return;
    this.untimedMessages = [];

    const newest = messages[messages.length - 1];
    const reference = { ...newest, firstSampleAt: newest.latestFirstSampleAt };
    const sameBootMessages = messages.filter((message) => isInOrder(message, newest));
    this.reportLoss(messages.length - sameBootMessages.length, reference.firstSampleAt);
    this.cursor = null;
    for (const message of sameBootMessages) this.acceptMessage(message, reference);
  }

  /** Counts the next message as lost, without waiting for a later `seq` to reveal the gap. */
  skipMessage(now: number): void {
    this.reportLoss(1, now);
    if (this.cursor) this.setCursor({ ...this.cursor, seq: addToSeq(this.cursor.seq, 1) });
  }

  private acceptMessage(message: PushedMessage, reference: PushCursor): void {
    const { seq, timestampMs, bytes, isBacklog } = message;
    const firstSampleAt = Math.min(predictTime(reference, message), message.latestFirstSampleAt);
    if (this.cursor) this.reportLoss(getSeqDistance(this.cursor.seq, seq) - 1, firstSampleAt);
    this.emitEvent({ type: 'message', message: { bytes, firstSampleAt, isFresh: !isBacklog } });
    this.setCursor({ seq, timestampMs, firstSampleAt });
  }

  private reportLoss(messageCount: number, before: number): void {
    if (messageCount > 0) this.emitEvent({ type: 'loss', messageCount, before });
  }

  private setCursor(cursor: PushCursor): void {
    this.cursor = cursor;
    this.emitEvent({ type: 'checkpoint', cursor });
  }
}

/** Errs late by the largest drift, so that the offset can follow a slow sensor clock. */
function predictTime(reference: PushCursor, message: PushedMessage): number {
  const elapsedMs = getUptimeDistance(reference.timestampMs, message.timestampMs);
  return reference.firstSampleAt + elapsedMs + Math.max(0, elapsedMs) * MAX_CLOCK_DRIFT;
}

function isInOrder(earlier: PushCursor | PushedMessage, later: PushedMessage): boolean {
  return (
    getSeqDistance(earlier.seq, later.seq) >= 0 &&
    getUptimeDistance(earlier.timestampMs, later.timestampMs + later.durationMs) >= 0
  );
}

/** False after a reboot, when the counters or the delay do not fit the cursor's clock. */
function isContinuation(cursor: PushCursor, message: PushedMessage): boolean {
  const delayMs = message.latestFirstSampleAt - predictTime(cursor, message);
  const maxDelayMs = message.isBacklog ? MAX_BACKLOG_DELAY_MS : MAX_LIVE_DELAY_MS;
  return isInOrder(cursor, message) && delayMs > -MAX_LIVE_DELAY_MS && delayMs < maxDelayMs;
}
