import type { ReactNode } from 'react';
import { List } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { ShotRow } from './ShotRow';

interface ShotListSheetProps extends SessionWithShots {
  title: string;
  hiddenShotId?: string;
  onSelectShot: (shotId: string) => void;
  onClose: () => void;
}

/** Lists a session's shots, newest first, and closes when one is selected. */
export function ShotListSheet({
  title,
  session,
  shots,
  hiddenShotId,
  onSelectShot,
  onClose,
}: ShotListSheetProps): ReactNode {
  const rows = shots
    .map((shot, index) => ({ shot, shotNumber: index + 1 }))
    .filter(({ shot }) => shot.id !== hiddenShotId)
    .reverse();

  function selectShot(shotId: string): void {
    onClose();
    onSelectShot(shotId);
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <List
        data={rows}
        keyExtractor={({ shot }) => shot.id}
        renderItem={({ item }) => (
          <ShotRow session={session} {...item} onPress={() => selectShot(item.shot.id)} />
        )}
      />
    </Sheet>
  );
}
