import type { ScheduleItem } from '@cricket/core/contracts/schedule';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { describeDrill } from './scheduleText';

/** Shows on New session what the schedule item asks for. */
export function DrillCard({ item }: { item: ScheduleItem }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      gap={SPACING.md}
      style={{ padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.surface }}
    >
      <Icon source={CalendarCheck} size={22} color="secondary" />
      <Column flex={1}>
        <Text variant="bodyStrong">{describeDrill(item)}</Text>
        {item.notes ? (
          <Text variant="caption" color="secondary">
            {item.notes}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
