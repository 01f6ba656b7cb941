import { toLocalDate, type LocalDate } from '@cricket/core/calendar/localDate';
import { useCurrentTime } from './useCurrentTime';

export function useToday(): LocalDate {
  return toLocalDate(useCurrentTime());
}
