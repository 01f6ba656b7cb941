import type { Shot } from '@cricket/core/contracts/shot';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { observeSessionVideos } from '../../database/videoReads';
import { useStackNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';

/** Renders nothing unless this phone holds the shot's video. */
export function ShotClipButton({ shot }: { shot: Shot }): ReactNode {
  const navigation = useStackNavigation();
  const { data: videos } = useDatabaseQuery(observeSessionVideos, shot.sessionId);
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
