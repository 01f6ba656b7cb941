import { format } from 'date-fns/format';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Video } from '../../../database/videoTables';
import { useStackNavigation } from '../../../navigation/routes';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { formatClock, formatCount } from '../../../ui/format';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { RADII, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { ShareStatus } from '../../sharing/ShareStatus';
import { ShareVideoButton } from '../../sharing/ShareVideoButton';
import type { ClipShot } from '../clips';
import { OVERLAY_COLORS } from '../OverlayTheme';
import { useVideoStorage } from '../VideoProvider';
import { formatByteCount, NO_SHOTS_MESSAGE } from '../videoText';
import { Thumbnail } from './Thumbnail';

export function RecordingRow({ video, shots }: { video: Video; shots: ClipShot[] }): ReactNode {
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const buttonDirection = useHasLargeText() ? 'column' : 'row';
  const startTime = format(video.startedAt, 'HH:mm');
  const title = `Recorded at ${startTime}`;
  const contents = shots.length > 0 ? formatCount(shots.length, 'shot') : NO_SHOTS_MESSAGE;
  const duration = formatClock(video.durationMs);
  const size = formatByteCount(video.byteCount);
  return (
    <Column gap={10} style={[styles.row, { borderTopColor: colors.divider }]}>
      <Row>
        <Touchable
          label={[title, contents, duration, size].join(', ')}
          onPress={() =>
            navigation.navigate('VideoPlayer', { sessionId: video.sessionId, videoId: video.id })
          }
          style={styles.target}
        >
          <Thumbnail video={video} timeMs={shots.at(0)?.offsetMs ?? 0} style={styles.picture}>
            <View style={styles.duration}>
              <Text variant="labelStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {duration}
              </Text>
            </View>
          </Thumbnail>
          <Column flex={1}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color={shots.length > 0 ? 'textSecondary' : 'warningText'}>
              {contents}
            </Text>
            <Text variant="caption" color="textSecondary">
              {size}
            </Text>
          </Column>
        </Touchable>
        <View style={{ flexDirection: buttonDirection }}>
          <ShareVideoButton videoId={video.id} label={`Share recording of ${startTime}`} />
          {/* The key keeps an open confirmation from passing to another video when the list recycles the row. */}
          <DeleteRecordingButton
            key={video.id}
            video={video}
            label={`Delete recording of ${startTime}`}
          />
        </View>
      </Row>
      <ShareStatus videoId={video.id} />
    </Column>
  );
}

function DeleteRecordingButton({ video, label }: { video: Video; label: string }): ReactNode {
  const storage = useVideoStorage();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletedParts =
    video.uploadState === 'local' ? 'its clips' : 'its clips and your coach’s copy';
  return (
    <>
      <IconButton
        icon={Trash}
        label={label}
        color="textSecondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this recording?"
          message={`This deletes ${deletedParts} too, and frees ${formatByteCount(video.byteCount)}. The shots and their numbers stay. This can’t be undone.`}
          confirmTitle="Delete"
          onConfirm={() => storage.deleteVideo(video)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, borderTopWidth: 1 },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  picture: { width: 96, height: 72, borderRadius: RADII.thumbnail },
  duration: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: 5,
    borderRadius: RADII.badge,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
});
