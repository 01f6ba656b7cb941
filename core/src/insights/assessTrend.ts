import { mean } from 'jstat';
import { toDayNumber } from '../calendar/dayNumber';
import type { LocalDate } from '../calendar/localDate';
import type { Session } from '../contracts/session';
import type { ParameterName } from '../swing/parameters';
import { getRegionTotals, type RegionTotal } from './regionTotals';
import { measureSessionForms } from './sessionForm';
import { estimateSlope, isSignificant } from './significance';

const MIN_DAY_COUNT = 4;

export const TREND_VERDICTS = ['rising', 'falling', 'withinVariation', 'tooFewSessions'] as const;

export type TrendVerdict = (typeof TREND_VERDICTS)[number];

/** One parameter of one session. */
export interface TrendSession {
  localDate: LocalDate;
  regionTotals: RegionTotal[];
}

export function toTrendSession(
  { localDate, summary }: Pick<Session, 'localDate' | 'summary'>,
  name: ParameterName,
): TrendSession {
  return { localDate, regionTotals: getRegionTotals(summary.regions, name) };
}

/** Tests whether the parameter moved over `sessions`, given in any order, by more than its day-to-day variation. */
export function assessTrend(sessions: TrendSession[]): TrendVerdict {
  const forms = measureSessionForms(sessions.map(({ regionTotals }) => regionTotals));
  const formsByDate = new Map<LocalDate, number[]>();
  sessions.forEach(({ localDate }, index) => {
    const form = forms[index];
    if (form !== null) formsByDate.set(localDate, [...(formsByDate.get(localDate) ?? []), form]);
  });
  if (formsByDate.size < MIN_DAY_COUNT) return 'tooFewSessions';

  const points = [...formsByDate].map(([localDate, dayForms]) => ({
    x: toDayNumber(localDate),
    y: mean(dayForms),
  }));
  const { value: slope, pValue } = estimateSlope([points]);
  if (!isSignificant(pValue, 1)) return 'withinVariation';
  return slope > 0 ? 'rising' : 'falling';
}
