import { isCurrentGoal } from '@cricket/core/goals/goalProgress';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { StackHeader } from '../../ui/Header';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { usePlayers } from '../coaching/playerQueries';
import { StaleDataBanner } from '../coaching/StaleDataBanner';
import { UnlinkedPlayerScreen } from '../coaching/UnlinkedPlayerScreen';
import { usePlayersTitle } from '../coaching/usePlayerNames';
import { useUser } from '../profile/useUser';
import { GoalActions } from './GoalActions';
import { GoalBar } from './GoalBar';
import { usePlayerGoals } from './goalQueries';
import { GoalSummary } from './GoalSummary';
import { describeLatestResult, describeRecord } from './goalText';
import { PeriodRow } from './PeriodRow';
import { usePeriodicSync } from './usePeriodicSync';

export function GoalScreen({ route }: ScreenProps<'Goal'>): ReactNode {
  const { playerId, goalId } = route.params;
  const { id: userId, speedUnit } = useUser();
  const isOwn = playerId === userId;
  const playersQuery = usePlayers();
  const playerName = usePlayersTitle([playerId]);
  const query = usePlayerGoals(playerId, { id: goalId });
  usePeriodicSync();
  const judged = query.data?.goals.find(({ goal }) => goal.id === goalId);
  if (!isOwn && !playerName) return <UnlinkedPlayerScreen playersQuery={playersQuery} />;
  if (!query.data || !judged) return <FallbackScreen title="Goal" query={query} />;

  const { today } = query.data;
  const { goal, periods } = judged;
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={PARAMETERS[goal.parameter].label} subtitle={playerName} />}
      footer={<GoalActions goals={[goal]} />}
    >
      <List
        data={[...periods].reverse()}
        keyExtractor={({ sessionId, firstDate }) => sessionId ?? firstDate}
        ListHeaderComponent={
          <>
            {!isOwn && <StaleDataBanner query={query} />}
            <GoalSummary
              goal={goal}
              today={today}
              resultTitle={`Latest ${goal.period} average`}
              result={describeLatestResult(judged, speedUnit, today)}
            >
              <GoalBar judged={judged} />
            </GoalSummary>
            <SectionHeader title="Results" detail={describeRecord(judged)} />
          </>
        }
        ListEmptyComponent={
          <Text color="textSecondary">
            {isCurrentGoal(goal, today)
              ? `Each ${goal.period} with shots is judged here when it ends.`
              : `No ${goal.period} was judged while this goal was active.`}
          </Text>
        }
        renderItem={({ item }) => <PeriodRow goal={goal} period={item} today={today} />}
      />
    </Screen>
  );
}
