import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Row } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { RADII, SPACING, useTheme, type ColorName } from './theme';
import { useHasLargeText } from './useHasLargeText';

export interface StatusPillProps {
  text: string;
  /** Shown in place of `text` when the system text is large. */
  shortText?: string;
  icon: IconSource;
  color: ColorName;
  iconColor?: ColorName;
}

export function StatusPill({
  text,
  shortText = text,
  icon,
  color,
  iconColor = color,
}: StatusPillProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap={SPACING.xs} style={[styles.pill, { backgroundColor: colors.surfaceRaised }]}>
      <Icon source={icon} size={16} color={iconColor} />
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        aria-label={text}
      >
        {hasLargeText ? shortText : text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.full,
  },
});
