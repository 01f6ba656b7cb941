import type { LocalDate } from '@cricket/core/calendar/localDate';
import { Subject } from 'rxjs';

/** Emits the date of each item that the form saves, so that the schedule behind the form can show it. */
export const savedDates = new Subject<LocalDate>();
