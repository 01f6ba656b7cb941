import type { ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { RADII, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background = 'transparent',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={{
        alignItems: 'center',
        borderRadius: RADII.full,
        backgroundColor: colors[background],
      }}
    >
      <Icon source={icon} color={color} isFilled={isFilled} />
    </Touchable>
  );
}
