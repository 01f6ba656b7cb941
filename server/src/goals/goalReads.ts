import type { Goal, JudgedGoal } from '@cricket/core/contracts/goal';
import { getCurrentAverage, getCurrentAverageDates } from '@cricket/core/goals/currentAverage';
import { judgeGoal } from '@cricket/core/goals/judgeGoal';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { getSessionSums } from './getSessionSums';
import { getLinkedPlayerIds } from './linkedPlayers';
import { goals } from './tables';
import { getPlayerDates } from './timeZoneQueries';

export function getGoals(database: QueryExecutor, playerIds: string[]): Promise<Goal[]> {
  return database.select().from(goals).where(inArray(goals.playerId, playerIds));
}

/** Returns the unarchived goals that `coachId` set for players who are still linked. */
export async function getAssignedGoals(database: QueryExecutor, coachId: string): Promise<Goal[]> {
  const playerIds = await getLinkedPlayerIds(database, coachId);
  return database
    .select()
    .from(goals)
    .where(
      and(
        eq(goals.coachId, coachId),
        inArray(goals.playerId, playerIds),
        isNull(goals.archivedDate),
      ),
    );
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

/** Returns the current average of each of the coach's players, by player id. */
export async function getCurrentAverages(
  database: QueryExecutor,
  { coachId, parameter, time }: { coachId: string; parameter: ParameterName; time: number },
): Promise<Record<string, number | null>> {
  const playerIds = await getLinkedPlayerIds(database, coachId);
  const playerDates = await getPlayerDates(database, playerIds, time);
  const ranges = playerIds.map((playerId) => ({
    playerId,
    parameter,
    ...getCurrentAverageDates(playerDates[playerId]),
  }));
  const sums = await getSessionSums(database, coachId, ranges);
  return Object.fromEntries(
    playerIds.map((id, index) => [id, getCurrentAverage(sums[index], playerDates[id])]),
  );
}
