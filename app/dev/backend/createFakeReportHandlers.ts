import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import type { DateRange, reportEndpoints, SquadQuery } from '@cricket/core/contracts/report';
import { toTrendSession } from '@cricket/core/insights/assessTrend';
import { buildReport, type ReportInput } from '@cricket/core/reports/buildReport';
import { buildSquadRow, getSquadPeriods } from '@cricket/core/reports/buildSquadRow';
import { getPeriods } from '@cricket/core/reports/periods';
import type { FakeAccess } from './FakeAccess';
import type { FakeGoals } from './FakeGoals';
import type { FakeSessions } from './FakeSessions';

interface ReportFakes {
  access: FakeAccess;
  sessions: FakeSessions;
  goals: FakeGoals;
}

export function createFakeReportHandlers(fakes: ReportFakes): HandlersOf<typeof reportEndpoints> {
  const { goals } = fakes;

  function getInput(
    viewerId: string,
    playerId: string,
    { parameter, region }: SquadQuery,
    periods: DateRange[],
  ): ReportInput {
    const sessions = fakes.sessions
      .getVisibleSessions(viewerId, playerId)
      .map((session) => toTrendSession(session, parameter));
    return { periods, region, sessions, judgedGoals: goals.judgeGoals(viewerId, playerId) };
  }

  return {
    getReport({ userId, params: { playerId }, query }) {
      const periods = getPeriods(query, goals.getPlayerDate(playerId));
      return buildReport(getInput(userId, playerId, query, periods));
    },

    getSquadReport({ userId, query }) {
      const playerIds = fakes.access.getLinkedPlayerIds(userId);
      if (playerIds.length === 0) return { periods: [], rows: [] };
      const dates = playerIds.map((id) => goals.getPlayerDate(id));
      const periods = getSquadPeriods(query.interval, dates);
      const rows = playerIds.map((id, index) =>
        buildSquadRow(id, getInput(userId, id, query, periods), dates[index]),
      );
      return { periods, rows };
    },
  };
}
