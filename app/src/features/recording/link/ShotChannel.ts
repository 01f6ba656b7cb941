import { MessageAssembler, type AssembledMessage } from '@cricket/core/sensor/MessageAssembler';
import { debounceTime, EMPTY, filter, firstValueFrom, Subject, takeUntil, timeout } from 'rxjs';
import type { BluetoothConnection } from '../../../services/Bluetooth';

const FRAGMENT_TIMEOUT_MS = 500;

/** The shot characteristic of one connection. Its observables complete when the channel closes. */
export class ShotChannel {
  private readonly closure = new Subject<void>();
  private readonly assemblerResults = new Subject<AssembledMessage | null>();
  /** Emits for each notification the message that it completes, or null. */
  readonly notifications = this.assemblerResults.asObservable();
  readonly messages = this.notifications.pipe(filter((message) => message !== null));
  /** Emits when the notifications have paused for long enough to discard a partial message. */
  readonly pauses = this.notifications.pipe(
    debounceTime(FRAGMENT_TIMEOUT_MS),
    takeUntil(this.closure),
  );
  /** True while the latest notification is part of a message that is in transit or damaged. */
  hasIncompleteMessage = false;
  private lastNotificationAt = -Infinity;

  constructor(private readonly connection: BluetoothConnection) {}

  openChannel(): void {
    const assembler = new MessageAssembler();
    // A timer tells a pause from a busy thread: it runs after the notifications queued before it.
    this.pauses.subscribe(() => assembler.discardPartialMessage());
    this.connection.monitorCharacteristic('shot', (fragment) => {
      this.lastNotificationAt = Date.now();
      const message = assembler.addFragment(fragment, this.lastNotificationAt);
      this.hasIncompleteMessage = message === null;
      this.assemblerResults.next(message);
    });
  }

  /** Resolves when no message is in transit, so that the next notification starts a message. */
  async waitUntilIdle(): Promise<void> {
    if (!this.hasIncompleteMessage) return;
    if (Date.now() - this.lastNotificationAt >= FRAGMENT_TIMEOUT_MS) return;
    await this.waitForMessage(() => true, FRAGMENT_TIMEOUT_MS);
  }

  /** Resolves to the first match, or to null after `timeoutMs` without any notification. */
  waitForMessage(
    isMatch: (message: AssembledMessage) => boolean,
    timeoutMs: number,
  ): Promise<AssembledMessage | null> {
    const matches = this.notifications.pipe(
      timeout({ each: timeoutMs, with: () => EMPTY }),
      filter((message) => message !== null && isMatch(message)),
    );
    return firstValueFrom(matches, { defaultValue: null });
  }

  closeChannel(): void {
    this.closure.next();
    this.assemblerResults.complete();
  }
}
