const SEQ_RANGE = 2 ** 16;
export const UPTIME_RANGE_MS = 2 ** 32;

/** Returns the `seq` that comes `count` messages after `seq`, across the wrap. */
export function addToSeq(seq: number, count: number): number {
  return wrapCounter(seq + count, SEQ_RANGE);
}

/** Returns the shortest signed distance across the wrap: positive when `toSeq` is newer. */
export function getSeqDistance(fromSeq: number, toSeq: number): number {
  return getCounterDistance(fromSeq, toSeq, SEQ_RANGE);
}

/** Returns the shortest signed distance across the wrap: positive when `toMs` is later. */
export function getUptimeDistance(fromMs: number, toMs: number): number {
  return getCounterDistance(fromMs, toMs, UPTIME_RANGE_MS);
}

function getCounterDistance(from: number, to: number, range: number): number {
  return wrapCounter(to - from + range / 2, range) - range / 2;
}

function wrapCounter(value: number, range: number): number {
  return ((value % range) + range) % range;
}
