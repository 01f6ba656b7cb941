import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { FieldPair } from '../goals/form/FieldPair';
import { useAuthorship } from '../goals/useAuthorship';
import { useUser } from '../profile/useUser';
import { DeleteItemPrompt } from './DeleteItemPrompt';
import { PlayerStatusList, ScheduleItemDetails } from './ScheduleItemDetails';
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

  return (
    <Sheet title={item.drill} onClose={onClose}>
      <ScheduleItemDetails item={item} today={today} />
      {isOwn && <Button title="Start this drill" icon={Play} isIconFilled onPress={startSession} />}
      {isEditable && (
        <FieldPair>
          <Button
            variant="destructive"
            title="Delete"
            icon={Trash}
            onPress={() => setIsDeleting(true)}
          />
          <Button variant="secondary" title="Edit" icon={Pencil} onPress={openForm} />
        </FieldPair>
      )}
      {items.length > 1 && <PlayerStatusList items={items} today={today} />}
    </Sheet>
  );
}
