import { goalEndpoints } from '@cricket/core/contracts/goal';
import { keepLatestPeriod } from '@cricket/core/goals/judgeGoal';
import type { FastifyInstance } from 'fastify';
import { requireAccess } from '../access/requireAccess';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { getAssignedGoals, getCurrentAverages, getGoals, judgeGoals } from './goalReads';
import { setArchiveFields, upsertAssignedGoal } from './goalWrites';
import { writeLinkedPlayers } from './linkedPlayers';
import { getPlayerDates, saveTimeZone } from './timeZoneQueries';

export function registerGoalRoutes(server: FastifyInstance, dependencies: Dependencies): void {
  const { database, getTime } = dependencies;

  registerEndpoints(server, dependencies, goalEndpoints, {
    async listPlayerGoals({ userId, params: { playerId } }) {
      await requireAccess(database, userId, playerId);
      const time = getTime();
      const [goals, playerDates] = await Promise.all([
        getGoals(database, [playerId]),
        getPlayerDates(database, [playerId], time),
      ]);
      return {
        goals: await judgeGoals(database, goals, { viewerId: userId, time }),
        today: playerDates[playerId],
      };
    },

    async listSquadGoals({ userId }) {
      const goals = await getAssignedGoals(database, userId);
      const judgedGoals = await judgeGoals(database, goals, { viewerId: userId, time: getTime() });
      return { goals: judgedGoals.map(keepLatestPeriod) };
    },

    async assignGoal({ userId: coachId, params: { assignmentId }, body: { playerIds, fields } }) {
      await writeLinkedPlayers(database, { coachId, playerIds }, (write) =>
        upsertAssignedGoal(write, { assignmentId, coachId }, fields),
      );
      return {};
    },

    async setGoalsArchived({ userId: coachId, params: { assignmentId }, body }) {
      const { playerIds, isArchived } = body;
      const time = getTime();
      const archivedAt = isArchived ? time : null;
      const playerDates = await getPlayerDates(database, playerIds, time);
      await writeLinkedPlayers(database, { coachId, playerIds }, (write) => {
        const archivedDate = isArchived ? playerDates[write.playerId] : null;
        return setArchiveFields(write, { assignmentId, coachId }, { archivedAt, archivedDate });
      });
      return {};
    },

    listCurrentAverages: async ({ userId: coachId, query: { parameter } }) => ({
      averages: await getCurrentAverages(database, { coachId, parameter, time: getTime() }),
    }),

    async setTimeZone({ userId, body: { timeZone } }) {
      await saveTimeZone(database, userId, timeZone);
      return {};
    },
  });
}
