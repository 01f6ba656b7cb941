import type { ReactNode } from 'react';
import { Column, Row } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';

const COLUMN_COUNT = 3;

export function splitIntoRows<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / COLUMN_COUNT) }, (_, rowIndex) =>
    items.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

interface TileRowProps<Item> {
  /** One result of `splitIntoRows`. */
  items: Item[];
  renderTile: (item: Item) => ReactNode;
}

export function TileRow<Item>({ items, renderTile }: TileRowProps<Item>): ReactNode {
  return (
    <Row align="flex-start" gap={SPACING.sm} style={{ paddingBottom: SPACING.md }}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <Column key={index} flex={1}>
          {index < items.length && renderTile(items[index])}
        </Column>
      ))}
    </Row>
  );
}
