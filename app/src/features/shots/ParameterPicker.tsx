import { PARAMETER_NAMES, PARAMETERS, type ParameterName } from '@cricket/core/swing/parameters';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { CheckMark } from '../../ui/CheckMark';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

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

  function selectParameter(name: ParameterName): void {
    setIsOpen(false);
    onChange(name);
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
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ParameterOptions label={label} value={value} onChange={selectParameter} />
        </Sheet>
      )}
    </Column>
  );
}

function ParameterOptions({ label, value, onChange }: ParameterPickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column role="radiogroup" aria-label={label}>
      {PARAMETER_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          label={PARAMETERS[name].label}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.row, styles.option, { borderTopColor: colors.divider }]}
        >
          <Text variant="rowTitle" color={name === value ? 'accent' : 'textPrimary'}>
            {PARAMETERS[name].label}
          </Text>
          {name === value && <CheckMark size={22} />}
        </Touchable>
      ))}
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
  option: { borderTopWidth: 1 },
});
