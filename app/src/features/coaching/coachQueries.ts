import type { Coach } from '@cricket/core/contracts/coaching';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { observeCoach, saveCoach } from '../../database/coach';
import { useDatabase, useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useCoachingApi } from './useCoachingApi';

export const COACH_QUERY_KEY = ['coach'];

/** The user's coach as this phone remembers it, so it needs no network. Undefined while it is read. */
export function useCoach(): Coach | null | undefined {
  return useDatabaseQuery(observeCoach).data;
}

/** Asks the server for the user's coach, and stores the answer for `useCoach`. */
export function useCoachRefresh(): UseQueryResult<Coach | null> {
  const api = useCoachingApi();
  const database = useDatabase();
  return useQuery({
    queryKey: COACH_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const { coach } = await api.getCoach();
      if (!signal.aborted) await saveCoach(database, coach);
      return coach;
    },
  });
}

/** Returns a function that stores a change of coach. It cancels a refresh in flight, whose answer is older. */
export function useSaveCoach(): (coach: Coach | null) => Promise<void> {
  const queryClient = useQueryClient();
  const database = useDatabase();
  return async (coach) => {
    await queryClient.cancelQueries({ queryKey: COACH_QUERY_KEY });
    await saveCoach(database, coach);
    queryClient.setQueryData(COACH_QUERY_KEY, coach);
  };
}
