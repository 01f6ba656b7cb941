import { PARAMETER_NAMES, PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { OptionSheet } from '../../ui/OptionSheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const OPTIONS = PARAMETER_NAMES.map((value) => ({ value, title: PARAMETERS[value].label }));

interface ParameterPickerProps {
  label: string;
  /** Shows `label` above the field, as in a form. */
  isLabelVisible?: boolean;
  value: ParameterName;
  onChange: (name: ParameterName) => void;
}

/** A field that opens a sheet of the 11 parameters. */
export function ParameterPicker({
  label,
  isLabelVisible,
  value,
  onChange,
}: ParameterPickerProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Column gap={SPACING.xs}>
      {isLabelVisible && (
        <Text variant="captionStrong" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <Touchable
        label={`${label}: ${PARAMETERS[value].label}`}
        onPress={openSheet}
        style={[
          styles.row,
          styles.field,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Text variant="rowTitle">{PARAMETERS[value].label}</Text>
        <Icon source={ChevronDown} size={20} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          label={label}
          options={OPTIONS}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  field: { minHeight: 52, paddingHorizontal: 14, borderWidth: 1.5, borderRadius: RADII.control },
});
