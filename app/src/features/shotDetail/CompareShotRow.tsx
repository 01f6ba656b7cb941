import Layers from 'lucide-react-native/icons/layers-2';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { ShotListSheet } from '../shots/ShotListSheet';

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
  if (shots.length < 2) return null;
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
        <ShotListSheet
          title="Compare with"
          session={session}
          shots={shots}
          hiddenShotId={currentShotId}
          onSelectShot={onSelectShot}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
