import { isCurrentGoal } from '@cricket/core/goals/goalProgress';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { List } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { usePlayers } from '../coaching/playerQueries';
import { UnlinkedPlayerScreen } from '../coaching/UnlinkedPlayerScreen';
import { usePlayersTitle } from '../coaching/usePlayerNames';
import { useUser } from '../profile/useUser';
import { usePlayerGoals } from './goalQueries';
import { GoalRow } from './GoalRow';
import { describeGoalDates, describeGoalRule } from './goalText';

export function PastGoalsScreen({ route }: ScreenProps<'PastGoals'>): ReactNode {
  const { playerId } = route.params;
  const { id: userId, speedUnit } = useUser();
  const playersQuery = usePlayers();
  const playerName = usePlayersTitle([playerId]);
  const query = usePlayerGoals(playerId);
  if (playerId !== userId && !playerName)
    return <UnlinkedPlayerScreen playersQuery={playersQuery} />;

  const header = <StackHeader title="Past goals" subtitle={playerName} />;
  const { data } = query;
  const pastGoals = data?.goals.filter(({ goal }) => !isCurrentGoal(goal, data.today));

  if (!data || !pastGoals?.length)
    return (
      <Screen header={header}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={Archive}
              title="No past goals"
              message="A goal moves here when it ends or is archived."
            />
          )}
        </QueryView>
      </Screen>
    );

  return (
    <Screen header={header} isScrollable={false}>
      <List
        data={pastGoals}
        keyExtractor={({ goal }) => goal.id}
        renderItem={({ item }) => (
          <GoalRow
            judged={item}
            today={data.today}
            subtitle={`${describeGoalRule(item.goal, speedUnit)}\n${describeGoalDates(item.goal, data.today)}`}
          />
        )}
      />
    </Screen>
  );
}
