import { isCurrentGoal } from '@cricket/core/goals/goalProgress';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { formatCount } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { useToday } from '../../ui/useToday';
import { StaleDataBanner } from '../coaching/StaleDataBanner';
import { useUser } from '../profile/useUser';
import { usePlayerGoals } from './goalQueries';
import { NoGoalsCard } from './NoGoalsCard';
import { PlanFallback, PlanList } from './PlanList';

/** The goals and the schedule of the user or of a linked player. */
export function PlayerPlan({ playerId }: { playerId: string }): ReactNode {
  const navigation = useStackNavigation();
  const query = usePlayerGoals(playerId, { minEndDate: useToday() });
  const isOwn = playerId === useUser().id;
  if (!query.data) return <PlanFallback query={query} />;

  const { goals, totalCount, today } = query.data;
  const currentGoals = goals.filter(({ goal }) => isCurrentGoal(goal, today));
  const pastGoalCount = totalCount - currentGoals.length;
  return (
    <PlanList
      playerId={playerId}
      today={today}
      currentGroups={currentGoals.map((judged) => [judged])}
      header={
        <>
          {!isOwn && <StaleDataBanner query={query} />}
          {currentGoals.length === 0 && (
            <NoGoalsCard
              playerIds={[playerId]}
              message="Pick a number to work on, such as bat speed. Every shot that reaches it gets a tick."
            />
          )}
        </>
      }
      footer={
        pastGoalCount === 0 ? null : (
          <ListRow
            icon={Archive}
            title="Past goals"
            subtitle={`${formatCount(pastGoalCount, 'goal')} finished or archived`}
            onPress={() => navigation.navigate('PastGoals', { playerId })}
          />
        )
      }
    />
  );
}
