import { formatValueWithUnit } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../ui/format';
import { Text } from '../../../ui/Text';
import { RADII, SPACING } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { useUser } from '../../profile/useUser';
import { RunsBadge } from '../../shots/RunsBadge';
import { OverlayTheme } from '../OverlayTheme';
import { getClipTitle } from '../videoText';
import { ClipTarget, SelectionMark, type ClipTileProps } from './ClipTarget';
import { Thumbnail } from './Thumbnail';

export function ClipTile(props: ClipTileProps): ReactNode {
  const { clip, clipShot } = props;
  return (
    <TileFrame {...props}>
      <Thumbnail video={clip.video} timeMs={clipShot.offsetMs} style={StyleSheet.absoluteFill} />
    </TileFrame>
  );
}

/** A tile whose picture is `children`. */
export function TileFrame({
  children,
  ...props
}: ClipTileProps<unknown> & { children: ReactNode }): ReactNode {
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
          {children}
          {session.scoringOn && (
            <View style={styles.badge}>
              <RunsBadge score={clipShot.shot} size={24} />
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

const styles = StyleSheet.create({
  picture: { aspectRatio: 1.05, overflow: 'hidden', borderRadius: RADII.thumbnail },
  badge: { position: 'absolute', top: 6, left: 6 },
  caption: { paddingTop: SPACING.xs, paddingLeft: 2 },
});
