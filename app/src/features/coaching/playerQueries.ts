import type { Player } from '@cricket/core/contracts/coaching';
import type { Session, SessionCursor } from '@cricket/core/contracts/session';
import {
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useUser } from '../profile/useUser';
import { useCoachingApi } from './useCoachingApi';

/** Also the start of the key of every query over a coach's whole squad. */
export const PLAYERS_QUERY_KEY = ['players'];
export const ALL_PLAYER_QUERIES_KEY = ['player'];

/** Every query that holds one player's data for a coach must use this key, so that revoking the link clears it. */
export function getPlayerQueryKey(playerId: string | undefined, ...parts: unknown[]): unknown[] {
  return [...ALL_PLAYER_QUERIES_KEY, playerId, ...parts];
}

/** Resets every query that can hold data of a player who is not among `players`. An open screen loses that data too. */
export function clearUnlinkedPlayers(queryClient: QueryClient, players: Player[]): void {
  const linkedIds = new Set<unknown>(players.map(({ id }) => id));
  void queryClient.resetQueries({
    queryKey: ALL_PLAYER_QUERIES_KEY,
    predicate: ({ queryKey: [, playerId], state }) =>
      !linkedIds.has(playerId) && state.data !== undefined,
  });

  const previousPlayers = queryClient.getQueryData<Player[]>(PLAYERS_QUERY_KEY) ?? [];
  if (previousPlayers.every(({ id }) => linkedIds.has(id))) return;
  void queryClient.resetQueries({
    queryKey: PLAYERS_QUERY_KEY,
    predicate: ({ queryKey }) => queryKey.length > PLAYERS_QUERY_KEY.length,
  });
}

/** The coach's linked players, sorted by name. Never loads for a user whose role is player. */
export function usePlayers(): UseQueryResult<Player[]> {
  const api = useCoachingApi();
  return useQuery({
    queryKey: PLAYERS_QUERY_KEY,
    enabled: useUser().role === 'coach',
    queryFn: async ({ client }) => {
      const { players } = await api.listPlayers();
      clearUnlinkedPlayers(client, players);
      const { compare } = new Intl.Collator('en');
      return players.sort((a, b) => compare(a.displayName, b.displayName));
    },
  });
}

/** Newest first. */
export function usePlayerSessions(playerId: string): UseInfiniteQueryResult<Session[]> {
  const api = useCoachingApi();
  return useInfiniteQuery({
    queryKey: getPlayerQueryKey(playerId, 'sessions'),
    queryFn: ({ pageParam: cursor }) =>
      api.listSessions({ params: { playerId }, query: { cursor } }),
    initialPageParam: undefined as SessionCursor | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ sessions }) => sessions),
  });
}
