import type { Session } from '@cricket/core/contracts/session';
import { formatValueWithUnit } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../../ui/CheckMark';
import { RADII } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useUser } from '../../profile/useUser';
import { COMPARE_COLORS } from '../../shots/DifferenceTable';
import { describeShot } from '../../shots/ShotRow';
import type { Clip, ClipShot } from '../clips';
import { OVERLAY_COLORS } from '../OverlayTheme';
import { getClipTitle } from '../videoText';
import type { LibraryVideo } from './libraryItems';

const MARK_SIZE = 24;

export interface ClipTileProps {
  session: Session;
  clip: Clip<LibraryVideo>;
  /** The shot of `clip` that the tile shows and opens. */
  clipShot: ClipShot;
  /** −1 for a shot that is not selected, and null outside selection mode. */
  selectionIndex: number | null;
  onPress: () => void;
}

/** Makes a tile a button, or a checkbox in selection mode. */
export function ClipTarget({
  session,
  clip,
  clipShot: { shot },
  selectionIndex,
  onPress,
  children,
}: ClipTileProps & { children: ReactNode }): ReactNode {
  const { speedUnit } = useUser();
  const label = [
    `${getClipTitle(clip.shots)} clip`,
    describeShot(shot, session),
    formatValueWithUnit('maxBatSpeed', shot.params.maxBatSpeed, speedUnit),
    `${((clip.endMs - clip.startMs) / 1000).toFixed(1)} seconds`,
  ].join(', ');
  return (
    <Touchable
      label={label}
      role={selectionIndex === null ? 'button' : 'checkbox'}
      aria-checked={selectionIndex === null ? undefined : selectionIndex >= 0}
      onPress={onPress}
    >
      {children}
    </Touchable>
  );
}

/** Covers a tile's picture in selection mode: an empty ring, or a tick and an outline. */
export function SelectionMark({
  selectionIndex,
  borderRadius,
}: {
  selectionIndex: number;
  borderRadius: number;
}): ReactNode {
  const color = selectionIndex >= 0 ? COMPARE_COLORS[selectionIndex] : 'transparent';
  return (
    <View style={[styles.outline, { borderRadius, borderColor: OVERLAY_COLORS[color] }]}>
      {selectionIndex >= 0 ? (
        <CheckMark size={MARK_SIZE} color={color} />
      ) : (
        <View style={styles.ring} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: 3, borderWidth: 3 },
  ring: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: OVERLAY_COLORS.textPrimary,
    backgroundColor: `${OVERLAY_COLORS.background}59`,
  },
});
