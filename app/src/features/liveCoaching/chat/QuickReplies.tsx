import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { GUTTER, RADII, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface QuickRepliesProps {
  texts: string[];
  onSend: (text: string) => void;
}

export function QuickReplies({ texts, onSend }: QuickRepliesProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {texts.map((text) => (
        <Touchable key={text} label={`Send “${text}”`} onPress={() => onSend(text)}>
          <View style={[styles.chip, { borderColor: colors.border }]}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
              {text}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});
