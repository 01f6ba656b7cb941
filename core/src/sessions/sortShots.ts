import type { Shot } from '../contracts/shot';

/** Returns `shots` in the order played. */
export function sortShots<Item extends Pick<Shot, 'timestamp' | 'seq'>>(shots: Item[]): Item[] {
  return [...shots].sort((a, b) => a.timestamp - b.timestamp || a.seq - b.seq);
}
