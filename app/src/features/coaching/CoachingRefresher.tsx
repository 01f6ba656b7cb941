import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsInBackground } from '../../lifecycle/useIsInBackground';
import { useServices } from '../../services/Services';
import { useSquadSubscription } from '../liveCoaching/coach/useSquadSubscription';
import { useCoachRefresh } from './coachQueries';
import { usePlayers } from './playerQueries';

/** Keeps the user's coach, and a coach's players, current for as long as the account is signed in. */
export function CoachingRefresher(): null {
  const { isOnline } = useStore(useServices().network);
  const isInBackground = useIsInBackground();
  const { refetch } = useCoachRefresh();
  useEffect(() => {
    if (isOnline && !isInBackground) void refetch({ cancelRefetch: false });
  }, [isOnline, isInBackground, refetch]);

  useSquadSubscription();
  // Observed on every screen, because its refetch clears a player who unlinked while the coach was offline.
  usePlayers();
  return null;
}
