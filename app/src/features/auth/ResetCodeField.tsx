import { RESET_CODE_LENGTH } from '@cricket/core/contracts/auth';
import { toAsciiDigits } from '@cricket/core/text/parseNumber';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText } from '../../ui/ErrorText';
import { FieldLabel } from '../../ui/FieldLabel';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { RADII, SPACING, useTheme } from '../../ui/theme';

const LABEL = `${RESET_CODE_LENGTH}-digit code`;

interface ResetCodeFieldProps {
  value: string;
  errorMessage: string | undefined;
  onChange: (code: string) => void;
  /** Called when the last digit is entered. */
  onComplete: () => void;
  ref: Ref<TextInput>;
}

/** One cell for each digit, under one invisible input so that paste, autofill and screen readers work. */
export function ResetCodeField({
  value,
  errorMessage,
  onChange,
  onComplete,
  ref,
}: ResetCodeFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, RESET_CODE_LENGTH - 1) : null;
  const inactiveBorderColor = errorMessage ? colors.dangerText : colors.border;

  function handleTextChange(text: string): void {
    const digits = toAsciiDigits(text).replace(/\D/g, '');
    const addedDigits = digits.slice(value.length);
    const isWholeCodePasted = addedDigits.length >= RESET_CODE_LENGTH;
    const code = (isWholeCodePasted ? addedDigits : digits).slice(0, RESET_CODE_LENGTH);
    onChange(code);
    if (code.length === RESET_CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <Column gap={SPACING.xs}>
      <FieldLabel aria-hidden>{LABEL}</FieldLabel>
      <View>
        <Row gap={SPACING.sm} aria-hidden>
          {Array.from({ length: RESET_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                {
                  backgroundColor: index === activeIndex ? colors.accentMuted : colors.surface,
                  borderColor: index === activeIndex ? colors.accent : inactiveBorderColor,
                },
              ]}
            >
              <Numeral size="row" value={value.charAt(index)} />
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={LABEL}
          value={value}
          onChangeText={handleTextChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorText message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
