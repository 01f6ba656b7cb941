import { randomUUID } from 'node:crypto';
import { addLocalDays, toLocalDate } from '@cricket/core/calendar/localDate';
import { createGoal, createScheduleItem } from '@cricket/core/test/goalFactories';
import { connectDatabase } from '../../server/src/database/database';
import { getLinkedPlayerIds } from '../../server/src/goals/linkedPlayers';
import { goals } from '../../server/src/goals/tables';
import { scheduleItems } from '../../server/src/schedule/tables';

/** Returns, for each player, a shared goal and a goal of their own. */
function createGoals(coachId, playerIds, today) {
  const dates = { startDate: addLocalDays(today, -20), endDate: addLocalDays(today, 30) };
  const shared = { assignmentId: randomUUID(), parameter: 'backliftAngle', target: 133 };
  return playerIds.flatMap((playerId, index) =>
    [shared, { assignmentId: randomUUID(), target: 55 + index }].map((fields) =>
      createGoal({ id: randomUUID(), playerId, coachId, ...dates, ...fields }),
    ),
  );
}

/** Returns, for each player, a shared drill and a drill of their own. */
function createItems(coachId, playerIds, date) {
  const shared = { seriesId: randomUUID(), drill: 'Drives against the swinging new ball' };
  return playerIds.flatMap((playerId, index) =>
    [shared, { seriesId: randomUUID(), drill: 'Throwdowns', notes: '' }].map((fields) =>
      createScheduleItem({
        id: randomUUID(),
        playerId,
        coachId,
        date,
        done: index % 3 === 0,
        ...fields,
      }),
    ),
  );
}

export async function storeSquadPlans(coachId) {
  const today = toLocalDate(Date.now());
  const database = connectDatabase(process.env.E2E_DATABASE_URL);
  try {
    const playerIds = await getLinkedPlayerIds(database, coachId);
    await database.insert(goals).values(createGoals(coachId, playerIds, today));
    await database.insert(scheduleItems).values(createItems(coachId, playerIds, today));
  } finally {
    await database.$client.end();
  }
}
