import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { RADII, SPACING, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'textPrimary' },
  destructive: { background: 'surfaceRaised', foreground: 'dangerText' },
  link: { background: 'transparent', foreground: 'accent' },
  quiet: { background: 'transparent', foreground: 'textPrimary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  /** For screen readers, when `title` alone is ambiguous. */
  label?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isIconFilled?: boolean;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  label = title,
  variant = 'primary',
  icon,
  isIconFilled,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const isTextOnly = background === 'transparent';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isCompact && !isTextOnly && styles.large,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && (
        <Icon source={icon} size={20} color={foreground} isFilled={isIconFilled} />
      )}
      <Text variant={isTextOnly ? 'bodyStrong' : 'button'} color={foreground} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  large: { minHeight: 56 },
});
