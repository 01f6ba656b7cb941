import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { observeSessionVideos } from '../../database/videoReads';
import { useStackNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { useUser } from '../profile/useUser';

/**
 * A coach sees it for every filmed shot. The player sees it when this phone holds the video, but not
 * during the session, because on iOS a video player takes the audio session from the camera.
 */
export function ShotClipButton({ session, shot }: { session: Session; shot: Shot }): ReactNode {
  const navigation = useStackNavigation();
  const isOwnShot = useUser().id === session.playerId;
  const { data: videos } = useDatabaseQuery(observeSessionVideos, session.id);
  const isVisible = isOwnShot
    ? session.state !== 'live' && videos?.some(({ id }) => id === shot.videoId)
    : shot.videoId !== null;
  if (!isVisible) return null;

  const playerId = isOwnShot ? undefined : session.playerId;
  return (
    <IconButton
      icon={Video}
      label="Watch clip"
      onPress={() =>
        navigation.navigate('VideoPlayer', { playerId, sessionId: session.id, shotId: shot.id })
      }
    />
  );
}
