import { PARAMETERS } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { FallbackScreen } from '../../../navigation/FallbackScreen';
import type { ScreenProps } from '../../../navigation/routes';
import { formatCount } from '../../../ui/format';
import { StackHeader } from '../../../ui/Header';
import { List } from '../../../ui/List';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useToday } from '../../../ui/useToday';
import { StaleDataBanner } from '../../coaching/StaleDataBanner';
import { usePlayerNames } from '../../coaching/usePlayerNames';
import { GoalActions } from '../GoalActions';
import { useSquadGoals } from '../goalQueries';
import { GoalRow } from '../GoalRow';
import { GoalSummary } from '../GoalSummary';
import { formatPeriod } from '../goalText';
import {
  describeSquadResult,
  getOnTargetFraction,
  groupSquadGoals,
  sortBestFirst,
} from './squadGoals';

export function SquadGoalScreen({ route }: ScreenProps<'SquadGoal'>): ReactNode {
  const today = useToday();
  const playerNames = usePlayerNames();
  const query = useSquadGoals();
  const goals = query.data?.filter(({ goal }) => route.params.goalIds.includes(goal.id)) ?? [];
  // Editing one player's goal from here splits the group. The page follows the larger part.
  const group = groupSquadGoals(goals)
    .sort((a, b) => b.length - a.length)
    .at(0);
  if (!group) return <FallbackScreen title="Goal" query={query} />;

  const [{ goal }] = group;
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={PARAMETERS[goal.parameter].label}
          subtitle={formatCount(group.length, 'player')}
        />
      }
      footer={<GoalActions goals={group.map((judged) => judged.goal)} />}
    >
      <List
        data={sortBestFirst(group, [...playerNames.keys()])}
        keyExtractor={(judged) => judged.goal.id}
        ListHeaderComponent={
          <>
            <StaleDataBanner query={query} />
            <GoalSummary
              goal={goal}
              today={today}
              resultTitle="Players"
              result={describeSquadResult(group, today)}
            >
              <ProgressBar fraction={getOnTargetFraction(group)} />
            </GoalSummary>
            <SectionHeader title={`Latest ${goal.period} average`} />
          </>
        }
        renderItem={({ item }) => {
          const period = item.periods.at(-1);
          const subtitle = period
            ? `${formatPeriod(goal, period, today)} · ${formatCount(period.shotCount, 'shot')}`
            : 'No result';
          return (
            <GoalRow
              judged={item}
              today={today}
              title={playerNames.get(item.goal.playerId)}
              subtitle={subtitle}
            />
          );
        }}
      />
    </Screen>
  );
}
