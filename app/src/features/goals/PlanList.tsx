import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { JudgedGoal } from '@cricket/core/contracts/goal';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { QueryFallback, type QueryState } from '../../ui/QueryView';
import { SectionHeader } from '../../ui/SectionHeader';
import { GUTTER, SPACING } from '../../ui/theme';
import { usePlayerNames } from '../coaching/usePlayerNames';
import { getGroupKey } from '../schedule/groupDayItems';
import { ScheduleItemSheet } from '../schedule/ScheduleItemSheet';
import { ScheduleRow } from '../schedule/ScheduleRow';
import { ScheduleWeek } from '../schedule/ScheduleWeek';
import { useScheduleDay } from '../schedule/useScheduleDay';
import { GoalRow } from './GoalRow';
import { createPlanEntries, type PlanEntry } from './planEntries';
import { sortSharedFirst } from './sortSharedFirst';
import { SquadGoalRow } from './squad/SquadGoalRow';

interface PlanListProps {
  /** Null is the whole squad. */
  playerId: string | null;
  today: LocalDate;
  /** Each group is one row: a goal, or the equal goals of several players. */
  currentGroups: JudgedGoal[][];
  finishedGroups?: JudgedGoal[][];
  header: ReactElement;
  footer?: ReactElement | null;
}

/** Goals above the schedule, as one virtualised list. */
export function PlanList({
  playerId,
  today,
  currentGroups,
  finishedGroups = [],
  header,
  footer,
}: PlanListProps): ReactNode {
  const isSquad = playerId === null;
  const playerNames = usePlayerNames();
  const day = useScheduleDay(playerId, today);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openDrillKey, setOpenDrillKey] = useState<string | null>(null);
  const playerIds = isSquad ? [...playerNames.keys()] : [playerId];
  const drills = sortSharedFirst(day.drills, playerIds, (item) => item.playerId);
  const openDrill = drills.find(([item]) => getGroupKey(item) === openDrillKey);
  // The drill was moved, edited or deleted while its sheet was open.
  if (openDrillKey && !openDrill) setOpenDrillKey(null);

  function renderEntry(entry: PlanEntry): ReactElement {
    switch (entry.type) {
      case 'goal':
        if (isSquad) return <SquadGoalRow group={entry.group} today={today} />;
        return <GoalRow judged={entry.group[0]} today={today} />;
      case 'expander':
        return (
          <Button
            variant="link"
            title={`Show all ${currentGroups.length} goals`}
            icon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        );
      case 'week':
        return <ScheduleWeek day={day} today={today} playerIds={playerIds} />;
      case 'drill':
        return (
          // The key keeps a recycled row from showing another drill's error.
          <ScheduleRow
            key={entry.id}
            items={entry.items}
            today={today}
            showsPlayerName={isSquad && entry.items.length === 1}
            onPress={() => setOpenDrillKey(entry.id)}
          />
        );
      case 'finishedHeader':
        return <SectionHeader title="Finished goals" />;
    }
  }

  return (
    <>
      <List
        data={createPlanEntries({ currentGroups, drills, finishedGroups }, isExpanded)}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        renderItem={({ item }) => renderEntry(item)}
      />
      {openDrill && (
        <ScheduleItemSheet items={openDrill} today={today} onClose={() => setOpenDrillKey(null)} />
      )}
    </>
  );
}

/** Stands in for `PlanList` until `query` has data. */
export function PlanFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.fallback}>
      <QueryFallback query={query} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  fallback: { flexGrow: 1, paddingHorizontal: GUTTER },
});
