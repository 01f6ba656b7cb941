import type { LocalDate } from '@cricket/core/calendar/localDate';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { QueryFallback, type QueryState } from '../../ui/QueryView';
import { ScheduleHeader } from './ScheduleHeader';
import type { ScheduleDay } from './useScheduleDay';
import { WeekStrip } from './WeekStrip';

interface ScheduleWeekProps {
  day: ScheduleDay;
  today: LocalDate;
  /** The players of a new drill. */
  playerIds: string[];
}

/** The part of the schedule above the day's drills, and what stands in for them when there are none. */
export function ScheduleWeek({ day, today, playerIds }: ScheduleWeekProps): ReactNode {
  const navigation = useStackNavigation();
  const { date, selectDate, weekQuery, drills } = day;
  const openForm = (): void => navigation.navigate('ScheduleForm', { playerIds, date });
  return (
    <>
      <ScheduleHeader date={date} today={today} onSelectDate={selectDate} onAddItem={openForm} />
      <WeekStrip
        items={weekQuery.data ?? []}
        selectedDate={date}
        today={today}
        onSelectDate={selectDate}
      />
      {!weekQuery.data && <WeekFallback query={weekQuery} />}
      {weekQuery.data && drills.length === 0 && (
        <ListRow
          title="Nothing planned"
          titleColor="textSecondary"
          subtitle="Add a drill to this day"
          onPress={openForm}
        />
      )}
    </>
  );
}

function WeekFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!query.error) return <QueryFallback query={query} />;
  return (
    <ListRow
      icon={CloudOff}
      title="Couldn’t load this week"
      subtitle="Try again"
      onPress={query.refetch}
    />
  );
}
