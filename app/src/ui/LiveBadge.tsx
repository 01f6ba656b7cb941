import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Row } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';
import { usePulse } from './usePulse';

export function LiveBadge({ text = 'Live' }: { text?: string }): ReactNode {
  const { colors } = useTheme();
  const opacity = usePulse().interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.3, 1] });
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor: colors.danger }]}>
      <Animated.View style={[styles.dot, { backgroundColor: colors.onDanger, opacity }]} />
      <Text variant="overline" color="onDanger" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.badge },
  dot: { width: 7, height: 7, borderRadius: RADII.full },
});
