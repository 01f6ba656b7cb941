import type { WeekItem } from '@cricket/core/contracts/schedule';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Text } from '../../ui/Text';
import { usePlayersTitle } from '../coaching/usePlayerNames';
import { useChangeSeries } from '../goals/planWrites';
import { SeriesScopeControl } from './SeriesScopeControl';

interface DeleteItemPromptProps {
  item: WeekItem;
  playerIds: string[];
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteItemPrompt({
  item,
  playerIds,
  onDeleted,
  onCancel,
}: DeleteItemPromptProps): ReactNode {
  const changeSeries = useChangeSeries(item.seriesId);
  const playersTitle = usePlayersTitle(playerIds);
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const deletion = useMutation({
    mutationFn: () =>
      changeSeries(playerIds, { type: 'delete', weekIndex: item.weekIndex, includesFollowing }),
    onSuccess: () => onDeleted(),
  });
  const scheduleName = playersTitle ? `the schedule of ${playersTitle}` : 'your schedule';
  return (
    <>
      <Text color="textSecondary">{`“${item.drill}” will be removed from ${scheduleName}. Recorded sessions stay.`}</Text>
      <SeriesScopeControl
        followingCount={item.followingCount}
        includesFollowing={includesFollowing}
        onChange={setIncludesFollowing}
      />
      <ErrorText message={getErrorMessage(deletion.error)} />
      <Button
        variant="destructive"
        title="Delete drill"
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button variant="quiet" title="Cancel" onPress={onCancel} />
    </>
  );
}
