import Layers from 'lucide-react-native/icons/layers-2';
import { useState, type ReactNode } from 'react';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { ShotRow } from '../shots/ShotRow';

interface CompareShotRowProps extends SessionWithShots {
  currentShotId: string;
  onSelectShot: (shotId: string) => void;
}

/** Opens a list of the session's other shots. */
export function CompareShotRow({
  session,
  shots,
  currentShotId,
  onSelectShot,
}: CompareShotRowProps): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const otherShots = shots
    .map((shot, index) => ({ shot, shotNumber: index + 1 }))
    .filter(({ shot }) => shot.id !== currentShotId);
  if (otherShots.length === 0) return null;

  function selectShot(shotId: string): void {
    setIsListOpen(false);
    onSelectShot(shotId);
  }

  return (
    <>
      <ListRow
        icon={Layers}
        title="Compare with another shot"
        subtitle="Both swings together, aligned at impact"
        label="Compare with another shot"
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <Sheet title="Compare with" onClose={() => setIsListOpen(false)} isScrollable={false}>
          <List
            data={otherShots}
            keyExtractor={({ shot }) => shot.id}
            renderItem={({ item }) => (
              <ShotRow session={session} {...item} onPress={() => selectShot(item.shot.id)} />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
