import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { JudgedGoal } from '@cricket/core/contracts/goal';
import { sortGoals } from '@cricket/core/goals/goalProgress';
import type { Database } from '@nozbe/watermelondb';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { map, NEVER, type Observable } from 'rxjs';
import { observeJudgedGoals } from '../../database/goals';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { QueryState } from '../../ui/QueryView';
import { useToday } from '../../ui/useToday';
import { getPlayerQueryKey, PLAYERS_QUERY_KEY } from '../coaching/playerQueries';
import { useUser } from '../profile/useUser';
import { usePlanApi } from './usePlanApi';

export interface PlayerGoals {
  goals: JudgedGoal[];
  /** In the player's time zone. */
  today: LocalDate;
}

function observeOwnGoals(
  database: Database,
  isEnabled: boolean,
  today: LocalDate,
): Observable<PlayerGoals> {
  if (!isEnabled) return NEVER;
  return observeJudgedGoals(database, today).pipe(
    map((goals) => ({ goals: sortGoals(goals), today })),
  );
}

/** Never loads for the user's own id. */
export function useLinkedPlayerGoals(playerId: string): UseQueryResult<PlayerGoals> {
  const api = usePlanApi();
  return useQuery({
    queryKey: getPlayerQueryKey(playerId, 'goals'),
    enabled: playerId !== useUser().id,
    queryFn: async () => {
      const { goals, today } = await api.listPlayerGoals({ params: { playerId } });
      return { goals: sortGoals(goals), today };
    },
  });
}

/** Reads the user's own goals from the phone, and a linked player's from the server. */
export function usePlayerGoals(playerId: string): QueryState<PlayerGoals> {
  const isOwn = playerId === useUser().id;
  const ownQuery = useDatabaseQuery(observeOwnGoals, isOwn, useToday());
  const linkedQuery = useLinkedPlayerGoals(playerId);
  return isOwn ? ownQuery : linkedQuery;
}

export function useSquadGoals(): UseQueryResult<JudgedGoal[]> {
  const api = usePlanApi();
  return useQuery({
    queryKey: [...PLAYERS_QUERY_KEY, 'goals'],
    queryFn: async () => sortGoals((await api.listSquadGoals()).goals),
  });
}
