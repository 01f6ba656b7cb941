import { createDemoGoals } from '@cricket/core/dev/demo/demoGoals';
import { createDemoSchedule } from '@cricket/core/dev/demo/demoSchedule';
import { DEMO_USERS } from '@cricket/core/dev/demo/demoUsers';
import type { SimulatedSession } from '@cricket/core/dev/simulateSession';
import { getDeviceTimeZone } from '@cricket/core/goals/timeZone';
import type { QueryExecutor } from '../src/database/database';
import { goals } from '../src/goals/tables';
import { saveTimeZone } from '../src/goals/timeZoneQueries';
import { scheduleItems } from '../src/schedule/tables';
import { recordChanges } from '../src/sync/changeLog';
import { writePlayerData } from '../src/sync/writePlayerData';

/** Stores the demo goals and schedules. */
export async function storeDemoPlans(
  database: QueryExecutor,
  now: number,
  sessions: SimulatedSession[],
): Promise<void> {
  const demoGoals = createDemoGoals(now);
  const demoItems = createDemoSchedule(now, sessions);
  await database.insert(goals).values(demoGoals);
  await database.insert(scheduleItems).values(demoItems);
  for (const { id: playerId } of DEMO_USERS) {
    const isOwnRow = (row: { playerId: string }): boolean => row.playerId === playerId;
    await saveTimeZone(database, playerId, getDeviceTimeZone());
    await writePlayerData(database, { playerId }, async (write) => {
      await recordChanges(write, 'goals', demoGoals.filter(isOwnRow));
      await recordChanges(write, 'scheduleItems', demoItems.filter(isOwnRow));
    });
  }
}
