import { hasErrorCode } from '@cricket/core/contracts/ApiError';
import type { ResponseOf } from '@cricket/core/contracts/endpoint';
import type { sessionEndpoints } from '@cricket/core/contracts/session';
import type { ShotMotion } from '@cricket/core/contracts/shot';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getPlayerQueryKey } from './playerQueries';
import { useCoachingApi } from './useCoachingApi';

/** Null replaces the cached data, whereas an error would leave it on screen. */
function replaceNotFoundWithNull(error: unknown): null {
  if (hasErrorCode(error, 'notFound')) return null;
  throw error;
}

/** A linked player's session. Loads nothing without a `playerId`. `data` is null once it is deleted or no longer shared. */
export function useSharedSession(
  playerId: string | undefined,
  sessionId: string,
): UseQueryResult<ResponseOf<typeof sessionEndpoints.getSession> | null> {
  const api = useCoachingApi();
  return useQuery({
    queryKey: getPlayerQueryKey(playerId, 'session', sessionId),
    queryFn: playerId
      ? () => api.getSession({ params: { sessionId } }).catch(replaceNotFoundWithNull)
      : skipToken,
  });
}

/** The motion of a linked player's shot. Loads nothing without both ids. The previous motion is its placeholder. */
export function useSharedMotion(
  playerId: string | undefined,
  shotId: string | null,
): UseQueryResult<ShotMotion | null> {
  const api = useCoachingApi();
  return useQuery({
    queryKey: getPlayerQueryKey(playerId, 'motion', shotId),
    queryFn:
      playerId && shotId
        ? () => api.getShotMotion({ params: { shotId } }).catch(replaceNotFoundWithNull)
        : skipToken,
    // A motion never changes, so invalidating the player's queries does not fetch it again.
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
}
