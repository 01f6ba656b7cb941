import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/Services';
import { useCoachRefresh } from './coachQueries';

/** Refreshes the remembered coach at sign-in, on reconnect and on return to the foreground. */
export function CoachingRefresher(): null {
  const { network } = useServices();
  const { refetch } = useCoachRefresh();
  useEffect(() => network.subscribe(({ isOnline }) => isOnline && refetch()), [network, refetch]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return null;
}
