import type { Coach } from '@cricket/core/contracts/coaching';
import { sumBy } from '@cricket/core/math/sumBy';
import { useMutation } from '@tanstack/react-query';
import Film from 'lucide-react-native/icons/film';
import Layers from 'lucide-react-native/icons/layers';
import Signal from 'lucide-react-native/icons/signal';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { saveShare } from '../../database/shares';
import { useDatabase, useDatabaseQuery } from '../../database/useDatabaseQuery';
import { observeSessionVideos } from '../../database/videoReads';
import type { Video } from '../../database/videoTables';
import { useServices } from '../../services/Services';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { formatClock, formatCount } from '../../ui/format';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { ListRow } from '../../ui/ListRow';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatByteCount } from '../videos/videoText';

interface ShareFormProps {
  video: Video;
  coach: Coach;
  onClose: () => void;
}

export function ShareForm({ video, coach, onClose }: ShareFormProps): ReactNode {
  const database = useDatabase();
  const isOnWifi = useStore(useServices().network, ({ isOnline, isWifi }) => isOnline && isWifi);
  const [isMobileDataAllowed, setIsMobileDataAllowed] = useState(false);
  const [isWholeSession, setIsWholeSession] = useState(false);

  const { data: sessionVideos = [] } = useDatabaseQuery(observeSessionVideos, video.sessionId);
  const unsharedVideos = sessionVideos.filter(({ uploadState }) => uploadState === 'local');
  const videos = isWholeSession ? unsharedVideos : [video];
  const sharing = useMutation({
    mutationFn: () =>
      Promise.all(
        videos.map(({ id }) =>
          saveShare(database, { id, linkId: coach.linkId, isMobileDataAllowed }),
        ),
      ),
    onSuccess: () => onClose(),
  });

  const duration = formatClock(sumBy(videos, ({ durationMs }) => durationMs));
  const size = formatByteCount(sumBy(videos, ({ byteCount }) => byteCount));
  const [sizeValue, sizeUnit] = size.split(' ');
  const wifiNote = isOnWifi ? 'Uploads on Wi-Fi only' : 'Waits for Wi-Fi to upload';

  return (
    <>
      <Row gap={SPACING.md}>
        <Avatar name={coach.displayName} size={48} />
        <Column flex={1}>
          <Text variant="rowTitle">{coach.displayName}</Text>
          <Text variant="caption" color="textSecondary">
            Can watch until you stop sharing or unlink
          </Text>
        </Column>
      </Row>
      <Column>
        <ListRow
          icon={Film}
          title={formatCount(videos.length, 'full recording')}
          subtitle={`${duration}, with clips and any sound`}
          trailing={<Numeral size="parameter" value={sizeValue} unit={sizeUnit} />}
        />
        {unsharedVideos.length > 1 && (
          <SwitchRow
            icon={Layers}
            title="Whole session"
            subtitle={`Adds ${formatCount(unsharedVideos.length - 1, 'more recording')}`}
            isOn={isWholeSession}
            onChange={setIsWholeSession}
          />
        )}
        <SwitchRow
          icon={Signal}
          title="Use mobile data"
          subtitle={isMobileDataAllowed ? `May use ${size} of your data plan` : wifiNote}
          isOn={isMobileDataAllowed}
          onChange={setIsMobileDataAllowed}
        />
      </Column>
      <ErrorText message={getErrorMessage(sharing.error)} />
      <Button title={`Share ${size}`} isBusy={sharing.isPending} onPress={sharing.mutate} />
    </>
  );
}
