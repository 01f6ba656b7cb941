import type { LocalDate } from '@cricket/core/calendar/localDate';
import { getCurrentAverage, getCurrentAverageDates } from '@cricket/core/goals/currentAverage';
import { toSessionSums } from '@cricket/core/goals/sessionSum';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { useQuery } from '@tanstack/react-query';
import { observeSessionsBetween } from '../../../database/sessionReads';
import { useDatabaseQuery } from '../../../database/useDatabaseQuery';
import type { QueryState } from '../../../ui/QueryView';
import { PLAYERS_QUERY_KEY } from '../../coaching/playerQueries';
import { useUser } from '../../profile/useUser';
import { usePlanApi } from '../usePlanApi';

/** By player id. Null for a player without recent shots. */
export type Averages = Record<string, number | null>;

/** Returns the user's own average if `isOwn`, and otherwise those of the linked players. */
export function useCurrentAverages(
  parameter: ParameterName,
  isOwn: boolean,
  today: LocalDate,
): QueryState<Averages> {
  const api = usePlanApi();
  const { id: userId } = useUser();
  const { startDate, endDate } = getCurrentAverageDates(today);
  const sessionsQuery = useDatabaseQuery(observeSessionsBetween, startDate, endDate);
  const squadQuery = useQuery({
    queryKey: [...PLAYERS_QUERY_KEY, 'currentAverages', parameter],
    enabled: !isOwn,
    queryFn: async () => (await api.listCurrentAverages({ query: { parameter } })).averages,
  });
  if (!isOwn) return squadQuery;
  const sums = sessionsQuery.data && toSessionSums(sessionsQuery.data, parameter);
  return { ...sessionsQuery, data: sums && { [userId]: getCurrentAverage(sums, today) } };
}
