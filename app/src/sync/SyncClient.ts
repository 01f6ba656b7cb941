import { ApiError } from '@cricket/core/contracts/ApiError';
import { INITIAL_PULL_CURSOR, type PullCursor, type Rejection } from '@cricket/core/contracts/sync';
import { MAX_BATCH_ROW_COUNT } from '@cricket/core/limits';
import { rejectRows } from '@cricket/core/sync/parseChanges';
import type { Database } from '@nozbe/watermelondb';
import type { DataApi } from '../services/DataApi';
import { readPullCursor, storePullPage } from './pullQueries';
import { acknowledgePush, readPushBatch, type PushBatch } from './pushQueries';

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
      const pushedRowCount = await this.pushBatch(signal);
      const cursor = await this.pullPage(signal);
      const hasMore = pushedRowCount === this.maxRowCount || cursor.scan !== null;
      this.maxRowCount = Math.min(2 * this.maxRowCount, MAX_BATCH_ROW_COUNT);
      return { cursor, hasMore };
    } catch (error) {
      this.maxRowCount = Math.ceil(this.maxRowCount / 4);
      throw error;
    }
  }

  /** Returns the number of outbox entries in the batch. */
  private async pushBatch(signal: AbortSignal): Promise<number> {
    const batch = await readPushBatch(this.database, this.maxRowCount);
    if (batch.entries.length === 0) return 0;
    const rejections = await this.sendBatch(batch);
    throwIfAborted(signal);
    await acknowledgePush(this.database, batch, rejections);
    return batch.entries.length;
  }

  private async sendBatch({ changes }: PushBatch): Promise<Rejection[]> {
    try {
      const body = { clientId: this.clientId, changes };
      return (await this.dataApi.pushChanges({ body })).rejections;
    } catch (error) {
      // Shrinking batches isolate a row that makes the server refuse the whole request.
      if (changes.length === 1 && isRefusal(error)) return rejectRows(changes, error.message);
      throw error;
    }
  }

  private async pullPage(signal: AbortSignal): Promise<PullCursor> {
    const { clientId, maxRowCount } = this;
    const cursor = (await readPullCursor(this.database)) ?? INITIAL_PULL_CURSOR;
    const page = await this.dataApi.pullChanges({ body: { clientId, cursor, maxRowCount } });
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
