import { formatChaseAnnouncement } from '@cricket/core/announcements/shotAnnouncement';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { useShotAnnouncement } from './useShotAnnouncement';

/** Speaks only the state of the chase after each shot, for a coach who is watching. */
export function useChaseAnnouncement({ session, shots }: SessionWithShots): void {
  useShotAnnouncement(shots, () => formatChaseAnnouncement(session.chase, shots));
}
