import { createStore } from 'zustand/vanilla';

export const RECONNECT_TIMEOUT_MS = 30_000;
const RETRY_INTERVAL_MS = 1000;

export type LinkState =
  { status: 'disconnected' | 'connected' } | { status: 'reconnecting'; deadline: number };

/** Holds the state of the link, and repeats an attempt until it succeeds or the deadline passes. */
export class Reconnector {
  readonly store = createStore<LinkState>(() => ({ status: 'disconnected' }));
  private deadlineTimeout: ReturnType<typeof setTimeout> | undefined;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private isAttempting = false;

  /** `attemptConnection` reports its success through `setStatus`. */
  constructor(private readonly attemptConnection: () => Promise<void>) {}

  /** Retries for `RECONNECT_TIMEOUT_MS` from now. */
  startRetries(): void {
    this.setState({ status: 'reconnecting', deadline: Date.now() + RECONNECT_TIMEOUT_MS });
    this.deadlineTimeout = setTimeout(() => this.setStatus('disconnected'), RECONNECT_TIMEOUT_MS);
    if (!this.isAttempting) void this.runAttempt();
  }

  /** Ends the retries. */
  setStatus(status: 'connected' | 'disconnected'): void {
    this.setState({ status });
  }

  private async runAttempt(): Promise<void> {
    this.isAttempting = true;
    // A rejection is the normal result while the sensor is out of range.
    await this.attemptConnection().catch(() => undefined);
    this.isAttempting = false;
    if (this.store.getState().status === 'reconnecting') {
      this.retryTimeout = setTimeout(() => this.runAttempt(), RETRY_INTERVAL_MS);
    }
  }

  private setState(state: LinkState): void {
    clearTimeout(this.deadlineTimeout);
    clearTimeout(this.retryTimeout);
    this.store.setState(state, true);
  }
}
