import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { JudgedGoal } from '@cricket/core/contracts/goal';
import { sortGoals } from '@cricket/core/goals/goalProgress';
import type { Database } from '@nozbe/watermelondb';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { combineLatest, map, NEVER, type Observable } from 'rxjs';
import { goalsTable, observeJudgedGoals, type GoalFilter } from '../../database/goals';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { QueryState } from '../../ui/QueryView';
import { useToday } from '../../ui/useToday';
import { getPlayerQueryKey, PLAYERS_QUERY_KEY } from '../coaching/playerQueries';
import { useUser } from '../profile/useUser';
import { usePlanApi } from './usePlanApi';

/** The squad channel announces every change to a coach, except the end of a player's day. */
const REFETCH_INTERVAL_MS = 5 * 60_000;

export interface PlayerGoals {
  goals: JudgedGoal[];
  /** Includes the goals that a filter left out. */
  totalCount: number;
  /** In the player's time zone. */
  today: LocalDate;
}

function observeOwnGoals(
  database: Database,
  isEnabled: boolean,
  today: LocalDate,
  filter: GoalFilter,
): Observable<PlayerGoals> {
  if (!isEnabled) return NEVER;
  return combineLatest([
    observeJudgedGoals(database, today, filter),
    goalsTable.observeRowCount(database),
  ]).pipe(map(([goals, totalCount]) => ({ goals: sortGoals(goals), totalCount, today })));
}

/** Never loads for the user's own id. */
export function useLinkedPlayerGoals(playerId: string): UseQueryResult<PlayerGoals> {
  const api = usePlanApi();
  return useQuery({
    queryKey: getPlayerQueryKey(playerId, 'goals'),
    enabled: playerId !== useUser().id,
    refetchInterval: REFETCH_INTERVAL_MS,
    queryFn: async () => {
      const { goals, today } = await api.listPlayerGoals({ params: { playerId } });
      return { goals: sortGoals(goals), totalCount: goals.length, today };
    },
  });
}

/** Reads the user's own goals that match `filter` from the phone, or all of a linked player's from the server. */
export function usePlayerGoals(playerId: string, filter: GoalFilter = {}): QueryState<PlayerGoals> {
  const isOwn = playerId === useUser().id;
  const ownQuery = useDatabaseQuery(observeOwnGoals, isOwn, useToday(), filter);
  const linkedQuery = useLinkedPlayerGoals(playerId);
  return isOwn ? ownQuery : linkedQuery;
}

export function useSquadGoals(): UseQueryResult<JudgedGoal[]> {
  const api = usePlanApi();
  return useQuery({
    queryKey: [...PLAYERS_QUERY_KEY, 'goals'],
    refetchInterval: REFETCH_INTERVAL_MS,
    queryFn: async () => sortGoals((await api.listSquadGoals()).goals),
  });
}
