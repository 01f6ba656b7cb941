import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Column } from './Stack';
import { RADII, useTheme, type ColorName } from './theme';

/** A tick on a filled disc. */
export function CheckMark({
  size = 18,
  color = 'accent',
}: {
  size?: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: RADII.full,
        backgroundColor: colors[color],
      }}
    >
      <Icon source={Check} size={0.68 * size} strokeWidth={3.5} color="onAccent" />
    </Column>
  );
}
