import type { Session } from '@cricket/core/contracts/session';
import { locateShot, type ClipShot } from '../clips';
import type { PlayableClip, SessionFootage } from '../useSessionFootage';

export interface ComparedShot extends ClipShot {
  session: Session;
  clip: PlayableClip;
}

export type ComparedShots = [first: ComparedShot, second: ComparedShot];

export function findComparedShot(
  { session, clips }: SessionFootage,
  shotId: string,
): ComparedShot | null {
  const location = locateShot(clips, shotId);
  if (!location) return null;
  const clip = clips[location.clipIndex];
  return { ...clip.shots[location.shotIndex], session, clip };
}
