import { toLocalDate, type LocalDate } from '@cricket/core/calendar/localDate';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import DateTimePicker, { type DatePickerBaseProps } from 'react-native-ui-datepicker';
import { FieldButton } from './FieldButton';
import { formatDay } from './format';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { MAX_COMPACT_FONT_SCALE, Text, type TextProps } from './Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme, type Colors } from './theme';
import { useToday } from './useToday';

const MONDAY_INDEX = 1;
const WEEKDAYS_HEIGHT = 28;
const MAX_WEEK_COUNT = 6;

function CalendarText(props: TextProps): ReactNode {
  return <Text variant="rowTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...props} />;
}

/** The month and the year are plain text: the arrows are the only way to another month. */
const CALENDAR_COMPONENTS: DatePickerBaseProps['components'] = {
  IconPrev: <Icon source={ChevronLeft} />,
  IconNext: <Icon source={ChevronRight} />,
  MonthSelector: ({ text }) => <CalendarText>{text}</CalendarText>,
  YearSelector: ({ year }) => <CalendarText>{year}</CalendarText>,
  Weekday: ({ name }) => (
    <CalendarText variant="caption" color="textSecondary">
      {name.short}
    </CalendarText>
  ),
  Day: ({ text, isSelected }) => (
    <CalendarText color={isSelected ? 'onAccent' : 'textPrimary'}>{text}</CalendarText>
  ),
};

const ARROW_STYLE = {
  minWidth: MIN_TARGET_SIZE,
  minHeight: MIN_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

function createCalendarStyles(colors: Colors): DatePickerBaseProps['styles'] {
  return {
    button_prev: ARROW_STYLE,
    button_next: ARROW_STYLE,
    today: { borderRadius: RADII.control, backgroundColor: colors.surfaceRaised },
    selected: { borderRadius: RADII.control, backgroundColor: colors.accent },
  };
}

interface DateFieldProps {
  label: string;
  value: LocalDate;
  errorMessage?: string;
  onChange: (date: LocalDate) => void;
}

export function DateField({ label, value, errorMessage, onChange }: DateFieldProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        value={formatDay(value, today)}
        icon={Calendar}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            mode="single"
            date={value}
            firstDayOfWeek={MONDAY_INDEX}
            weekdaysHeight={WEEKDAYS_HEIGHT}
            containerHeight={WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * MIN_TARGET_SIZE}
            components={CALENDAR_COMPONENTS}
            // Extends into the gutter, so that seven 48 pt days fit a 360 pt display.
            style={{ marginHorizontal: -SPACING.sm }}
            styles={createCalendarStyles(colors)}
            onChange={({ date }) => {
              setIsOpen(false);
              // In single mode the picker always reports a Date, at local midnight.
              onChange(toLocalDate(date as Date));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
