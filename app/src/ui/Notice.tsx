import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';

export interface NoticeContent {
  title: string;
  message: string;
  /** Defaults to true. False mutes the icon. */
  isHighlighted?: boolean;
}

/** Reports an event or a finding. Unlike `Banner`, it is not a warning. */
export function Notice({
  icon,
  title,
  message,
  isHighlighted = true,
}: NoticeContent & { icon: IconSource }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      aria-live="polite"
      gap={SPACING.md}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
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
