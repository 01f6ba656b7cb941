import type { PullCursor, PullRequest } from '../contracts/sync';

/**
 * Returns the cursor after a page of `entries`. A finished scan advances only to the version at which
 * it started, so the next scan finds each row that changed behind its position.
 */
export function advanceCursor(
  { cursor, maxRowCount }: PullRequest,
  entries: { priority: number; rowId: string }[],
  playerVersion: number,
): PullCursor {
  const startVersion = cursor.scan?.startVersion ?? playerVersion;
  if (entries.length < maxRowCount) return { version: startVersion, scan: null };
  const { priority, rowId } = entries[entries.length - 1];
  return { version: cursor.version, scan: { startVersion, priority, rowId } };
}
