import type { ReactNode } from 'react';
import { CheckCircle } from '../../../ui/CheckCircle';
import { ListRow, type ListRowProps } from '../../../ui/ListRow';
import { Touchable } from '../../../ui/Touchable';

interface PlayerOptionProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function PlayerOption({
  role,
  isChecked,
  onPress,
  ...rowProps
}: PlayerOptionProps): ReactNode {
  const hasMark = isChecked || role === 'checkbox';
  return (
    <Touchable
      role={role}
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      <ListRow {...rowProps} trailing={hasMark && <CheckCircle isChecked={isChecked} />} />
    </Touchable>
  );
}
