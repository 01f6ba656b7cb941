import type { ScheduleItem } from '../contracts/schedule';
import { getEditorId } from '../goals/getEditorId';

/**
 * Returns the item to store when its player pushes `pushed`. Of the linked coach's item only `done`
 * changes, so a copy that was marked offline cannot undo the coach's edit.
 */
export function mergePushedItem(
  pushed: ScheduleItem,
  stored: ScheduleItem | undefined,
  linkedCoachId: string | undefined,
): ScheduleItem {
  if (stored && getEditorId(stored, linkedCoachId) !== stored.playerId) {
    return { ...stored, done: pushed.done };
  }
  return { ...pushed, coachId: stored?.coachId ?? null };
}
