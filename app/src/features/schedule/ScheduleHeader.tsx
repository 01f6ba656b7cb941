import { addLocalDays, getWeekStart, type LocalDate } from '@cricket/core/calendar/localDate';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatWeek } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface ScheduleHeaderProps {
  date: LocalDate;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onAddItem: () => void;
}

export function ScheduleHeader({
  date,
  today,
  onSelectDate,
  onAddItem,
}: ScheduleHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Row isWrapping flex={1} align="baseline" style={styles.titles}>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
          Schedule
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatWeek(getWeekStart(date), today)}
        </Text>
      </Row>
      <IconButton
        icon={ChevronLeft}
        color="textSecondary"
        label="Previous week"
        onPress={() => onSelectDate(addLocalDays(date, -7))}
      />
      <IconButton
        icon={ChevronRight}
        color="textSecondary"
        label="Next week"
        onPress={() => onSelectDate(addLocalDays(date, 7))}
      />
      <IconButton icon={CalendarPlus} label="Plan a drill" onPress={onAddItem} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -SPACING.md },
  titles: { columnGap: SPACING.sm, paddingVertical: SPACING.sm },
});
