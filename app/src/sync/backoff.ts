const REQUEST_DELAYS = { firstDelayMs: 2000, maxDelayMs: 300_000 };

/** Doubles with each failure. `jitter`, from 0 to 1, selects between half and all of that delay. */
export function getBackoffDelayMs(
  failureCount: number,
  jitter: number,
  { firstDelayMs, maxDelayMs } = REQUEST_DELAYS,
): number {
  const delayMs = Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
  return (delayMs * (1 + jitter)) / 2;
}
