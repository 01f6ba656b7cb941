import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';
import { GUTTER, SPACING } from '../../ui/theme';
import { useAuthorship } from '../goals/useAuthorship';
import { useUser } from '../profile/useUser';
import { DeleteItemPrompt } from './DeleteItemPrompt';
import { DrillPlayerList } from './DrillPlayerList';
import { ScheduleItemDetails } from './ScheduleItemDetails';
import { useStartDrill } from './useStartDrill';

interface ScheduleItemSheetProps {
  /** One item, or the equal items of several players. */
  items: WeekItem[];
  today: LocalDate;
  onClose: () => void;
}

export function ScheduleItemSheet({ items, today, onClose }: ScheduleItemSheetProps): ReactNode {
  const item = {
    ...items[0],
    followingCount: Math.max(...items.map(({ followingCount }) => followingCount)),
  };
  const playerIds = items.map(({ playerId }) => playerId);
  const navigation = useStackNavigation();
  const startDrill = useStartDrill();
  const isOwn = item.playerId === useUser().id;
  const { isEditable } = useAuthorship(item);
  const [isDeleting, setIsDeleting] = useState(false);

  function startSession(): void {
    onClose();
    startDrill(item);
  }

  function openForm(): void {
    onClose();
    navigation.navigate('ScheduleForm', { playerIds, date: item.date, item });
  }

  // The prompt replaces the content of the same sheet, because iOS cannot swap two modals at once.
  if (isDeleting)
    return (
      <Sheet title="Delete this drill?" onClose={onClose}>
        <DeleteItemPrompt
          item={item}
          playerIds={playerIds}
          onDeleted={onClose}
          onCancel={() => setIsDeleting(false)}
        />
      </Sheet>
    );

  const details = <ScheduleItemDetails item={item} today={today} />;
  const editButtons = isEditable && (
    <Row gap={SPACING.md}>
      <Button
        variant="destructive"
        title="Delete"
        icon={Trash}
        style={styles.button}
        onPress={() => setIsDeleting(true)}
      />
      <Button
        variant="secondary"
        title="Edit"
        icon={Pencil}
        style={styles.button}
        onPress={openForm}
      />
    </Row>
  );

  if (items.length > 1)
    return (
      <Sheet title={item.drill} onClose={onClose} isScrollable={false}>
        <DrillPlayerList items={items} today={today} header={details} />
        <View style={styles.footer}>{editButtons}</View>
      </Sheet>
    );

  return (
    <Sheet title={item.drill} onClose={onClose}>
      {details}
      {isOwn && <Button title="Start this drill" icon={Play} isIconFilled onPress={startSession} />}
      {editButtons}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
