import { MAX_SERIES_WEEK_COUNT } from '@cricket/core/contracts/schedule';
import type { ScheduleFormResult, ScheduleFormValues } from '@cricket/core/schedule/scheduleForm';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { DateField } from '../../ui/DateField';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { FieldPair } from '../goals/form/FieldPair';
import { ParameterPicker } from '../shots/ParameterPicker';

const DEFAULT_WEEK_COUNT = 4;

interface FieldsProps {
  control: Control<ScheduleFormValues, unknown, ScheduleFormResult>;
}

export function DrillFields({ control }: FieldsProps): ReactNode {
  const date = useController({ control, name: 'date' });
  const { field: focusParameter } = useController({ control, name: 'focusParameter' });
  return (
    <>
      <FormTextField
        control={control}
        name="drill"
        label="Drill"
        placeholder="Such as Cover drive nets"
        enterKeyHint="done"
      />
      <FieldPair>
        <DateField
          label="Date"
          value={date.field.value}
          errorMessage={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        <FormTextField
          control={control}
          name="targetShots"
          label="Target shots"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      </FieldPair>
      <ParameterPicker
        label="Focus on"
        isLabelVisible
        value={focusParameter.value}
        onChange={focusParameter.onChange}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
    </>
  );
}

export function RepeatFields({ control }: FieldsProps): ReactNode {
  const date = useWatch({ control, name: 'date' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'weekCount' });
  const [isRepeating, setIsRepeating] = useState(false);

  function setRepeating(isOn: boolean): void {
    setIsRepeating(isOn);
    onChange(String(isOn ? DEFAULT_WEEK_COUNT : 1));
  }

  return (
    <Column>
      <SwitchRow
        icon={Repeat}
        title="Repeat weekly"
        subtitle={`Every ${format(parseISO(date), 'EEEE')}`}
        isOn={isRepeating}
        onChange={setRepeating}
      />
      {isRepeating && (
        <TextField
          ref={ref}
          label="Number of weeks"
          suffix={`Up to ${MAX_SERIES_WEEK_COUNT}`}
          keyboardType="number-pad"
          selectTextOnFocus
          value={value}
          errorMessage={fieldState.error?.message}
          onChangeText={onChange}
        />
      )}
    </Column>
  );
}
