import { PushTracker } from '@cricket/core/sensor/PushTracker';
import type { MessageReceiver, ReceiverOptions } from './MessageReceiver';
import { ShotChannel } from './ShotChannel';

/** The backlog is the burst of notifications after subscribing, up to a pause of this length. */
const BACKLOG_TIMEOUT_MS = 1000;
const PROGRESS_INTERVAL_MS = 5000;

/** Receives from a sensor without the control characteristic, which sends each message only once. */
export class PushReceiver implements MessageReceiver {
  private readonly channel: ShotChannel;
  private readonly tracker: PushTracker;
  private readonly progressInterval: ReturnType<typeof setInterval>;
  private backlogDeadline = Date.now() + BACKLOG_TIMEOUT_MS;
  private hasUnaccountedFragments = false;

  constructor(private readonly options: ReceiverOptions) {
    const { connection, cursor, emitEvent } = options;
    this.tracker = new PushTracker(cursor && 'seq' in cursor ? cursor : null, emitEvent);
    this.channel = new ShotChannel(connection);
    this.channel.notifications.subscribe((message) => {
      const isBacklog = this.isReceivingBacklog();
      if (isBacklog) this.backlogDeadline = Date.now() + BACKLOG_TIMEOUT_MS;
      this.hasUnaccountedFragments = message === null;
      if (message) this.tracker.addMessage(message.bytes, message.firstFragmentAtMs, isBacklog);
    });
    this.channel.pauses.subscribe(() => this.reportDamagedMessage());
    this.channel.openChannel();
    this.progressInterval = setInterval(() => this.reportProgress(), PROGRESS_INTERVAL_MS);
  }

  async synchronizeMessages(): Promise<void> {
    await this.channel.waitUntilIdle();
    this.tracker.flushUntimedMessages();
    this.reportDamagedMessage();
  }

  stopReceiving(): void {
    clearInterval(this.progressInterval);
    this.channel.closeChannel();
    this.tracker.flushUntimedMessages();
  }

  private reportDamagedMessage(): void {
    if (this.hasUnaccountedFragments) this.tracker.skipMessage(Date.now());
    this.hasUnaccountedFragments = false;
  }

  private reportProgress(): void {
    if (this.isReceivingBacklog() || this.hasUnaccountedFragments) return;
    if (this.tracker.hasUntimedMessages()) return;
    this.options.emitEvent({ type: 'synchronized', until: Date.now() });
  }

  private isReceivingBacklog(): boolean {
    return Date.now() < this.backlogDeadline;
  }
}
