import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RADII, SPACING, useTheme } from '../ui/theme';

/** Says that the listed sessions are not yet the whole history. */
export function RestoreNotice({ isOnline }: { isOnline: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap={10}
      accessible
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.surfaceRaised }]}
    >
      {isOnline ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon source={CloudOff} size={20} color="warningText" />
      )}
      <Text variant="captionStrong">
        {isOnline ? 'Restoring older sessions…' : 'Older sessions will appear when you’re online.'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: RADII.control } });
