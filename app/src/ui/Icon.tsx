import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

/** A default export of `lucide-react-native/icons/NAME`. */
export type IconSource = ComponentType<{
  size?: number;
  color?: string;
  fill?: string;
  strokeWidth?: number;
}>;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  source: Source,
  size = 24,
  color = 'textPrimary',
  strokeWidth = 2,
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
