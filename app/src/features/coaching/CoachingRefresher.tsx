import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/Services';
import { useSquadSubscription } from '../liveCoaching/coach/useSquadSubscription';
import { useIsInForeground } from '../liveCoaching/useIsInForeground';
import { useCoachRefresh } from './coachQueries';
import { usePlayers } from './playerQueries';

/** Keeps the user's coach, and a coach's players, current for as long as the account is signed in. */
export function CoachingRefresher(): null {
  const { isOnline } = useStore(useServices().network);
  const isInForeground = useIsInForeground();
  const { refetch } = useCoachRefresh();
  useEffect(() => {
    if (isOnline && isInForeground) void refetch({ cancelRefetch: false });
  }, [isOnline, isInForeground, refetch]);

  useSquadSubscription();
  // Observed on every screen, because its refetch clears a player who unlinked while the coach was offline.
  usePlayers();
  return null;
}
