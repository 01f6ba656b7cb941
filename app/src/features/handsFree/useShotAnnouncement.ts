import { isBacklogShot } from '@cricket/core/announcements/shotAnnouncement';
import type { Shot } from '@cricket/core/contracts/shot';
import { useEffect, useRef } from 'react';
import { useSpeakText } from './useSpeakText';

/** Speaks `formatAnnouncement()` once when the last of `shots` is new and has just been played. */
export function useShotAnnouncement(shots: Shot[], formatAnnouncement: () => string | null): void {
  const speakText = useSpeakText();
  const latestShot = shots.at(-1);
  const lastSeenTimestamp = useRef(latestShot?.timestamp ?? -Infinity);

  useEffect(() => {
    if (!latestShot || latestShot.timestamp <= lastSeenTimestamp.current) return;
    lastSeenTimestamp.current = latestShot.timestamp;
    if (isBacklogShot(latestShot, Date.now())) return;
    const announcement = formatAnnouncement();
    if (announcement) speakText(announcement);
  }, [latestShot, formatAnnouncement, speakText]);
}
