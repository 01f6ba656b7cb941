import type { ScheduleItem } from '../contracts/schedule';
import type { SessionOptions } from '../contracts/session';

/** Returns the options that a session takes from the item it is started from. */
export function toSessionOptions({
  id,
  drill,
  targetShots,
  focusParameter,
}: ScheduleItem): Pick<SessionOptions, 'name' | 'drill'> {
  return { name: drill, drill: { scheduleItemId: id, targetShots, focusParameter } };
}
