import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

export interface Finding {
  title: string;
  message: string;
  isHighlighted: boolean;
}

export function FindingCard({
  icon,
  title,
  message,
  isHighlighted,
}: Finding & { icon: IconSource }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row accessible gap={SPACING.md} style={[styles.card, { backgroundColor: colors.surface }]}>
      <Icon source={icon} color={isHighlighted ? 'accent' : 'textSecondary'} />
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADII.card },
});
