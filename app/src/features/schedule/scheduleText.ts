import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { ScheduleFields, ScheduleItem } from '@cricket/core/contracts/schedule';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import { formatCount } from '../../ui/format';
import type { ColorName } from '../../ui/theme';

/** "30 shots · focus on follow-through". */
export function describeDrill({ targetShots, focusParameter }: ScheduleFields): string {
  return `${formatCount(targetShots, 'shot')} · focus on ${PARAMETERS[focusParameter].label.toLowerCase()}`;
}

/** `items` are on one date. */
export function describeItemStatus(
  items: ScheduleItem[],
  today: LocalDate,
): { text: string; color: ColorName } {
  const doneCount = items.filter(({ done }) => done).length;
  const isOverdue = items[0].date < today;
  if (doneCount === items.length)
    return { text: items.length > 1 ? `All ${items.length} done` : 'Done', color: 'accent' };
  const color = isOverdue ? 'warningText' : 'textSecondary';
  if (items.length > 1) return { text: `${doneCount} of ${items.length} done`, color };
  return { text: isOverdue ? 'Overdue' : 'To do', color };
}
