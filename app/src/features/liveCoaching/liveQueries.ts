import type { LiveSession, Message } from '@cricket/core/contracts/live';
import type { Session } from '@cricket/core/contracts/session';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../services/Services';
import { getPlayerQueryKey } from '../coaching/playerQueries';
import { useCoachingApi } from '../coaching/useCoachingApi';
import { usePlayerNames } from '../coaching/usePlayerNames';
import { useUser } from '../profile/useUser';

export const LIVE_SESSIONS_QUERY_KEY = ['liveSessions'];

export interface LivePlayer extends LiveSession {
  displayName: string;
}

export interface SessionTarget {
  playerId: string;
  sessionId: string;
}

export function toSessionTarget({ id, playerId }: Session): SessionTarget {
  return { playerId, sessionId: id };
}

/** The coach's players who are batting now, earliest starter first. Empty while that is unknown. */
export function useLivePlayers(): LivePlayer[] {
  const api = useCoachingApi();
  const { isOnline } = useStore(useServices().network);
  const playerNames = usePlayerNames();
  const query = useQuery({
    queryKey: LIVE_SESSIONS_QUERY_KEY,
    queryFn: async () => (await api.listLiveSessions()).liveSessions,
    // An unobserved copy is never refetched, so it could keep a revoked player's session.
    gcTime: 0,
  });
  if (!isOnline || !query.isSuccess) return [];
  return query.data.flatMap((liveSession) => {
    const displayName = playerNames.get(liveSession.session.playerId);
    return displayName ? [{ ...liveSession, displayName }] : [];
  });
}

export function useConversation({ id: sessionId, playerId }: Session): UseQueryResult<Message[]> {
  const api = useCoachingApi();
  const isOwnSession = useUser().id === playerId;
  return useQuery({
    queryKey: isOwnSession
      ? ['conversation', sessionId]
      : getPlayerQueryKey(playerId, 'conversation', sessionId),
    queryFn: async () => (await api.listMessages({ params: { sessionId } })).messages,
  });
}
