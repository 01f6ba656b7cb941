import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { ErrorText } from './ErrorText';
import { FieldLabel } from './FieldLabel';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { FONTS, MAX_FONT_SCALE, Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'secureTextEntry' | 'onFocus'
> {
  label: string;
  /** Leaves `label` to screen readers, for a field that its placeholder or suffix explains. */
  isLabelHidden?: boolean;
  /** Shown inside the field, after the text: a unit or a hint. */
  suffix?: string;
  errorMessage?: string;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  suffix,
  errorMessage,
  isPassword,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <Column gap={SPACING.xs}>
      {!isLabelHidden && <FieldLabel aria-hidden>{label}</FieldLabel>}
      <Row
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.dangerText : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          // iOS takes its caret colour from this prop; Android would paint it opaque behind the text.
          selectionColor={Platform.select({ ios: colors.accent })}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.textPrimary }]}
          {...props}
        />
        {suffix ? (
          <Text variant="caption" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      <ErrorText message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1.5, borderRadius: RADII.control },
  // The frame's border shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.medium,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suffix: { paddingRight: 14 },
});
