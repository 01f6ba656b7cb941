import { formatValueWithUnit } from '@cricket/core/swing/units';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../../ui/Disc';
import { formatClock } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADII, SPACING } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useUser } from '../../profile/useUser';
import { RunsBadge } from '../../shots/RunsBadge';
import { OVERLAY_COLORS, OverlayTheme } from '../OverlayTheme';
import { getClipTitle } from '../videoText';
import { ClipTarget, SelectionMark, type ClipTileProps } from './ClipTarget';
import { isLocalVideo } from './libraryItems';
import { ShotDirectionPicture } from './ShotDirectionPicture';
import { Thumbnail } from './Thumbnail';

const BADGE_SIZE = 24;

export function ClipTile(props: ClipTileProps): ReactNode {
  const { session, clip, clipShot, selectionIndex } = props;
  const { speedUnit } = useUser();
  const separator = useHasLargeText() ? '\n' : ' · ';
  const detail =
    clip.shots.length === 1
      ? formatValueWithUnit('maxBatSpeed', clipShot.shot.params.maxBatSpeed, speedUnit)
      : formatClock(clip.endMs - clip.startMs);
  return (
    <ClipTarget {...props}>
      <View style={styles.picture}>
        <OverlayTheme>
          <TilePicture {...props} />
          {session.scoringOn && (
            <View style={styles.badge}>
              <RunsBadge score={clipShot.shot} size={BADGE_SIZE} />
            </View>
          )}
          {selectionIndex !== null && (
            <SelectionMark selectionIndex={selectionIndex} borderRadius={RADII.thumbnail} />
          )}
        </OverlayTheme>
      </View>
      <Text variant="labelStrong" style={styles.caption}>
        {getClipTitle(clip.shots)}
        <Text variant="label" color="textSecondary">
          {separator + detail}
        </Text>
      </Text>
    </ClipTarget>
  );
}

function TilePicture({ session, clip, clipShot, selectionIndex }: ClipTileProps): ReactNode {
  if (isLocalVideo(clip.video))
    return (
      <Thumbnail video={clip.video} timeMs={clipShot.offsetMs} style={StyleSheet.absoluteFill} />
    );
  return (
    <>
      <ShotDirectionPicture
        session={session}
        shot={clipShot.shot}
        style={StyleSheet.absoluteFill}
      />
      {selectionIndex === null && (
        <Disc size={BADGE_SIZE} style={styles.playMark}>
          <Icon source={Play} size={12} isFilled />
        </Disc>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 1.05,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: OVERLAY_COLORS.surface,
  },
  badge: { position: 'absolute', top: 6, left: 6 },
  playMark: { position: 'absolute', right: 6, bottom: 6 },
  caption: { paddingTop: SPACING.xs, paddingLeft: 2 },
});
