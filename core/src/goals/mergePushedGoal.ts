import type { Goal } from '../contracts/goal';
import { getEditorId } from './getEditorId';

/** Editing a former coach's goal makes it the player's own. */
export function toOwnGoal(goal: Goal): Goal {
  return { ...goal, coachId: null, assignmentId: null };
}

/** Returns the goal to store when its player pushes `pushed`. The linked coach's goals do not change. */
export function mergePushedGoal(
  pushed: Goal,
  stored: Goal | undefined,
  linkedCoachId: string | undefined,
): Goal {
  if (stored && getEditorId(stored, linkedCoachId) !== stored.playerId) return stored;
  return toOwnGoal(pushed);
}
