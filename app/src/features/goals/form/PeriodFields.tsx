import type { GoalFormResult, GoalFormValues } from '@cricket/core/goals/goalForm';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateField } from '../../../ui/DateField';
import { FormSegmentedControl } from '../../../ui/FormSegmentedControl';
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
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });
  return (
    <>
      <FormSegmentedControl
        control={control}
        name="period"
        label="Judge the average of each"
        options={PERIOD_OPTIONS}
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
