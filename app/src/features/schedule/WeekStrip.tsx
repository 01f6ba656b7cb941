import { getWeekDates, type LocalDate } from '@cricket/core/calendar/localDate';
import type { ScheduleItem } from '@cricket/core/contracts/schedule';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Numeral } from '../../ui/Numeral';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { describeItemStatus } from './scheduleText';

interface WeekStripProps {
  items: ScheduleItem[];
  selectedDate: LocalDate;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function WeekStrip(props: WeekStripProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Day" style={styles.strip}>
      {getWeekDates(props.selectedDate).map((date) => (
        <DayCell key={date} date={date} {...props} />
      ))}
    </Row>
  );
}

function DayCell({
  date,
  items,
  selectedDate,
  today,
  onSelectDate,
}: WeekStripProps & { date: LocalDate }): ReactNode {
  const { colors } = useTheme();
  const isSelected = date === selectedDate;
  const dayItems = items.filter((item) => item.date === date);
  const status = dayItems.length > 0 ? describeItemStatus(dayItems, today) : null;
  const unselectedBackground = date === today ? colors.surfaceRaised : colors.background;
  const getForeground = (color: ColorName): ColorName => (isSelected ? 'background' : color);
  return (
    <Touchable
      role="radio"
      label={`${format(parseISO(date), 'EEEE d MMMM')}, ${status?.text ?? 'Nothing planned'}`}
      aria-checked={isSelected}
      onPress={() => onSelectDate(date)}
      style={[
        styles.day,
        { backgroundColor: isSelected ? colors.textPrimary : unselectedBackground },
      ]}
    >
      <Text variant="label" color={getForeground('textSecondary')} maxFontSizeMultiplier={1.5}>
        {format(parseISO(date), 'EEE')}
      </Text>
      <Numeral
        size="parameter"
        color={getForeground('textPrimary')}
        value={format(parseISO(date), 'd')}
      />
      <View
        style={[styles.dot, status && { backgroundColor: colors[getForeground(status.color)] }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven 48 pt targets need 8 pt more than a 360 pt screen has between its gutters.
  strip: { marginHorizontal: -SPACING.xs, paddingBottom: 10 },
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADII.control },
  dot: { width: 5, height: 5, marginTop: 1, borderRadius: RADII.full },
});
