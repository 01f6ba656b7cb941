import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

interface NoticeProps {
  icon: IconSource;
  title: string;
  message: string;
}

/** Reports an event. Unlike `Banner`, it is not a warning. */
export function Notice({ icon, title, message }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="alert"
      accessible
      aria-live="polite"
      gap={SPACING.md}
      style={[styles.notice, { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon source={icon} color="accent" />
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
  notice: { padding: SPACING.md, borderRadius: RADII.control },
});
