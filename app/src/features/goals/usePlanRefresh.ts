import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSyncEngine } from '../../sync/SyncProvider';
import { invalidatePlans } from './planWrites';

const REFRESH_INTERVAL_MS = 15_000;

/** Refreshes while the screen is focused. No push announces a coach's edit to a player, or a player's midnight to a coach. */
export function usePlanRefresh(): void {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      function refreshPlans(): void {
        void engine.requestSync();
        void invalidatePlans(queryClient);
      }
      refreshPlans();
      const interval = setInterval(refreshPlans, REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [engine, queryClient]),
  );
}
