import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckMark } from './CheckMark';
import type { SegmentOption } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import { SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface OptionSheetProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Sheet title={label} onClose={onClose}>
      <Column role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
            style={[styles.option, { borderTopColor: colors.divider }]}
          >
            <Text variant="rowTitle" color={option.value === value ? 'accent' : 'textPrimary'}>
              {option.title}
            </Text>
            {option.value === value && <CheckMark size={22} />}
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    borderTopWidth: 1,
  },
});
