import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import type { ReactNode } from 'react';
import { CheckCircle } from '../../ui/CheckCircle';
import { formatCount, formatDay } from '../../ui/format';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { usePlayerNames } from '../goals/players/usePlayerNames';
import { useAuthorship } from '../goals/useAuthorship';
import { describeDrill, describeItemStatus } from './scheduleText';

export function ScheduleItemDetails({
  item,
  today,
}: {
  item: WeekItem;
  today: LocalDate;
}): ReactNode {
  const facts = [
    formatDay(item.date, today),
    item.followingCount > 0 && `Repeats ${formatCount(item.followingCount, 'more time')}`,
    useAuthorship(item).description,
  ];
  return (
    <Column gap={SPACING.sm} style={{ paddingBottom: SPACING.xs }}>
      <Column>
        <Text variant="rowTitle">{describeDrill(item)}</Text>
        <Text variant="caption" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {item.notes ? <Text color="secondary">{item.notes}</Text> : null}
    </Column>
  );
}

/** Who has done a shared item, in alphabetical order. */
export function PlayerStatusList({
  items,
  today,
}: {
  items: WeekItem[];
  today: LocalDate;
}): ReactNode {
  return [...usePlayerNames()].map(([playerId, name]) => {
    const item = items.find((candidate) => candidate.playerId === playerId);
    if (!item) return null;
    const status = describeItemStatus([item], today);
    return (
      <Row key={playerId} accessible gap={SPACING.md} style={{ paddingTop: SPACING.xs }}>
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
  });
}
