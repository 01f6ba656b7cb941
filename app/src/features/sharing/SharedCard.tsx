import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { StatusCard } from './StatusCard';

interface SharedCardProps {
  coachName: string;
  /** Tells the player which copy of the video remains. */
  remainingCopyNote: string;
  onUnshare: () => Promise<unknown>;
}

/** Its `key` must change with the video, so that an open confirmation cannot pass to another. */
export function SharedCard({
  coachName,
  remainingCopyNote,
  onUnshare,
}: SharedCardProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <StatusCard
      icon={CircleCheck}
      color="accent"
      title="Shared"
      detail={`${coachName} can watch it`}
      action={{ title: 'Unshare', onPress: () => setIsConfirming(true) }}
    >
      {isConfirming && (
        <ConfirmSheet
          title="Stop sharing this recording?"
          message={`${coachName} will no longer be able to watch it or its clips. ${remainingCopyNote}`}
          confirmTitle="Stop sharing"
          onConfirm={onUnshare}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StatusCard>
  );
}
