import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Column } from './Stack';
import { RADII, useTheme, type ColorName } from './theme';

interface DiscProps extends ViewProps {
  size: number;
  color?: ColorName;
}

/** A filled circle that centres its children. */
export function Disc({ size, color = 'surfaceRaised', style, ...props }: DiscProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={[
        { width: size, height: size, borderRadius: RADII.full, backgroundColor: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
