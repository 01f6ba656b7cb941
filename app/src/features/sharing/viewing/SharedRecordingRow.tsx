import type { SharedVideo } from '@cricket/core/contracts/media';
import { SHARING_MESSAGES } from '@cricket/core/media/sharingRules';
import { format } from 'date-fns/format';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { formatClock, formatCount } from '../../../ui/format';
import { ListRow } from '../../../ui/ListRow';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { useUser } from '../../profile/useUser';
import type { ClipShot } from '../../videos/clips';
import { formatByteCount } from '../../videos/videoText';
import { ServerCopyCard } from '../ServerCopyCard';

interface SharedRecordingRowProps {
  playerId: string;
  video: SharedVideo;
  shots: ClipShot[];
}

export function SharedRecordingRow({ playerId, video, shots }: SharedRecordingRowProps): ReactNode {
  const navigation = useStackNavigation();
  const isOwnVideo = useUser().id === playerId;
  const { id: videoId, sessionId } = video;
  const title = `Recorded at ${format(video.startedAt, 'HH:mm')}`;
  const details = [
    formatCount(shots.length, 'shot'),
    `${formatClock(video.durationMs)} long`,
    formatByteCount(video.byteCount),
  ];
  return (
    <>
      {video.isUploaded ? (
        <ListRow
          icon={Film}
          title={title}
          subtitle={details.join(' · ')}
          onPress={() => navigation.navigate('VideoPlayer', { playerId, sessionId, videoId })}
        />
      ) : (
        <ListRow
          icon={CloudUpload}
          title={SHARING_MESSAGES.notUploaded}
          subtitle={`${title}. Its clips appear when it arrives.`}
        />
      )}
      {isOwnVideo && (
        <Column style={{ paddingBottom: SPACING.md }}>
          <ServerCopyCard playerId={playerId} videoId={videoId} />
        </Column>
      )}
    </>
  );
}
