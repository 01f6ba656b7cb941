import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { withdrawShare } from '../../database/shares';
import { useDatabase } from '../../database/useDatabaseQuery';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { StatusCard } from './StatusCard';
import { UploadCard } from './UploadCard';
import { useSharingState } from './useSharingState';

/** Renders nothing unless this phone has shared the video. */
export function ShareStatus({ videoId }: { videoId: string }): ReactNode {
  const state = useSharingState(videoId);
  if (!state?.share || !state.coach) return null;
  const { video, share, coach } = state;

  switch (video.uploadState) {
    case 'local':
      return (
        <StatusCard
          icon={CloudOff}
          color="textSecondary"
          title="Stopping sharing"
          detail="Takes effect as soon as you’re online"
        />
      );
    case 'uploaded':
      return <SharedCard key={videoId} videoId={videoId} coachName={coach.displayName} />;
    default:
      return <UploadCard key={videoId} video={video} share={share} />;
  }
}

function SharedCard({ videoId, coachName }: { videoId: string; coachName: string }): ReactNode {
  const database = useDatabase();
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
          message={`${coachName} will no longer be able to watch it or its clips. It stays on this phone.`}
          confirmTitle="Stop sharing"
          onConfirm={() => withdrawShare(database, videoId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StatusCard>
  );
}
