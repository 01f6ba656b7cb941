import type { Shot } from '@cricket/core/contracts/shot';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { observeSession } from '../../database/sessionReads';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { observeSessionVideos } from '../../database/videoReads';
import { useStackNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';

/**
 * Renders nothing unless this phone holds the shot's video. It is hidden during the session too,
 * because on iOS a player takes the audio session from the camera.
 */
export function ShotClipButton({ shot }: { shot: Shot }): ReactNode {
  const navigation = useStackNavigation();
  const { data: videos } = useDatabaseQuery(observeSessionVideos, shot.sessionId);
  const { data: session } = useDatabaseQuery(observeSession, shot.sessionId);
  if (!session || session.state === 'live') return null;
  if (!videos?.some(({ id }) => id === shot.videoId)) return null;
  return (
    <IconButton
      icon={Video}
      label="Watch clip"
      onPress={() =>
        navigation.navigate('VideoPlayer', { sessionId: shot.sessionId, shotId: shot.id })
      }
    />
  );
}
