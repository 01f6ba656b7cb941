import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { SquadSort } from './squadEntries';

/** The number columns have fixed widths, which larger text would overflow. */
export const MAX_COLUMN_FONT_SCALE = 1.2;

export const columnStyles = StyleSheet.create({
  name: { flex: 1 },
  average: { width: 52, alignItems: 'flex-end' },
  change: { width: 68, alignItems: 'flex-end' },
  metPercentage: { width: 62, alignItems: 'flex-end' },
});

const COLUMNS = [
  { column: 'name', title: 'Player', label: 'name' },
  { column: 'average', title: 'Avg', label: 'average' },
  { column: 'change', title: 'Trend', label: 'trend' },
  { column: 'metPercentage', title: 'Goals', label: 'goals met' },
] as const;

interface SquadTableHeaderProps {
  sort: SquadSort;
  onSort: (sort: SquadSort) => void;
}

export function SquadTableHeader({ sort, onSort }: SquadTableHeaderProps): ReactNode {
  const direction = sort.isAscending ? 'ascending' : 'descending';
  return (
    <Row>
      {COLUMNS.map(({ column, title, label }) => {
        const isSorted = column === sort.column;
        return (
          <Touchable
            key={column}
            label={isSorted ? `Sorted by ${label}, ${direction}` : `Sort by ${label}`}
            onPress={() =>
              onSort({ column, isAscending: isSorted ? !sort.isAscending : column === 'name' })
            }
            style={columnStyles[column]}
          >
            <Row gap={2}>
              <Text
                variant="overline"
                color={isSorted ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              >
                {title}
              </Text>
              {isSorted && (
                <Icon source={sort.isAscending ? ArrowUp : ArrowDown} size={14} color="accent" />
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
