import type { GoalFormResult, GoalFormValues } from '@cricket/core/goals/goalForm';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateField } from '../../../ui/DateField';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { FieldPair } from './FieldPair';

const PERIOD_OPTIONS = [
  { value: 'session', title: 'Session' },
  { value: 'day', title: 'Day' },
  { value: 'month', title: 'Month' },
] as const;

export function PeriodFields({
  control,
}: {
  control: Control<GoalFormValues, unknown, GoalFormResult>;
}): ReactNode {
  const { field: period } = useController({ control, name: 'period' });
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });
  return (
    <>
      <SegmentedControl
        label="Judge the average of each"
        isLabelVisible
        options={PERIOD_OPTIONS}
        value={period.value}
        onChange={period.onChange}
      />
      <FieldPair>
        <DateField
          label="Start date"
          value={startDate.field.value}
          errorMessage={startDate.fieldState.error?.message}
          onChange={startDate.field.onChange}
        />
        <DateField
          label="End date"
          value={endDate.field.value}
          errorMessage={endDate.fieldState.error?.message}
          onChange={endDate.field.onChange}
        />
      </FieldPair>
    </>
  );
}
