import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ErrorText } from './ErrorText';
import { FieldLabel } from './FieldLabel';
import { Icon, type IconSource } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  /** Leaves `label` to screen readers, for a field that its value explains. */
  isLabelHidden?: boolean;
  value: string;
  icon: IconSource;
  errorMessage?: string;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet. */
export function FieldButton({
  label,
  isLabelHidden,
  value,
  icon,
  errorMessage,
  onPress,
}: FieldButtonProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = errorMessage ? colors.dangerText : colors.border;
  return (
    <Column gap={SPACING.xs}>
      {!isLabelHidden && <FieldLabel aria-hidden>{label}</FieldLabel>}
      <Touchable
        label={`${label}: ${value}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.field, { backgroundColor: colors.surface, borderColor }]}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {value}
        </Text>
        <Icon source={icon} size={20} />
      </Touchable>
      <ErrorText message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
});
