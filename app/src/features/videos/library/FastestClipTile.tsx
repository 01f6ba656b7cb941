import { formatValue, SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import Play from 'lucide-react-native/icons/play';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Disc } from '../../../ui/Disc';
import { Icon } from '../../../ui/Icon';
import { Numeral } from '../../../ui/Numeral';
import { Column } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../../ui/theme';
import { useUser } from '../../profile/useUser';
import { RunsBadge } from '../../shots/RunsBadge';
import { OVERLAY_COLORS, OverlayTheme } from '../OverlayTheme';
import { ClipTarget, SelectionMark, type ClipTileProps } from './ClipTarget';
import { isLocalVideo } from './libraryItems';
import { ShotDirectionPicture } from './ShotDirectionPicture';
import { Thumbnail } from './Thumbnail';

export function FastestClipTile(props: ClipTileProps): ReactNode {
  const { session, clip, clipShot, selectionIndex } = props;
  const { speedUnit } = useUser();
  return (
    <ClipTarget {...props}>
      <OverlayTheme>
        <View style={styles.card}>
          {isLocalVideo(clip.video) ? (
            <Thumbnail video={clip.video} timeMs={clipShot.offsetMs} style={styles.picture}>
              <PictureFade />
            </Thumbnail>
          ) : (
            <ShotDirectionPicture session={session} shot={clipShot.shot} style={styles.picture} />
          )}
          <Column justify="space-between" gap={SPACING.sm} style={styles.content}>
            <View>
              <Text
                variant="overline"
                color="secondary"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                Fastest · Shot {clipShot.shotNumber}
              </Text>
              <Numeral
                size="smallCard"
                value={formatValue('maxBatSpeed', clipShot.shot.params.maxBatSpeed, speedUnit)}
                unit={SPEED_UNIT_LABELS[speedUnit]}
              />
              {clip.shots.length > 1 && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {clip.shots.length} shots in this clip
                </Text>
              )}
            </View>
            {selectionIndex === null ? (
              <>
                <Disc size={MIN_TARGET_SIZE} color="accent">
                  <Icon source={Play} size={20} color="onAccent" isFilled />
                </Disc>
                <View style={styles.badge}>
                  {session.scoringOn && <RunsBadge score={clipShot.shot} />}
                </View>
              </>
            ) : (
              <>
                {session.scoringOn && <RunsBadge score={clipShot.shot} />}
                <SelectionMark selectionIndex={selectionIndex} borderRadius={RADII.card} />
              </>
            )}
          </Column>
        </View>
      </OverlayTheme>
    </ClipTarget>
  );
}

/** Fades the left of the picture into the card, behind the text. */
function PictureFade(): ReactNode {
  const gradientId = useId();
  return (
    <View style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.02} stopColor={OVERLAY_COLORS.surface} />
            <Stop offset={0.12} stopColor={OVERLAY_COLORS.surface} stopOpacity={0.8} />
            <Stop offset={0.36} stopColor={OVERLAY_COLORS.surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.surface,
  },
  content: { minHeight: 176, padding: 14 },
  picture: { position: 'absolute', top: 0, right: 0, bottom: 0, left: '38%' },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, left: -1 },
  badge: { position: 'absolute', top: 10, right: 10 },
});
