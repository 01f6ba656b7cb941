import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { withdrawShare } from '../../database/shares';
import { useDatabase } from '../../database/useDatabaseQuery';
import { SharedCard } from './SharedCard';
import { StatusCard } from './StatusCard';
import { UploadCard } from './UploadCard';
import { useSharingState } from './useSharingState';

/** Renders nothing unless this phone has shared the video. */
export function ShareStatus({ videoId }: { videoId: string }): ReactNode {
  const database = useDatabase();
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
      return (
        <SharedCard
          key={videoId}
          coachName={coach.displayName}
          remainingCopyNote="It stays on this phone."
          onUnshare={() => withdrawShare(database, videoId)}
        />
      );
    default:
      return <UploadCard key={videoId} video={video} share={share} />;
  }
}
