import { GOAL_COMPARISONS } from '@cricket/core/contracts/goal';
import type { GoalFormResult, GoalFormValues } from '@cricket/core/goals/goalForm';
import { formatTargetRange, getTargetRange } from '@cricket/core/goals/targets';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import { getUnitLabel } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Platform } from 'react-native';
import { FormTextField } from '../../../ui/FormTextField';
import type { QueryState } from '../../../ui/QueryView';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useUser } from '../../profile/useUser';
import { ParameterPicker } from '../../shots/ParameterPicker';
import { COMPARISON_LABELS } from '../goalText';
import { AverageRange, AverageStrip } from './CurrentAverages';
import { FieldPair } from './FieldPair';
import type { Averages } from './useCurrentAverages';

const COMPARISON_OPTIONS = GOAL_COMPARISONS.map((value) => ({
  value,
  title: COMPARISON_LABELS[value],
}));

/** No number pad of iOS has a minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface TargetFieldsProps {
  control: Control<GoalFormValues, unknown, GoalFormResult>;
  averagesQuery: QueryState<Averages>;
}

export function TargetFields({ control, averagesQuery }: TargetFieldsProps): ReactNode {
  const { speedUnit } = useUser();
  const [playerIds, targetText] = useWatch({ control, name: ['playerIds', 'targetText'] });
  const { field: comparison } = useController({ control, name: 'comparison' });
  const { field: parameter } = useController({
    control,
    name: 'parameter',
    rules: { deps: 'targetText' },
  });
  const [minimum] = getTargetRange(parameter.value, speedUnit);
  const unit =
    PARAMETERS[parameter.value].quantity === 'angle'
      ? 'degrees'
      : getUnitLabel(parameter.value, speedUnit);
  const averagesProps = { parameter: parameter.value, playerIds, query: averagesQuery };
  return (
    <>
      <ParameterPicker
        label="Parameter"
        isLabelVisible
        value={parameter.value}
        onChange={parameter.onChange}
      />
      <SegmentedControl
        label="Comparison"
        options={COMPARISON_OPTIONS}
        value={comparison.value}
        onChange={comparison.onChange}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="targetText"
          label="Target"
          placeholder={formatTargetRange(parameter.value, speedUnit)}
          suffix={targetText ? unit : undefined}
          keyboardType={minimum < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
          autoCorrect={false}
        />
        <AverageRange {...averagesProps} />
      </FieldPair>
      <AverageStrip {...averagesProps} />
    </>
  );
}
