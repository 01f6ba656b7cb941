import { ApiError, hasErrorCode } from '@cricket/core/contracts/ApiError';
import {
  INITIAL_PULL_CURSOR,
  type PullCursor,
  type PushResult,
  type RowChange,
} from '@cricket/core/contracts/sync';
import { MAX_BATCH_ROW_COUNT } from '@cricket/core/limits';
import { rejectRows } from '@cricket/core/sync/parseChanges';
import type { Database } from '@nozbe/watermelondb';
import type { DataApi } from '../services/DataApi';
import { readPullCursor, storePullPage } from './pullQueries';
import { acknowledgePush, readPushBatch } from './pushQueries';
import { recoverFromRollback } from './recoverFromRollback';
import { readLatestVersion } from './syncLog';

interface ExchangeResult {
  cursor: PullCursor;
  /** True when the outbox or the server may hold another batch. */
  hasMore: boolean;
}

/** Moves batches between the phone's database and the server. `SyncEngine` decides when. */
export class SyncClient {
  /** Shrinks after a failure, so that a batch fits the request timeout on a slow network. */
  private maxRowCount = MAX_BATCH_ROW_COUNT;

  constructor(
    private readonly database: Database,
    private readonly dataApi: DataApi,
    private readonly clientId: string,
  ) {}

  /** Pushes one batch, then pulls one page. Once `signal` is aborted, rejects without writing. */
  async exchangeBatch(signal: AbortSignal): Promise<ExchangeResult> {
    try {
      const hasMoreEntries = await this.pushBatch(signal);
      const cursor = await this.pullPage(signal);
      const hasMore = hasMoreEntries || cursor.scan !== null;
      this.maxRowCount = Math.min(2 * this.maxRowCount, MAX_BATCH_ROW_COUNT);
      return { cursor, hasMore };
    } catch (error) {
      if (hasErrorCode(error, 'conflict')) return this.exchangeAfterRollback(signal);
      this.maxRowCount = Math.ceil(this.maxRowCount / 4);
      throw error;
    }
  }

  private async exchangeAfterRollback(signal: AbortSignal): Promise<ExchangeResult> {
    const baseVersion = await readLatestVersion(this.database);
    const { retainedVersion } = await this.dataApi.getRollback({ body: { baseVersion } });
    throwIfAborted(signal);
    await recoverFromRollback(this.database, retainedVersion);
    return this.exchangeBatch(signal);
  }

  /** Returns true when the outbox may hold another batch. Stale entries stay in it. */
  private async pushBatch(signal: AbortSignal): Promise<boolean> {
    const { entries, changes } = await readPushBatch(this.database, this.maxRowCount);
    if (entries.length === 0) return false;
    const result = await this.sendChanges(changes);
    throwIfAborted(signal);
    await acknowledgePush(this.database, entries, result);
    return entries.length === this.maxRowCount || result.staleIds.length > 0;
  }

  private async sendChanges(changes: RowChange[]): Promise<PushResult> {
    const { clientId } = this;
    const baseVersion = await readLatestVersion(this.database);
    try {
      return await this.dataApi.pushChanges({ body: { clientId, baseVersion, changes } });
    } catch (error) {
      // Shrinking batches isolate a row that makes the server refuse the whole request.
      if (changes.length !== 1 || !isRefusal(error)) throw error;
      return { rejections: rejectRows(changes, error.message), staleIds: [], version: baseVersion };
    }
  }

  private async pullPage(signal: AbortSignal): Promise<PullCursor> {
    const { clientId, maxRowCount } = this;
    const cursor = (await readPullCursor(this.database)) ?? INITIAL_PULL_CURSOR;
    const baseVersion = await readLatestVersion(this.database);
    const page = await this.dataApi.pullChanges({
      body: { clientId, baseVersion, cursor, maxRowCount },
    });
    throwIfAborted(signal);
    await storePullPage(this.database, page);
    return page.cursor;
  }
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && (error.code === 'invalidRequest' || error.code === 'limitExceeded')
  );
}

/** React Native's AbortSignal has no `throwIfAborted`. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('sync was aborted');
}
