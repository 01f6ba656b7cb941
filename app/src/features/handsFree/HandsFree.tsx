import {
  isLatestShotPersonalBest,
  MIN_SHOTS_BEFORE_PERSONAL_BEST,
} from '@cricket/core/announcements/personalBest';
import { formatShotAnnouncement } from '@cricket/core/announcements/shotAnnouncement';
import { EMPTY_STATISTICS, mergeStatistics } from '@cricket/core/sessions/statistics';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { observeFastestSummaries } from '../../database/sessionHistory';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useKeepAwake } from '../../services/useKeepAwake';
import { useSyncEngine } from '../../sync/SyncProvider';
import { useUser } from '../profile/useUser';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { PersonalBestBanner } from './PersonalBestBanner';
import { useSensorAnnouncements } from './useSensorAnnouncements';
import { useShotAnnouncement } from './useShotAnnouncement';
import { useSpeechPreferences } from './useSpeechPreferences';

/** Announces a live session and keeps the screen on. It is visible only after a personal best. */
export function HandsFree({ session, shots }: SessionWithShots): ReactNode {
  const { speedUnit } = useUser();
  const { spokenParameter } = useSpeechPreferences();
  // Every summary has at least one shot, so this many are enough to reach the minimum shot count.
  const { data: history } = useDatabaseQuery(
    observeFastestSummaries,
    session.id,
    MIN_SHOTS_BEFORE_PERSONAL_BEST,
  );
  const isRestoring = useStore(useSyncEngine().store, (state) => state.isRestoring);
  const isPersonalBest =
    !isRestoring &&
    history !== undefined &&
    isLatestShotPersonalBest(shots, history.reduce(mergeStatistics, EMPTY_STATISTICS));

  useKeepAwake();
  useSensorAnnouncements();
  useShotAnnouncement(shots, () =>
    formatShotAnnouncement({ session, shots, spokenParameter, speedUnit, isPersonalBest }),
  );

  if (!isPersonalBest) return null;
  const { id, params } = shots[shots.length - 1];
  return <PersonalBestBanner key={id} speedKmh={params.maxBatSpeed} />;
}
