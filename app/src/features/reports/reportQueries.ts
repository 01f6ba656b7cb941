import type { LocalDate } from '@cricket/core/calendar/localDate';
import {
  reportEndpoints,
  type Report,
  type ReportQuery,
  type SquadQuery,
  type SquadReport,
} from '@cricket/core/contracts/report';
import { toTrendSession } from '@cricket/core/insights/assessTrend';
import { buildReport } from '@cricket/core/reports/buildReport';
import { getPeriods, joinPeriods } from '@cricket/core/reports/periods';
import type { Database } from '@nozbe/watermelondb';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { combineLatest, map, type Observable } from 'rxjs';
import { observeJudgedGoals } from '../../database/goals';
import { observeSessionsBetween } from '../../database/sessionReads';
import { useApi } from '../../services/useApi';
import { getPlayerQueryKey, PLAYERS_QUERY_KEY } from '../coaching/playerQueries';

/** A report stays on screen while the next one loads, so it carries the query that labels it. */
export type LoadedReport = Report & { query: ReportQuery };
export type LoadedSquadReport = SquadReport & { query: SquadQuery };

export function observeOwnReport(
  database: Database,
  query: ReportQuery,
  today: LocalDate,
): Observable<LoadedReport> {
  const periods = getPeriods(query, today);
  const { firstDate, lastDate } = joinPeriods(periods);
  return combineLatest({
    sessions: observeSessionsBetween(database, firstDate, lastDate).pipe(
      map((sessions) => sessions.map((session) => toTrendSession(session, query.parameter))),
    ),
    judgedGoals: observeJudgedGoals(database, today, { minEndDate: firstDate }),
  }).pipe(map((rows) => ({ ...buildReport({ ...rows, periods, region: query.region }), query })));
}

export function usePlayerReport(
  playerId: string,
  query: ReportQuery,
): UseQueryResult<LoadedReport> {
  const api = useApi(reportEndpoints);
  return useQuery({
    queryKey: getPlayerQueryKey(playerId, 'report', query),
    queryFn: async () => ({ ...(await api.getReport({ params: { playerId }, query })), query }),
    placeholderData: keepPreviousData,
  });
}

export function useSquadReport(query: SquadQuery): UseQueryResult<LoadedSquadReport> {
  const api = useApi(reportEndpoints);
  return useQuery({
    queryKey: [...PLAYERS_QUERY_KEY, 'report', query],
    queryFn: async () => ({ ...(await api.getSquadReport({ query })), query }),
    placeholderData: keepPreviousData,
  });
}
