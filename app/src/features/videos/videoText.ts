import type { ClipShot } from './clips';

export const NO_SHOTS_MESSAGE = 'No shots found in this recording';

/** "0.4 MB", "742 MB", "1.3 GB". */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.max(0.1, byteCount / 1e6);
  if (megabytes < 9.95) return `${megabytes.toFixed(1)} MB`;
  if (megabytes < 999.5) return `${megabytes.toFixed(0)} MB`;
  return `${(megabytes / 1000).toFixed(1)} GB`;
}

/** Formats a time that counts from impact: "−0.35 s", "0.00 s", "+1.5 s". */
export function formatImpactOffset(offsetMs: number, decimalCount: number): string {
  const seconds = (Math.abs(offsetMs) / 1000).toFixed(decimalCount);
  if (Number(seconds) === 0) return `${seconds} s`;
  return `${offsetMs < 0 ? '−' : '+'}${seconds} s`;
}

/** "Shot 7", or "Shots 7–9" for a merged clip. */
export function getClipTitle(shots: ClipShot[]): string {
  return shots.length === 1
    ? `Shot ${shots[0].shotNumber}`
    : `Shots ${shots[0].shotNumber}–${shots[shots.length - 1].shotNumber}`;
}
