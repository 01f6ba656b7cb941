import { ApiError } from '@cricket/core/contracts/ApiError';
import type { PullCursor } from '@cricket/core/contracts/sync';
import type { Database } from '@nozbe/watermelondb';
import { Subscription } from 'rxjs';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { outboxTable } from '../database/syncTables';
import type { DataApi } from '../services/DataApi';
import type { Network } from '../services/Network';
import { getBackoffDelayMs } from './backoff';
import { readPullCursor } from './pullQueries';
import { requeueRejectedEntries } from './pushQueries';
import { SyncClient } from './SyncClient';

/** The longest wait for a change that another phone or a coach has made. */
export const POLL_INTERVAL_MS = 60_000;

/** Resolves true if it has sent the row to the server by another route, so that its push can wait. */
export type RowRelay = (rowId: string) => Promise<boolean>;

interface SyncState {
  isSyncing: boolean;
  /** True until this phone has pulled the whole history once. Null until the cursor has been read. */
  isRestoring: boolean | null;
  /** The priority that an unfinished pull has reached. */
  scanPriority: number | null;
  /** Why the latest attempt failed. */
  error: Error | null;
}

function getPullState(cursor: PullCursor | null): Pick<SyncState, 'isRestoring' | 'scanPriority'> {
  return {
    isRestoring: cursor === null || (cursor.version === 0 && cursor.scan !== null),
    scanPriority: cursor?.scan?.priority ?? null,
  };
}

/** Decides when to sync: after a local change, on reconnect, on request and on a timer. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({
    isSyncing: false,
    isRestoring: null,
    scanPriority: null,
    error: null,
  }));
  /** Not stored, because a restored phone backup would share the id with the phone that it came from. */
  readonly clientId = createUuid();
  private readonly client: SyncClient;
  private abortController = new AbortController();
  private subscriptions = new Subscription();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private latestRun = Promise.resolve();
  private isRunQueued = false;
  private failureCount = 0;
  /** The end of the server's Retry-After period. */
  private retryAt = 0;
  private relay: RowRelay | null = null;

  constructor(
    private readonly database: Database,
    dataApi: DataApi,
    private readonly network: Network,
  ) {
    this.client = new SyncClient(database, dataApi, this.clientId);
  }

  startSync(): void {
    this.abortController = new AbortController();
    this.subscriptions = this.database.get(outboxTable.schema.name).changes.subscribe((changes) => {
      const entries = changes.filter(({ type }) => type !== 'destroyed');
      if (entries.length > 0) void this.handleLocalWrite(entries.map(({ record }) => record.id));
    });
    this.subscriptions.add(
      this.network.subscribe((state, previous) => {
        const hasChanged = !previous.isOnline || state.isWifi !== previous.isWifi;
        if (state.isOnline && hasChanged) void this.requestSync();
      }),
    );
    void this.requestSync();
  }

  /** A response that arrives later is discarded, so the database can be erased. */
  stopSync(): void {
    this.abortController.abort();
    this.subscriptions.unsubscribe();
    clearTimeout(this.timer);
  }

  /**
   * Ends a backoff, but not a Retry-After period. Resolves after a run that began after the call.
   * Never rejects: a failure goes to `store`.
   */
  requestSync(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.latestRun = this.latestRun.then(() => {
        this.isRunQueued = false;
        return this.runSync(this.abortController.signal);
      });
    }
    return this.latestRun;
  }

  /** Like `requestSync`, but also sends the rejected rows again. */
  async retrySync(): Promise<void> {
    await requeueRejectedEntries(this.database);
    await this.requestSync();
  }

  setRelay(relay: RowRelay | null): void {
    this.relay = relay;
  }

  /** A relayed row keeps its outbox entry, so the next run pushes it. */
  private async handleLocalWrite(rowIds: string[]): Promise<void> {
    const isRelayed = rowIds.length === 1 && (await this.relay?.(rowIds[0]).catch(() => false));
    // During a backoff the timer sends the new entry.
    if (!isRelayed && this.failureCount === 0) void this.requestSync();
  }

  private async runSync(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    clearTimeout(this.timer);
    try {
      this.store.setState(getPullState(await readPullCursor(this.database)));
      if (this.network.getState().isOnline && Date.now() >= this.retryAt)
        await this.exchangeAllBatches(signal);
    } catch (error) {
      if (!signal.aborted) this.recordFailure(error as Error);
    }
    this.store.setState({ isSyncing: false });
    if (!signal.aborted) this.timer = setTimeout(() => this.requestSync(), this.getNextDelayMs());
  }

  private async exchangeAllBatches(signal: AbortSignal): Promise<void> {
    this.store.setState({ isSyncing: true });
    while (!signal.aborted) {
      const { cursor, hasMore } = await this.client.exchangeBatch(signal);
      this.failureCount = 0;
      this.store.setState({ ...getPullState(cursor), error: null });
      if (!hasMore) return;
    }
  }

  private recordFailure(error: Error): void {
    this.failureCount += 1;
    if (error instanceof ApiError && error.retryAfterMs)
      this.retryAt = Date.now() + error.retryAfterMs;
    this.store.setState(({ isRestoring }) => ({ error, isRestoring: isRestoring ?? true }));
  }

  private getNextDelayMs(): number {
    if (this.failureCount === 0) return POLL_INTERVAL_MS;
    const retryAfterMs = Math.max(0, this.retryAt - Date.now());
    return retryAfterMs + getBackoffDelayMs(this.failureCount, Math.random());
  }
}
