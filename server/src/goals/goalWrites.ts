import type { Goal, GoalFields } from '@cricket/core/contracts/goal';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { recordChanges } from '../sync/changeLog';
import type { PlayerWrite } from '../sync/writePlayerData';
import { goals } from './tables';

interface Assignment {
  assignmentId: string;
  coachId: string;
}

export async function upsertAssignedGoal(
  write: PlayerWrite,
  assignment: Assignment,
  fields: GoalFields,
): Promise<void> {
  const rows = await write.transaction
    .insert(goals)
    .values({ ...fields, ...assignment, playerId: write.playerId })
    .onConflictDoUpdate({
      target: [goals.playerId, goals.coachId, goals.assignmentId],
      set: fields,
    })
    .returning({ id: goals.id });
  await recordChanges(write, 'goals', rows);
}

/** Null values restore the goal. A goal that is already archived keeps its values. */
export async function setArchiveFields(
  write: PlayerWrite,
  { assignmentId, coachId }: Assignment,
  { archivedAt, archivedDate }: Pick<Goal, 'archivedAt' | 'archivedDate'>,
): Promise<void> {
  const rows = await write.transaction
    .update(goals)
    .set({ archivedAt, archivedDate })
    .where(
      and(
        eq(goals.playerId, write.playerId),
        eq(goals.coachId, coachId),
        eq(goals.assignmentId, assignmentId),
        archivedDate === null ? isNotNull(goals.archivedDate) : isNull(goals.archivedDate),
      ),
    )
    .returning({ id: goals.id });
  await recordChanges(write, 'goals', rows);
}
