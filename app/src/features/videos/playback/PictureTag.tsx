import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { RADII, SPACING } from '../../../ui/theme';
import { OVERLAY_COLORS } from '../OverlayTheme';

interface PictureTagProps {
  text: string;
  color?: 'accent' | 'comparison' | 'scrim';
}

/** A label in the top left corner of a `TrackView`. */
export function PictureTag({ text, color = 'scrim' }: PictureTagProps): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: OVERLAY_COLORS[color] }]}>
      <Text
        variant="captionStrong"
        color={color === 'scrim' ? 'textPrimary' : 'onAccent'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  text: { fontVariant: ['tabular-nums'] },
});
