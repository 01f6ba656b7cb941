import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING, useTheme, type ColorName } from './theme';

export interface StatusPillProps {
  text: string;
  icon: IconSource;
  color: ColorName;
  iconColor?: ColorName;
}

export function StatusPill({ text, icon, color, iconColor = color }: StatusPillProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={SPACING.xs} style={[styles.pill, { backgroundColor: colors.surfaceRaised }]}>
      <Icon source={icon} size={16} color={iconColor} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.25}>
        {text}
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
