import type { Goal } from '@cricket/core/contracts/goal';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useSetGoalsArchived } from './planWrites';
import { useAuthorship } from './useAuthorship';

/** `goals` is one goal, or equal goals of one assignment. Renders nothing unless the user may edit them. */
export function GoalActions({ goals }: { goals: Goal[] }): ReactNode {
  const [goal] = goals;
  const navigation = useStackNavigation();
  const { isEditable } = useAuthorship(goal);
  const setArchived = useSetGoalsArchived(goals);
  const restore = useMutation({ mutationFn: () => setArchived(false) });
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const playerIds = goals.map(({ playerId }) => playerId);
  const destination = goals.length > 1 ? 'each player’s Past goals' : 'Past goals';

  async function archiveGoals(): Promise<void> {
    await setArchived(true);
    navigation.goBack();
  }

  if (!isEditable) return null;

  if (goal.archivedDate !== null)
    return (
      <>
        <ErrorText message={getErrorMessage(restore.error)} />
        <Button
          variant="secondary"
          title="Restore goal"
          icon={ArchiveRestore}
          isBusy={restore.isPending}
          onPress={restore.mutate}
        />
      </>
    );

  return (
    <>
      <Row gap={SPACING.md}>
        <Button
          variant="secondary"
          title="Archive"
          icon={Archive}
          style={{ flex: 1 }}
          onPress={() => setIsConfirmingArchive(true)}
        />
        <Button
          title="Edit"
          icon={Pencil}
          style={{ flex: 1 }}
          onPress={() => navigation.navigate('GoalForm', { playerIds, goal })}
        />
      </Row>
      {isConfirmingArchive && (
        <ConfirmSheet
          title={goals.length > 1 ? `Archive for ${goals.length} players?` : 'Archive this goal?'}
          message={`It stops collecting results and moves to ${destination}, where you can restore it.`}
          confirmTitle="Archive goal"
          isReversible
          onConfirm={archiveGoals}
          onClose={() => setIsConfirmingArchive(false)}
        />
      )}
    </>
  );
}
