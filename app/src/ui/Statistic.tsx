import type { ReactNode } from 'react';
import { Numeral } from './Numeral';
import { Column } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme';

interface StatisticProps {
  label: string;
  value: string | number;
  unit?: string;
  color?: ColorName;
}

export function Statistic({ label, value, unit = '', color }: StatisticProps): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${value} ${unit}`.trim()}>
      <Numeral size="statistic" value={value} unit={unit} color={color} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}
