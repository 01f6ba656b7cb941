import {
  PERIODS_PER_YEAR,
  type ReportInterval,
  type ReportQuery,
} from '@cricket/core/contracts/report';
import type { SegmentOption } from '../../ui/SegmentedControl';

/** Each value is a period count. The first is the default. */
export const RANGE_OPTIONS: Record<ReportInterval, SegmentOption<number>[]> = {
  week: [
    { value: 8, title: '8 weeks' },
    { value: 13, title: '13 weeks' },
    { value: 26, title: '26 weeks' },
    { value: PERIODS_PER_YEAR.week, title: '1 year' },
  ],
  month: [
    { value: 6, title: '6 months' },
    { value: PERIODS_PER_YEAR.month, title: '1 year' },
  ],
};

export const DEFAULT_REPORT_QUERY: ReportQuery = {
  parameter: 'maxBatSpeed',
  region: 'all',
  interval: 'week',
  periodCount: RANGE_OPTIONS.week[0].value,
  periodOffset: 0,
};

/** A change of interval returns to its default range, since weeks and months are counted differently. */
export function updateReportQuery(query: ReportQuery, changes: Partial<ReportQuery>): ReportQuery {
  const updated = { ...query, ...changes };
  if (updated.interval === query.interval) return updated;
  return { ...updated, periodCount: RANGE_OPTIONS[updated.interval][0].value, periodOffset: 0 };
}
