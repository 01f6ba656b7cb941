import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import type { ReactNode } from 'react';
import { CheckCircle } from '../../ui/CheckCircle';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { usePlayerNames } from '../coaching/usePlayerNames';
import { describeItemStatus } from './scheduleText';

interface DrillPlayerListProps {
  /** The equal items of several players. */
  items: WeekItem[];
  today: LocalDate;
  /** Scrolls with the list. */
  header: ReactNode;
}

/** Who has done a shared drill, in alphabetical order. */
export function DrillPlayerList({ items, today, header }: DrillPlayerListProps): ReactNode {
  const itemsByPlayerId = new Map(items.map((item) => [item.playerId, item]));
  const players = [...usePlayerNames()].flatMap(([playerId, name]) => {
    const item = itemsByPlayerId.get(playerId);
    return item ? { name, item } : [];
  });
  return (
    <List
      data={players}
      keyExtractor={({ item }) => item.id}
      ListHeaderComponent={
        <>
          {header}
          <SectionHeader title="Players" detail={describeItemStatus(items, today).text} />
        </>
      }
      renderItem={({ item: player }) => <PlayerStatusRow {...player} today={today} />}
    />
  );
}

interface PlayerStatusRowProps {
  name: string;
  item: WeekItem;
  today: LocalDate;
}

function PlayerStatusRow({ name, item, today }: PlayerStatusRowProps): ReactNode {
  const { colors } = useTheme();
  const status = describeItemStatus([item], today);
  return (
    <Row
      accessible
      gap={SPACING.md}
      style={{ paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider }}
    >
      <CheckCircle isChecked={item.done} size={22} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
      </Column>
      <Text variant="captionStrong" color={status.color}>
        {status.text}
      </Text>
    </Row>
  );
}
