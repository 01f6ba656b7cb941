import type { Session } from '@cricket/core/contracts/session';
import { getShotPriority } from '@cricket/core/sync/priority';
import { useStore } from 'zustand';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useServices } from '../services/Services';
import { getErrorMessage } from '../ui/getErrorMessage';
import { observeRejectedEntries } from './pushQueries';
import { useSyncEngine } from './SyncProvider';

export type SessionSyncState =
  'live' | 'interrupted' | 'waiting' | 'syncing' | 'failed' | 'restoring' | 'synced';

export interface SyncStatus {
  isOnline: boolean;
  /** Null while unknown. */
  isRestoring: boolean | null;
  /** Being offline is not a failure. */
  failureMessage: string | undefined;
  getSessionSyncState(session: Session): SessionSyncState;
}

export function useSyncStatus(): SyncStatus {
  const { isSyncing, isRestoring, scanPriority, error } = useStore(useSyncEngine().store);
  const { isOnline } = useStore(useServices().network);
  const { data: rejectedEntries = [] } = useDatabaseQuery(observeRejectedEntries);
  const errorMessage = isOnline
    ? getErrorMessage(error, 'Nothing has been lost. Try again.')
    : undefined;

  function getSessionSyncState({ id, state, startedAt }: Session): SessionSyncState {
    const isIncomplete = scanPriority !== null && getShotPriority({ startedAt }) <= scanPriority;
    if (state === 'synced' && isRestoring && isIncomplete) return 'restoring';
    if (state !== 'ended') return state;
    if (rejectedEntries.some(({ sessionId }) => sessionId === id)) return 'failed';
    if (isSyncing) return 'syncing';
    return errorMessage ? 'failed' : 'waiting';
  }

  const failureMessage = rejectedEntries[0]?.rejectionMessage ?? errorMessage;
  return { isOnline, isRestoring, failureMessage, getSessionSyncState };
}
