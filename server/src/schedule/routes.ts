import { scheduleEndpoints } from '@cricket/core/contracts/schedule';
import type { FastifyInstance } from 'fastify';
import { requireAccess } from '../access/requireAccess';
import type { Dependencies } from '../dependencies';
import { getLinkedPlayerIds, writeLinkedPlayers } from '../goals/linkedPlayers';
import { registerEndpoints } from '../http/registerEndpoints';
import { changeSeries, getWeekItems } from './queries';

export function registerScheduleRoutes(server: FastifyInstance, dependencies: Dependencies): void {
  const { database } = dependencies;

  registerEndpoints(server, dependencies, scheduleEndpoints, {
    async listPlayerSchedule({ userId, params: { playerId }, query: { weekStart } }) {
      await requireAccess(database, userId, playerId);
      return { items: await getWeekItems(database, { playerIds: [playerId], weekStart }) };
    },

    async listSquadSchedule({ userId: coachId, query: { weekStart } }) {
      const playerIds = await getLinkedPlayerIds(database, coachId);
      return { items: await getWeekItems(database, { playerIds, weekStart, coachId }) };
    },

    async changeSeries({ userId: coachId, params: { seriesId }, body: { playerIds, change } }) {
      await writeLinkedPlayers(database, { coachId, playerIds }, (write) =>
        changeSeries(write, { seriesId, coachId }, change),
      );
      return {};
    },
  });
}
