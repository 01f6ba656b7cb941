import { reportEndpoints } from '@cricket/core/contracts/report';
import { buildReport } from '@cricket/core/reports/buildReport';
import { buildSquadRow, getSquadPeriods } from '@cricket/core/reports/buildSquadRow';
import { getPeriods } from '@cricket/core/reports/periods';
import type { FastifyInstance } from 'fastify';
import { requireAccess } from '../access/requireAccess';
import type { Dependencies } from '../dependencies';
import { getLinkedPlayerIds } from '../goals/linkedPlayers';
import { getPlayerDates } from '../goals/timeZoneQueries';
import { registerEndpoints } from '../http/registerEndpoints';
import { loadReportInputs } from './loadReportInputs';

export function registerReportRoutes(server: FastifyInstance, dependencies: Dependencies): void {
  const { database, getTime } = dependencies;

  registerEndpoints(server, dependencies, reportEndpoints, {
    async getReport({ userId: viewerId, params: { playerId }, query }) {
      await requireAccess(database, viewerId, playerId);
      const playerDates = await getPlayerDates(database, [playerId], getTime());
      const periods = getPeriods(query, playerDates[playerId]);
      const inputs = await loadReportInputs(database, { ...query, viewerId, playerDates, periods });
      return buildReport(inputs[playerId]);
    },

    async getSquadReport({ userId: viewerId, query }) {
      const playerIds = await getLinkedPlayerIds(database, viewerId);
      if (playerIds.length === 0) return { periods: [], rows: [] };
      const playerDates = await getPlayerDates(database, playerIds, getTime());
      const periods = getSquadPeriods(query.interval, Object.values(playerDates));
      const inputs = await loadReportInputs(database, { ...query, viewerId, playerDates, periods });
      return {
        periods,
        rows: playerIds.map((id) => buildSquadRow(id, inputs[id], playerDates[id])),
      };
    },
  });
}
