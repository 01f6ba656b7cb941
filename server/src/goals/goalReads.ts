import type { Goal, JudgedGoal } from '@cricket/core/contracts/goal';
import { judgeGoal } from '@cricket/core/goals/judgeGoal';
import { inArray } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { getSessionSums } from './getSessionSums';
import { goals } from './tables';
import { getPlayerDates } from './timeZoneQueries';

export function getGoals(database: QueryExecutor, playerIds: string[]): Promise<Goal[]> {
  return database.select().from(goals).where(inArray(goals.playerId, playerIds));
}

/** Judges each goal at `time` in its player's time zone, from the sessions that `viewerId` may see. */
export async function judgeGoals(
  database: QueryExecutor,
  goalRows: Goal[],
  { viewerId, time }: { viewerId: string; time: number },
): Promise<JudgedGoal[]> {
  const playerIds = [...new Set(goalRows.map(({ playerId }) => playerId))];
  const [sums, playerDates] = await Promise.all([
    getSessionSums(database, viewerId, goalRows),
    getPlayerDates(database, playerIds, time),
  ]);
  return goalRows.map((goal, index) => judgeGoal(goal, sums[index], playerDates[goal.playerId]));
}
