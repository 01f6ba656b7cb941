import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { JudgedGoal } from '@cricket/core/contracts/goal';
import { isCurrentGoal } from '@cricket/core/goals/goalProgress';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { ProgressBar } from '../../../ui/ProgressBar';
import { QueryFallback } from '../../../ui/QueryView';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useToday } from '../../../ui/useToday';
import { StaleDataBanner } from '../../coaching/StaleDataBanner';
import { useUser } from '../../profile/useUser';
import { ScheduleSection } from '../../schedule/ScheduleSection';
import { useSquadGoals } from '../goalQueries';
import { GoalRow } from '../GoalRow';
import { describeGoalRule } from '../goalText';
import { NoGoalsCard } from '../NoGoalsCard';
import { usePlayersTitle } from '../players/usePlayerNames';
import { ProgressRow } from '../ProgressRow';
import { describeSquadResult, getOnTargetFraction, groupSquadGoals } from './squadGoals';

/** The goals and the schedule that a coach has set, with one row for all the players who share one. */
export function SquadPlan({ playerIds }: { playerIds: string[] }): ReactNode {
  const today = useToday();
  const query = useSquadGoals();
  if (!query.data) return <QueryFallback query={query} />;

  const currentGoals = query.data.filter(({ goal }) => isCurrentGoal(goal, today));
  const finishedGoals = query.data.filter(({ goal }) => !isCurrentGoal(goal, today));
  const renderRows = (goals: JudgedGoal[]): ReactNode =>
    groupSquadGoals(goals).map((group) => (
      <SquadGoalRow key={group[0].goal.id} group={group} today={today} />
    ));
  return (
    <>
      <StaleDataBanner query={query} />
      {renderRows(currentGoals)}
      {currentGoals.length === 0 && (
        <NoGoalsCard
          playerIds={playerIds}
          message="Set one goal for a player, a group or the whole squad, and see who is on target."
        />
      )}
      <ScheduleSection playerId={null} today={today} />
      {finishedGoals.length > 0 && <SectionHeader title="Finished goals" />}
      {renderRows(finishedGoals)}
    </>
  );
}

function SquadGoalRow({ group, today }: { group: JudgedGoal[]; today: LocalDate }): ReactNode {
  const navigation = useStackNavigation();
  const { speedUnit } = useUser();
  const [{ goal }] = group;
  const playersTitle = usePlayersTitle(group.map((judged) => judged.goal.playerId));
  const subtitle = [describeGoalRule(goal, speedUnit), playersTitle].filter(Boolean).join(' · ');
  if (group.length === 1) return <GoalRow judged={group[0]} today={today} subtitle={subtitle} />;
  return (
    <ProgressRow
      title={PARAMETERS[goal.parameter].label}
      subtitle={subtitle}
      result={describeSquadResult(group)}
      onPress={() =>
        navigation.navigate('SquadGoal', { goalIds: group.map((judged) => judged.goal.id) })
      }
    >
      <ProgressBar fraction={getOnTargetFraction(group)} />
    </ProgressRow>
  );
}
