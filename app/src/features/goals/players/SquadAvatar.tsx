import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Disc } from '../../../ui/Disc';
import { Icon } from '../../../ui/Icon';

export function SquadAvatar({ size = 40 }: { size?: number }): ReactNode {
  return (
    <Disc size={size}>
      <Icon source={Users} size={size / 2} color="secondary" />
    </Disc>
  );
}
