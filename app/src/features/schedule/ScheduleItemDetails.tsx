import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import type { ReactNode } from 'react';
import { formatCount, formatDay } from '../../ui/format';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAuthorship } from '../goals/useAuthorship';
import { describeDrill } from './scheduleText';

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
