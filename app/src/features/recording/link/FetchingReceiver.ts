import type { SensorStatus } from '@cricket/core/sensor/controlMessages';
import {
  advanceCursor,
  getOldestStoredSeq,
  getOverwrittenSeqs,
  isExpectedSeq,
  removeMissingSeqs,
  resumeCursor,
  type FetchCursor,
} from '@cricket/core/sensor/fetchCursor';
import { interval, merge, type Subscription } from 'rxjs';
import { ControlClient, type TimedMessage } from './ControlClient';
import type { MessageReceiver, ReceiverOptions } from './MessageReceiver';
import { ShotChannel } from './ShotChannel';

/** Follows clock drift, and finds a message of which no fragment arrived. */
const POLL_INTERVAL_MS = 10_000;
const MAX_FRESH_AGE_MS = 10_000;

/** Starts the receiver for a sensor with the control characteristic. */
export async function startFetchingReceiver(options: ReceiverOptions): Promise<MessageReceiver> {
  const { connection, cursor, emitEvent } = options;
  const channel = new ShotChannel(connection);
  const control = new ControlClient(connection, channel);
  const status = await control.synchronizeClock();

  const previousCursor = cursor && 'bootId' in cursor ? cursor : null;
  if (previousCursor && previousCursor.bootId !== status.bootId) {
    const messageCount = previousCursor.missingSeqs.length;
    emitEvent({ type: 'reboot' });
    if (messageCount > 0)
      emitEvent({ type: 'loss', messageCount, before: Date.now() - status.uptimeMs });
  }
  return new FetchingReceiver(channel, control, resumeCursor(previousCursor, status), options);
}

/** Delivers each new message at once, and fetches the missing ones oldest first. */
class FetchingReceiver implements MessageReceiver {
  private readonly backlogSeqs: Set<number>;
  private readonly triggers: Subscription;
  private synchronization: Promise<void> | null = null;
  private isSynchronizationRequested = false;

  constructor(
    private readonly channel: ShotChannel,
    private readonly control: ControlClient,
    private cursor: FetchCursor,
    private readonly options: ReceiverOptions,
  ) {
    this.backlogSeqs = new Set(cursor.missingSeqs);
    this.setCursor(cursor);
    channel.messages.subscribe(({ bytes }) => this.handleMessage(control.timeMessage(bytes)));
    channel.openChannel();
    this.triggers = merge(channel.pauses, interval(POLL_INTERVAL_MS)).subscribe(() =>
      this.synchronizeMessages(),
    );
    void this.synchronizeMessages();
  }

  synchronizeMessages(): Promise<void> {
    this.isSynchronizationRequested = true;
    return (this.synchronization ??= this.runSynchronization());
  }

  stopReceiving(): void {
    this.triggers.unsubscribe();
    this.channel.closeChannel();
  }

  private handleMessage(message: TimedMessage): void {
    // After a lost first fragment, samples can pass for a header. So a message that does not fit
    // the cursor and the clock is not trusted, and the sensor's status decides what to fetch.
    if (isRecent(message) && isExpectedSeq(this.cursor, message.seq)) this.deliverMessage(message);
    else void this.synchronizeMessages();
  }

  private async runSynchronization(): Promise<void> {
    while (this.isSynchronizationRequested) {
      this.isSynchronizationRequested = false;
      // After a failure the cursor still lists what is missing, for the next poll or connection.
      await this.fetchMissingMessages().catch(() => undefined);
    }
    this.synchronization = null;
  }

  private async fetchMissingMessages(): Promise<void> {
    const startedAt = Date.now();
    const status = await this.control.readStatus();
    await this.channel.waitUntilIdle();
    this.cursor = advanceCursor(this.cursor, status.newestSeq);
    await this.reportOverwrittenMessages(status);
    while (this.cursor.missingSeqs.length > 0) await this.fetchOldestMissingMessage();
    this.options.emitEvent({ type: 'synchronized', until: startedAt });
  }

  private async reportOverwrittenMessages(status: SensorStatus): Promise<void> {
    const seqs = getOverwrittenSeqs(this.cursor, status);
    if (seqs.length === 0) return;
    // The oldest stored message tells whether the overwritten ones can be from a session.
    const oldestMessage = await this.control.fetchMessage(getOldestStoredSeq(status));
    this.reportLoss(seqs, oldestMessage?.lastSampleAt ?? Date.now());
  }

  private async fetchOldestMissingMessage(): Promise<void> {
    const [seq] = this.cursor.missingSeqs;
    const message = await this.control.fetchMessage(seq);
    if (!this.cursor.missingSeqs.includes(seq)) return;
    if (!message) {
      this.reportLoss([seq], Date.now());
      return;
    }
    this.deliverMessage(message);
    await this.skipMessagesBeforeSessions(message);
  }

  /** A bat that was used without the phone can hold hundreds of swings that belong to no session. */
  private async skipMessagesBeforeSessions(fetchedMessage: TimedMessage): Promise<void> {
    const earliestTime = Math.min(
      Date.now() - MAX_FRESH_AGE_MS,
      ...(await this.options.getOpenSessionStartTimes()),
    );
    if (fetchedMessage.lastSampleAt >= earliestTime) return;
    const { missingSeqs } = this.cursor;
    const skippedCount = await this.control.countMessagesBefore(missingSeqs, earliestTime);
    this.setCursor(removeMissingSeqs(this.cursor, missingSeqs.slice(0, skippedCount)));
  }

  private deliverMessage(message: TimedMessage): void {
    const { bytes, seq, firstSampleAt } = message;
    const isFresh = isRecent(message) && !this.backlogSeqs.has(seq);
    this.options.emitEvent({ type: 'message', message: { bytes, firstSampleAt, isFresh } });
    this.setCursor(removeMissingSeqs(advanceCursor(this.cursor, seq), [seq]));
  }

  private reportLoss(seqs: number[], before: number): void {
    this.options.emitEvent({ type: 'loss', messageCount: seqs.length, before });
    this.setCursor(removeMissingSeqs(this.cursor, seqs));
  }

  private setCursor(cursor: FetchCursor): void {
    this.cursor = cursor;
    this.options.emitEvent({ type: 'checkpoint', cursor });
  }
}

function isRecent({ lastSampleAt }: TimedMessage): boolean {
  return Math.abs(Date.now() - lastSampleAt) <= MAX_FRESH_AGE_MS;
}
