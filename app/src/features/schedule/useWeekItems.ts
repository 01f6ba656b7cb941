import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import { selectWeekItems } from '@cricket/core/schedule/selectWeekItems';
import { useQuery } from '@tanstack/react-query';
import { observeSeriesOfWeek } from '../../database/scheduleItems';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import type { QueryState } from '../../ui/QueryView';
import { getPlayerQueryKey, PLAYERS_QUERY_KEY } from '../coaching/playerQueries';
import { usePlanApi } from '../goals/usePlanApi';
import { useUser } from '../profile/useUser';

/** Reads the user's own items from the phone, and a linked player's or the squad's (null) from the server. */
export function useWeekItems(
  playerId: string | null,
  weekStart: LocalDate,
): QueryState<WeekItem[]> {
  const api = usePlanApi();
  const isOwn = playerId === useUser().id;
  const ownQuery = useDatabaseQuery(observeSeriesOfWeek, weekStart);
  const scopeKey = playerId === null ? PLAYERS_QUERY_KEY : getPlayerQueryKey(playerId);
  const linkedQuery = useQuery({
    queryKey: [...scopeKey, 'schedule', weekStart],
    enabled: !isOwn,
    queryFn: () =>
      playerId === null
        ? api.listSquadSchedule({ query: { weekStart } })
        : api.listPlayerSchedule({ params: { playerId }, query: { weekStart } }),
    select: ({ items }) => items,
  });
  if (!isOwn) return linkedQuery;
  return { ...ownQuery, data: ownQuery.data && selectWeekItems(ownQuery.data, weekStart) };
}
