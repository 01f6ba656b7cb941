import type { SeriesChange, WeekItem } from '@cricket/core/contracts/schedule';
import {
  scheduleFormSchema,
  type ScheduleFormResult,
  type ScheduleFormValues,
} from '@cricket/core/schedule/scheduleForm';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { FormScreen } from '../../navigation/FormScreen';
import type { ScreenProps } from '../../navigation/routes';
import { usePlayersTitle } from '../coaching/usePlayerNames';
import type { PlanRoutes } from '../goals/planRoutes';
import { useChangeSeries } from '../goals/planWrites';
import { PlayersField } from '../goals/players/PlayersField';
import { useUser } from '../profile/useUser';
import { DrillFields, RepeatFields } from './DrillFields';
import { savedDates } from './savedDates';
import { SeriesScopeControl } from './SeriesScopeControl';

const NEW_ITEM_FIELDS = {
  drill: '',
  targetShots: 30,
  focusParameter: 'maxBatSpeed',
  notes: '',
} as const;

function getDefaultValues({
  playerIds,
  date,
  item,
}: PlanRoutes['ScheduleForm']): ScheduleFormValues {
  const { drill, targetShots, focusParameter, notes } = item ?? NEW_ITEM_FIELDS;
  return {
    playerIds,
    date,
    drill,
    targetShots: String(targetShots),
    focusParameter,
    notes,
    weekCount: '1',
    includesFollowing: false,
  };
}

function toSeriesChange(
  { playerIds, weekCount, includesFollowing, ...fields }: ScheduleFormResult,
  editedItem: WeekItem | undefined,
): SeriesChange {
  if (!editedItem) return { type: 'create', fields, weekCount };
  return { type: 'update', fields, weekIndex: editedItem.weekIndex, includesFollowing };
}

export function ScheduleFormScreen({ route: { params } }: ScreenProps<'ScheduleForm'>): ReactNode {
  const { item } = params;
  const isOwn = params.playerIds.includes(useUser().id);
  const playersTitle = usePlayersTitle(params.playerIds);
  // A retry reuses the id, so it cannot duplicate the series.
  const [seriesId] = useState(() => item?.seriesId ?? createUuid());
  const changeSeries = useChangeSeries(seriesId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: getDefaultValues(params),
  });
  const playerIds = useController({ control, name: 'playerIds' });
  const { field: includesFollowing } = useController({ control, name: 'includesFollowing' });
  const saving = useMutation({
    mutationFn: (result: ScheduleFormResult) =>
      changeSeries(result.playerIds, toSeriesChange(result, item)),
    onSuccess: (_, { date }) => savedDates.next(date),
  });

  return (
    <FormScreen
      title={item ? 'Edit drill' : 'Plan a drill'}
      subtitle={item && playersTitle}
      submitTitle="Save drill"
      isDirty={formState.isDirty}
      saving={saving}
      onSubmit={handleSubmit((result) => saving.mutate(result))}
    >
      {item && (
        <SeriesScopeControl
          followingCount={item.followingCount}
          includesFollowing={includesFollowing.value}
          onChange={includesFollowing.onChange}
        />
      )}
      {!item && !isOwn && (
        <PlayersField
          playerIds={playerIds.field.value}
          errorMessage={playerIds.fieldState.error?.message}
          onChange={playerIds.field.onChange}
        />
      )}
      <DrillFields control={control} />
      {!item && <RepeatFields control={control} />}
    </FormScreen>
  );
}
