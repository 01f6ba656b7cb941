import type { SensorStatus } from './controlMessages';
import { addToSeq, getSeqDistance } from './counters';

/** Which messages of one sensor boot the phone has received. */
export interface FetchCursor {
  bootId: number;
  newestSeq: number;
  /** The messages up to `newestSeq` that have not arrived, oldest first. */
  missingSeqs: number[];
}

/** Continues `previous` if it belongs to the same boot. Otherwise every stored message is missing. */
export function resumeCursor(previous: FetchCursor | null, status: SensorStatus): FetchCursor {
  const { bootId, newestSeq, storedCount } = status;
  // A cursor more than half the range of `seq` behind appears to be ahead.
  const isResumable =
    previous?.bootId === bootId && getSeqDistance(previous.newestSeq, newestSeq) >= 0;
  const start = isResumable
    ? previous
    : { bootId, newestSeq: addToSeq(newestSeq, -storedCount), missingSeqs: [] };
  return advanceCursor(start, newestSeq);
}

/** Marks every message after the cursor, up to `newestSeq`, as missing. Never moves back. */
export function advanceCursor(cursor: FetchCursor, newestSeq: number): FetchCursor {
  const newCount = getSeqDistance(cursor.newestSeq, newestSeq);
  if (newCount <= 0) return cursor;
  const newSeqs = Array.from({ length: newCount }, (_, index) =>
    addToSeq(cursor.newestSeq, index + 1),
  );
  return { ...cursor, newestSeq, missingSeqs: [...cursor.missingSeqs, ...newSeqs] };
}

export function removeMissingSeqs(cursor: FetchCursor, seqs: number[]): FetchCursor {
  const removedSeqs = new Set(seqs);
  return { ...cursor, missingSeqs: cursor.missingSeqs.filter((seq) => !removedSeqs.has(seq)) };
}

/** True for the next message and for a missing one. False for a duplicate, and after a gap. */
export function isExpectedSeq(cursor: FetchCursor, seq: number): boolean {
  return seq === addToSeq(cursor.newestSeq, 1) || cursor.missingSeqs.includes(seq);
}

export function getOldestStoredSeq({ newestSeq, storedCount }: SensorStatus): number {
  return addToSeq(newestSeq, 1 - storedCount);
}

/** Returns the missing messages that the sensor no longer holds. */
export function getOverwrittenSeqs(cursor: FetchCursor, status: SensorStatus): number[] {
  const oldestSeq = getOldestStoredSeq(status);
  return cursor.missingSeqs.filter((seq) => getSeqDistance(oldestSeq, seq) < 0);
}
