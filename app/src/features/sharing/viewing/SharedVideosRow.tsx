import type { SharedVideo } from '@cricket/core/contracts/media';
import { sumBy } from '@cricket/core/math/sumBy';
import { SHARING_MESSAGES } from '@cricket/core/media/sharingRules';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useStackNavigation, type StackRoutes } from '../../../navigation/routes';
import { formatClock, formatCount } from '../../../ui/format';
import { ListRow } from '../../../ui/ListRow';
import { useSharedVideos } from './sharedVideoQueries';

function describeVideos(videos: SharedVideo[], isVideoExpected: boolean): string {
  const uploadedVideos = videos.filter(({ isUploaded }) => isUploaded);
  if (uploadedVideos.length === 0)
    return isVideoExpected || videos.length > 0 ? SHARING_MESSAGES.notUploaded : 'None shared yet';
  const durationMs = sumBy(uploadedVideos, (video) => video.durationMs);
  return `${formatCount(uploadedVideos.length, 'recording')} · ${formatClock(durationMs)}`;
}

/** Opens all of a linked player's shared videos or, with `sessionId`, those of one filmed session. */
export function SharedVideosRow({ playerId, sessionId }: StackRoutes['SharedVideos']): ReactNode {
  const navigation = useStackNavigation();
  const { data: videos } = useSharedVideos(playerId, sessionId);
  return (
    <ListRow
      icon={Video}
      title="Videos"
      subtitle={videos && describeVideos(videos, sessionId !== undefined)}
      onPress={() => navigation.navigate('SharedVideos', { playerId, sessionId })}
    />
  );
}
