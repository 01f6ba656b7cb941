import { addLocalDays, type LocalDate } from '@cricket/core/calendar/localDate';
import type { Player } from '@cricket/core/contracts/coaching';
import { formatDay } from '../../ui/format';

export const OFFLINE_TITLE = 'Coach view unavailable offline';

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/, 1)[0];
}

export function describeLastSession({ lastSessionDate }: Player, today: LocalDate): string {
  if (lastSessionDate === null) return 'No sessions yet';
  if (lastSessionDate === today) return 'Last session today';
  if (lastSessionDate === addLocalDays(today, -1)) return 'Last session yesterday';
  return `Last session ${formatDay(lastSessionDate, today)}`;
}
