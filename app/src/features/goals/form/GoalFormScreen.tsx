import { addLocalDays, type LocalDate } from '@cricket/core/calendar/localDate';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import { createGoalFormSchema, type GoalFormValues } from '@cricket/core/goals/goalForm';
import { toDisplayTarget } from '@cricket/core/goals/targets';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { FormScreen } from '../../../navigation/FormScreen';
import type { ScreenProps } from '../../../navigation/routes';
import { useToday } from '../../../ui/useToday';
import { usePlayersTitle } from '../../coaching/usePlayerNames';
import { useUser } from '../../profile/useUser';
import type { PlanRoutes } from '../planRoutes';
import { useSaveGoal } from '../planWrites';
import { PlayersField } from '../players/PlayersField';
import { describeAverage } from './CurrentAverages';
import { PeriodFields } from './PeriodFields';
import { TargetFields } from './TargetFields';
import { useCurrentAverages } from './useCurrentAverages';

const DEFAULT_DURATION_DAY_COUNT = 56;

function getDefaultValues(
  { playerIds, goal }: PlanRoutes['GoalForm'],
  speedUnit: SpeedUnit,
  today: LocalDate,
): GoalFormValues {
  if (goal) return { ...goal, playerIds, targetText: String(toDisplayTarget(goal, speedUnit)) };
  return {
    playerIds,
    parameter: 'maxBatSpeed',
    comparison: 'atLeast',
    targetText: '',
    period: 'session',
    startDate: today,
    endDate: addLocalDays(today, DEFAULT_DURATION_DAY_COUNT),
  };
}

export function GoalFormScreen({ route: { params } }: ScreenProps<'GoalForm'>): ReactNode {
  const { id: userId, speedUnit } = useUser();
  const today = useToday();
  const isOwn = params.playerIds.includes(userId);
  const playersTitle = usePlayersTitle(params.playerIds);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createGoalFormSchema(speedUnit, params.goal)),
    defaultValues: getDefaultValues(params, speedUnit, today),
  });
  const playerIds = useController({ control, name: 'playerIds' });
  const parameter = useWatch({ control, name: 'parameter' });
  const averagesQuery = useCurrentAverages(parameter, isOwn, today);
  const averages = averagesQuery.data;
  const saving = useMutation({ mutationFn: useSaveGoal(params.goal) });

  return (
    <FormScreen
      title={params.goal ? 'Edit goal' : 'New goal'}
      subtitle={params.goal && playersTitle}
      submitTitle="Save goal"
      isDirty={formState.isDirty}
      saving={saving}
      onSubmit={handleSubmit((result) => saving.mutate(result))}
    >
      {!isOwn && !params.goal && (
        <PlayersField
          playerIds={playerIds.field.value}
          errorMessage={playerIds.fieldState.error?.message}
          describePlayer={(id) =>
            averages && describeAverage(parameter, averages[id] ?? null, speedUnit)
          }
          onChange={playerIds.field.onChange}
        />
      )}
      <TargetFields control={control} averagesQuery={averagesQuery} />
      <PeriodFields control={control} />
    </FormScreen>
  );
}
