import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { SegmentedControl, type SegmentOption } from './SegmentedControl';

interface FormSegmentedControlProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  options: readonly SegmentOption<FieldPathValue<Values, Name>>[];
}

export function FormSegmentedControl<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({ control, name, ...props }: FormSegmentedControlProps<Values, Name, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <SegmentedControl isLabelVisible value={field.value} onChange={field.onChange} {...props} />
  );
}
