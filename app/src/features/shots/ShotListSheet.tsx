import type { ReactNode } from 'react';
import { List } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { ShotRow } from './ShotRow';

interface ShotListSheetProps extends SessionWithShots {
  title: string;
  onSelectShot: (shotId: string) => void;
  onClose: () => void;
}

/** Lists a session's shots, newest first, and closes when one is selected. */
export function ShotListSheet({
  title,
  session,
  shots,
  onSelectShot,
  onClose,
}: ShotListSheetProps): ReactNode {
  function selectShot(shotId: string): void {
    onClose();
    onSelectShot(shotId);
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <List
        data={[...shots].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ShotRow
            session={session}
            shot={item}
            shotNumber={shots.length - index}
            onPress={() => selectShot(item.id)}
          />
        )}
      />
    </Sheet>
  );
}
