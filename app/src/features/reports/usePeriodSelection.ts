import type { DateRange } from '@cricket/core/contracts/report';
import { useState } from 'react';

/** The selection follows its dates, and returns to `defaultIndex` when `periods` no longer has them. */
export function usePeriodSelection(
  periods: DateRange[],
  defaultIndex: number,
): [selectedIndex: number, selectPeriod: (periodIndex: number) => void] {
  const [selected, setSelected] = useState<DateRange>();
  const index = periods.findIndex(
    ({ firstDate, lastDate }) =>
      firstDate === selected?.firstDate && lastDate === selected.lastDate,
  );
  return [index === -1 ? defaultIndex : index, (periodIndex) => setSelected(periods[periodIndex])];
}
