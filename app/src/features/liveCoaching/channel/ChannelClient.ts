import { ApiError } from '@cricket/core/contracts/ApiError';
import {
  HEARTBEAT_TIMEOUT_MS,
  type ClientEvent,
  type ServerEvent,
} from '@cricket/core/contracts/live';
import { Subscription } from 'rxjs';
import { createUnavailableError } from '../../../services/ApiTransport';
import type { LiveChannel, LiveSocket } from '../../../services/LiveChannel';
import type { Network } from '../../../services/Network';
import { getBackoffDelayMs } from '../../../sync/backoff';

const FIRST_REJOIN_DELAY_MS = 500;
export const MAX_REJOIN_DELAY_MS = 8000;

export interface ChannelDependencies {
  liveChannel: LiveChannel;
  network: Network;
  /** Refreshes the token and calls `operation` again if it rejects with `unauthorized`. */
  runWithAccessToken: (operation: (accessToken: string) => Promise<void>) => Promise<void>;
}

interface ChannelListener {
  onEvent: (event: ServerEvent) => void;
  /** Called after a lost connection and after each failed attempt. */
  onDisconnect?: (error: unknown) => void;
}

/** Stays in one channel from `joinChannel` to `leaveChannel`, rejoining after every failure. */
export class ChannelClient {
  private joinedSocket: LiveSocket | null = null;
  /** Owns the socket and the timers of the current attempt. */
  private attempt = new Subscription();
  private unsubscribeFromNetwork: (() => void) | undefined;
  private failureCount = 0;

  constructor(
    private readonly dependencies: ChannelDependencies,
    private readonly path: string,
    private readonly listener: ChannelListener,
    private readonly firstRejoinDelayMs = FIRST_REJOIN_DELAY_MS,
  ) {}

  joinChannel(): void {
    // A socket does not survive a switch between Wi-Fi and mobile data, and may not report that.
    this.unsubscribeFromNetwork = this.dependencies.network.subscribe((state, previous) => {
      if (state.isOnline === previous.isOnline && state.isWifi === previous.isWifi) return;
      this.startAttempt();
      this.listener.onDisconnect?.(createUnavailableError());
    });
    this.startAttempt();
  }

  leaveChannel(): void {
    this.unsubscribeFromNetwork?.();
    this.attempt.unsubscribe();
  }

  /** Discards `event` while the client is not in the channel. */
  sendEvent(event: ClientEvent): void {
    this.joinedSocket?.sendEvent(event);
  }

  private startAttempt(): void {
    this.attempt.unsubscribe();
    if (!this.dependencies.network.getState().isOnline) return;
    const attempt = (this.attempt = new Subscription());
    this.dependencies
      .runWithAccessToken((accessToken) => this.runSocket(accessToken, attempt))
      .catch((error: unknown) => {
        if (attempt.closed) return;
        this.failureCount += 1;
        const delayMs = getBackoffDelayMs(this.failureCount, Math.random(), {
          firstDelayMs: this.firstRejoinDelayMs,
          maxDelayMs: MAX_REJOIN_DELAY_MS,
        });
        const timer = setTimeout(() => this.startAttempt(), delayMs);
        attempt.add(() => clearTimeout(timer));
        this.listener.onDisconnect?.(error);
      });
  }

  /** Rejects with the reason when the socket ends. Resolves when `attempt` is cancelled. */
  private runSocket(accessToken: string, attempt: Subscription): Promise<void> {
    if (attempt.closed) return Promise.resolve();
    return new Promise((resolve, reject) => {
      const cleanup = new Subscription(resolve);
      const failSocket = (error = createUnavailableError()): void => {
        reject(error);
        cleanup.unsubscribe();
      };
      let silenceTimer = setTimeout(() => failSocket(), HEARTBEAT_TIMEOUT_MS);

      const socket = this.dependencies.liveChannel.openSocket(this.path, accessToken, {
        onClose: () => failSocket(),
        onEvent: (event) => {
          clearTimeout(silenceTimer);
          silenceTimer = setTimeout(() => failSocket(), HEARTBEAT_TIMEOUT_MS);
          if (event.type === 'closed') failSocket(new ApiError(event.code, event.message));
          else this.handleEvent(socket, event);
        },
      });
      cleanup.add(() => {
        clearTimeout(silenceTimer);
        this.joinedSocket = null;
        socket.closeSocket();
      });
      attempt.add(cleanup);
    });
  }

  private handleEvent(socket: LiveSocket, event: ServerEvent): void {
    if (event.type === 'joined') this.joinedSocket = socket;
    if (event.type !== 'ping') return this.listener.onEvent(event);
    // The server drives the heartbeat, because Android stops timers in the background.
    socket.sendEvent({ type: 'pong' });
    // A join alone does not end the backoff, because an overloaded server can fail right after it.
    if (this.joinedSocket) this.failureCount = 0;
  }
}
