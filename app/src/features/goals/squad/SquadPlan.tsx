import { isCurrentGoal } from '@cricket/core/goals/goalProgress';
import { useMemo, type ReactNode } from 'react';
import { useToday } from '../../../ui/useToday';
import { StaleDataBanner } from '../../coaching/StaleDataBanner';
import { useSquadGoals } from '../goalQueries';
import { NoGoalsCard } from '../NoGoalsCard';
import { PlanFallback, PlanList } from '../PlanList';
import { sortSharedFirst } from '../sortSharedFirst';
import { groupSquadGoals } from './squadGoals';

/** The goals and the schedule that a coach has set, with one row for all the players who share one. */
export function SquadPlan({ playerIds }: { playerIds: string[] }): ReactNode {
  const today = useToday();
  const query = useSquadGoals();
  const groups = useMemo(() => groupSquadGoals(query.data ?? []), [query.data]);
  if (!query.data) return <PlanFallback query={query} />;

  const sortedGroups = sortSharedFirst(groups, playerIds, ({ goal }) => goal.playerId);
  const currentGroups = sortedGroups.filter(([{ goal }]) => isCurrentGoal(goal, today));
  return (
    <PlanList
      playerId={null}
      today={today}
      currentGroups={currentGroups}
      finishedGroups={sortedGroups.filter(([{ goal }]) => !isCurrentGoal(goal, today))}
      header={
        <>
          <StaleDataBanner query={query} />
          {currentGroups.length === 0 && (
            <NoGoalsCard
              playerIds={playerIds}
              message="Set one goal for a player, a group or the whole squad, and see who is on target."
            />
          )}
        </>
      }
    />
  );
}
