import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from './CheckMark';
import { RADII, useTheme } from './theme';

/** A `CheckMark`, or an empty ring of the same size. */
export function CheckCircle({
  isChecked,
  size = 26,
}: {
  isChecked: boolean;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  if (isChecked) return <CheckMark size={size} />;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderWidth: 1.5,
        borderRadius: RADII.full,
        borderColor: colors.border,
      }}
    />
  );
}
