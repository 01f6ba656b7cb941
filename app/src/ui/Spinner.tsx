import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from './theme';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'color' | 'style'> {
  /** What a screen reader says. */
  label: string;
}

export function Spinner({ label, ...props }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return (
    // ActivityIndicator does not pass `aria-label` to its native view.
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      size="large"
      color={colors.accent}
      {...props}
    />
  );
}
