const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. `jitter`, from 0 to 1, selects between half and all of that delay. */
export function getBackoffDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}
