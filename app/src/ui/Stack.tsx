import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, flex, align, justify, style, ...props }: StackProps): ReactNode {
  return (
    <View style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} {...props} />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
