import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ComparePillProps {
  title: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ComparePill({ title, isChecked, onPress }: ComparePillProps): ReactNode {
  const { colors } = useTheme();
  const color = isChecked ? 'background' : 'textPrimary';
  const colorStyle = isChecked
    ? { backgroundColor: colors.comparison, borderColor: colors.comparison }
    : { borderColor: colors.border };
  return (
    <Touchable
      role="switch"
      label={`Compare with ${title.toLowerCase()}`}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <Row gap={SPACING.xs} style={[styles.pill, colorStyle]}>
        <Icon source={isChecked ? Check : Layers} size={16} color={color} />
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.15}>
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 36, paddingHorizontal: SPACING.md, borderWidth: 1, borderRadius: RADII.full },
});
