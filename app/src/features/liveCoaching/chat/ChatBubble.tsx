import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { RADII, SPACING, useTheme } from '../../../ui/theme';

export function ChatBubble({ text, isOwn }: { text: string; isOwn: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.ownTail : styles.otherTail,
        { backgroundColor: isOwn ? colors.secondary : colors.surfaceRaised },
      ]}
    >
      <Text color={isOwn ? 'background' : 'textPrimary'}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    flexShrink: 1,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  ownTail: { borderBottomRightRadius: SPACING.xs },
  otherTail: { borderBottomLeftRadius: SPACING.xs },
});
