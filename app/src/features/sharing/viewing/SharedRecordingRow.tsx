import type { SharedVideo } from '@cricket/core/contracts/media';
import type { Session } from '@cricket/core/contracts/session';
import { SHARING_MESSAGES } from '@cricket/core/media/sharingRules';
import { format } from 'date-fns/format';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { formatClock, formatCount } from '../../../ui/format';
import { ListRow } from '../../../ui/ListRow';
import type { Clip } from '../../videos/clips';
import { formatByteCount } from '../../videos/videoText';

interface SharedRecordingRowProps {
  session: Session;
  recording: Clip<SharedVideo>;
}

export function SharedRecordingRow({
  session: { id: sessionId, playerId },
  recording: { video, shots },
}: SharedRecordingRowProps): ReactNode {
  const navigation = useStackNavigation();
  const title = `Recorded at ${format(video.startedAt, 'HH:mm')}`;
  if (!video.isUploaded)
    return <ListRow icon={CloudUpload} title={title} subtitle={SHARING_MESSAGES.notUploaded} />;

  const details = [
    `${formatClock(video.durationMs)} in full`,
    formatCount(shots.length, 'shot'),
    formatByteCount(video.byteCount),
  ];
  return (
    <ListRow
      icon={Film}
      title={title}
      subtitle={details.join(' · ')}
      onPress={() => navigation.navigate('VideoPlayer', { playerId, sessionId, videoId: video.id })}
    />
  );
}
