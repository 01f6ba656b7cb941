import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from './FieldLabel';
import { Column, Row } from './Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface SegmentOption<Value> {
  value: Value;
  title: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  /** Shows `label` above the control, as in a form. */
  isLabelVisible?: boolean;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  isLabelVisible,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Column gap={SPACING.xs}>
      {isLabelVisible && <FieldLabel>{label}</FieldLabel>}
      <Row
        role="radiogroup"
        aria-label={label}
        align="stretch"
        style={{ backgroundColor: colors.surface, borderRadius: RADII.control }}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.title}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, { flexBasis: hasLargeText ? 'auto' : 0 }]}
            >
              <View
                style={[
                  styles.thumb,
                  { backgroundColor: isSelected ? colors.textPrimary : colors.surface },
                ]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'background' : 'textSecondary'}
                  align="center"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {option.title}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, flexShrink: 1, padding: SPACING.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.thumbnail },
});
