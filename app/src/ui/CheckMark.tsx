import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Disc } from './Disc';
import { Icon } from './Icon';
import type { ColorName } from './theme';

/** A tick on a filled disc. */
export function CheckMark({
  size = 18,
  color = 'accent',
}: {
  size?: number;
  color?: ColorName;
}): ReactNode {
  return (
    <Disc size={size} color={color}>
      <Icon source={Check} size={0.68 * size} strokeWidth={3.5} color="onAccent" />
    </Disc>
  );
}
