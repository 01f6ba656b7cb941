import { getMonthStart, type LocalDate } from '@cricket/core/calendar/localDate';
import type { Goal, JudgedGoal } from '@cricket/core/contracts/goal';
import type { DateRange, SquadQuery } from '@cricket/core/contracts/report';
import { judgeGoal } from '@cricket/core/goals/judgeGoal';
import type { ReportInput } from '@cricket/core/reports/buildReport';
import { joinPeriods } from '@cricket/core/reports/periods';
import type { QueryExecutor } from '../database/database';
import { getSessionSums, type SumRange } from '../goals/getSessionSums';
import { getGoals } from '../goals/goalReads';
import { getTrendSessions } from './queries';

interface ReportRequest extends Pick<SquadQuery, 'parameter' | 'region'> {
  viewerId: string;
  /** Today's date for each player, by player id. */
  playerDates: Record<string, LocalDate>;
  periods: DateRange[];
}

/** Starts on the first of a month, because a month that ends within `range` can begin before it. */
function getSumRange(
  { playerId, parameter, startDate, endDate }: Goal,
  range: DateRange,
): SumRange {
  const monthStart = getMonthStart(range.firstDate);
  return {
    playerId,
    parameter,
    startDate: startDate > monthStart ? startDate : monthStart,
    endDate: endDate < range.lastDate ? endDate : range.lastDate,
  };
}

/** Reads only the sessions that decide the goal periods which end within `periods`. */
async function judgeGoalsWithin(
  database: QueryExecutor,
  { viewerId, playerDates, periods }: ReportRequest,
): Promise<JudgedGoal[]> {
  const goals = await getGoals(database, Object.keys(playerDates));
  const sumRanges = goals.map((goal) => getSumRange(goal, joinPeriods(periods)));
  const sums = await getSessionSums(database, viewerId, sumRanges);
  return goals.map((goal, index) => judgeGoal(goal, sums[index], playerDates[goal.playerId]));
}

/** Returns the inputs by player id. The caller checks that the viewer has access to the players. */
export async function loadReportInputs(
  database: QueryExecutor,
  request: ReportRequest,
): Promise<Record<string, ReportInput>> {
  const { viewerId, playerDates, periods, parameter, region } = request;
  const playerIds = Object.keys(playerDates);
  const [sessionsByPlayerId, allGoals] = await Promise.all([
    getTrendSessions(database, { viewerId, playerIds, parameter, range: joinPeriods(periods) }),
    judgeGoalsWithin(database, request),
  ]);
  return Object.fromEntries(
    playerIds.map((playerId) => {
      const judgedGoals = allGoals.filter(({ goal }) => goal.playerId === playerId);
      return [playerId, { periods, region, sessions: sessionsByPlayerId[playerId], judgedGoals }];
    }),
  );
}
