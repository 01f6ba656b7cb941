import { toLocalDate, type LocalDate } from '@cricket/core/calendar/localDate';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import DateTimePicker, { type DatePickerBaseProps } from 'react-native-ui-datepicker';
import { FieldButton } from './FieldButton';
import { formatDay } from './format';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { FONTS, MAX_COMPACT_FONT_SCALE } from './Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme, type Colors } from './theme';
import { useToday } from './useToday';

const MONDAY_INDEX = 1;
const WEEKDAYS_HEIGHT = 28;
const MAX_WEEK_COUNT = 6;
const ARROWS = {
  IconPrev: <Icon source={ChevronLeft} />,
  IconNext: <Icon source={ChevronRight} />,
};

function createCalendarStyles(colors: Colors, fontScale: number): DatePickerBaseProps['styles'] {
  // The picker applies `fontScale` without a limit, and its cells have no room to wrap.
  const sizeFactor = Math.min(1, MAX_COMPACT_FONT_SCALE / fontScale);
  const label = {
    fontFamily: FONTS.semiBold,
    fontSize: 17 * sizeFactor,
    color: colors.textPrimary,
  };
  const selected = { borderRadius: RADII.control, backgroundColor: colors.accent };
  const selectedLabel = { color: colors.onAccent };
  const control = {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    button_prev: control,
    button_next: control,
    month_selector: control,
    year_selector: control,
    month_selector_label: label,
    year_selector_label: label,
    weekday_label: {
      fontFamily: FONTS.medium,
      fontSize: 13 * sizeFactor,
      color: colors.textSecondary,
    },
    day_label: label,
    month_label: label,
    year_label: label,
    today: { borderRadius: RADII.control, backgroundColor: colors.surfaceRaised },
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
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
  const { fontScale } = useWindowDimensions();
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
            weekdaysFormat="short"
            weekdaysHeight={WEEKDAYS_HEIGHT}
            containerHeight={WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * MIN_TARGET_SIZE}
            components={ARROWS}
            // Extends into the gutter, so that seven 48 pt days fit a 360 pt display.
            style={{ marginHorizontal: -SPACING.sm }}
            styles={createCalendarStyles(colors, fontScale)}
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
