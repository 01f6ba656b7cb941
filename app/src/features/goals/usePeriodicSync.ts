import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSyncEngine } from '../../sync/SyncProvider';

const SYNC_INTERVAL_MS = 15_000;

/** Syncs while the screen is focused, because no push announces a coach's edit to a player. */
export function usePeriodicSync(): void {
  const engine = useSyncEngine();
  useFocusEffect(
    useCallback(() => {
      void engine.requestSync();
      const interval = setInterval(() => void engine.requestSync(), SYNC_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [engine]),
  );
}
