import { getWeekStart, type LocalDate } from '@cricket/core/calendar/localDate';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { QueryFallback, type QueryState } from '../../ui/QueryView';
import { Column } from '../../ui/Stack';
import { usePlayerNames } from '../goals/players/usePlayerNames';
import { getGroupKey, groupDayItems } from './groupDayItems';
import { savedDates } from './savedDates';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleRow } from './ScheduleRow';
import { useWeekItems } from './useWeekItems';
import { WeekStrip } from './WeekStrip';

interface ScheduleSectionProps {
  /** Null shows the whole squad. */
  playerId: string | null;
  today: LocalDate;
}

export function ScheduleSection({ playerId, today }: ScheduleSectionProps): ReactNode {
  const navigation = useStackNavigation();
  const playerNames = usePlayerNames();
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const date = chosenDate ?? today;
  const query = useWeekItems(playerId, getWeekStart(date));
  const groups = query.data && groupDayItems(query.data, date);
  const playerIds = playerId === null ? [...playerNames.keys()] : [playerId];
  const openForm = (): void => navigation.navigate('ScheduleForm', { playerIds, date });

  useEffect(() => {
    const subscription = savedDates.subscribe(setChosenDate);
    return () => subscription.unsubscribe();
  }, []);

  return (
    <Column>
      <ScheduleHeader date={date} today={today} onSelectDate={setChosenDate} onAddItem={openForm} />
      <WeekStrip
        items={query.data ?? []}
        selectedDate={date}
        today={today}
        onSelectDate={setChosenDate}
      />
      {!groups && <WeekFallback query={query} />}
      {groups?.map((items) => (
        <ScheduleRow
          key={getGroupKey(items[0])}
          items={items}
          today={today}
          showsPlayers={playerId === null}
        />
      ))}
      {groups?.length === 0 && (
        <ListRow
          title="Nothing planned"
          titleColor="textSecondary"
          subtitle="Add a drill to this day"
          onPress={openForm}
        />
      )}
    </Column>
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
