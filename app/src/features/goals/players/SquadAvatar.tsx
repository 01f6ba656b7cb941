import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Stack';
import { RADII, useTheme } from '../../../ui/theme';

export function SquadAvatar({ size = 40 }: { size?: number }): ReactNode {
  const backgroundColor = useTheme().colors.surfaceRaised;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADII.full, backgroundColor }}
    >
      <Icon source={Users} size={size / 2} color="secondary" />
    </Column>
  );
}
