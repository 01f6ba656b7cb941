import type { Database } from '@nozbe/watermelondb';
import { shotMotionsTable, shotsTable } from '../../../database/sessionTables';
import type { RowRelay } from '../../../sync/SyncEngine';
import type { SessionFeed } from '../channel/SessionFeed';

/** Sends each shot of the feed's session through the channel once, while the coach is watching. */
export function createShotRelay(database: Database, feed: SessionFeed, clientId: string): RowRelay {
  // The channel cannot change a stored shot, so a later write of one is left to sync.
  const seenIds = new Set<string>();
  return async (rowId) => {
    if (seenIds.has(rowId)) return false;
    seenIds.add(rowId);
    if (!feed.store.getState().presence?.isCoachWatching) return false;
    const shot = await shotsTable.findRow(database, rowId);
    const motion = await shotMotionsTable.findRow(database, rowId);
    if (shot?.sessionId !== feed.sessionId || !motion) return false;
    feed.sendEvent({ type: 'shot', clientId, shot, motion });
    return true;
  };
}
