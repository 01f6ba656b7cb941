import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { mean } from 'jstat';
import type { LocalDate } from '../calendar/localDate';
import type { ParameterName } from '../swing/parameters';
import { measureSessionForms, type RegionStatistics } from './sessionForm';
import { estimateSlope, isSignificant } from './significance';

const MIN_DAY_COUNT = 4;

export type TrendVerdict = 'rising' | 'falling' | 'withinVariation' | 'tooFewSessions';

export interface TrendSession {
  localDate: LocalDate;
  summary: { regions: RegionStatistics };
}

/** Tests whether `name` moved over `sessions`, given in any order, by more than its day-to-day variation. */
export function assessTrend(sessions: TrendSession[], name: ParameterName): TrendVerdict {
  const forms = measureSessionForms(
    sessions.map(({ summary }) => summary.regions),
    name,
  );
  const formsByDate = new Map<LocalDate, number[]>();
  sessions.forEach(({ localDate }, index) => {
    const form = forms[index];
    if (form !== null) formsByDate.set(localDate, [...(formsByDate.get(localDate) ?? []), form]);
  });
  if (formsByDate.size < MIN_DAY_COUNT) return 'tooFewSessions';

  const referenceDate = parseISO(sessions[0].localDate);
  const points = [...formsByDate].map(([localDate, dayForms]) => ({
    x: differenceInCalendarDays(parseISO(localDate), referenceDate),
    y: mean(dayForms),
  }));
  const { value: slope, pValue } = estimateSlope([points]);
  if (!isSignificant(pValue, 1)) return 'withinVariation';
  return slope > 0 ? 'rising' : 'falling';
}
