import { isCurrentGoal, isOnTarget } from '@cricket/core/goals/goalProgress';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { formatCount } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { useLinkedPlayerGoals, type PlayerGoals } from './goalQueries';

function describeGoals({ goals, today }: PlayerGoals): string {
  const currentGoals = goals.filter(({ goal }) => isCurrentGoal(goal, today));
  if (currentGoals.length === 0) return 'No active goals';
  return `On target in ${currentGoals.filter(isOnTarget).length} of ${formatCount(currentGoals.length, 'goal')}`;
}

/** Leads from a linked player's page to their goals and schedule. */
export function PlayerPlanRow({ playerId }: { playerId: string }): ReactNode {
  const navigation = useStackNavigation();
  const { data } = useLinkedPlayerGoals(playerId);
  return (
    <ListRow
      icon={Target}
      title="Goals and schedule"
      subtitle={data && describeGoals(data)}
      onPress={() => navigation.navigate('PlayerPlan', { playerId })}
    />
  );
}
