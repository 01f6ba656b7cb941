import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { JudgedGoal } from '@cricket/core/contracts/goal';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { ProgressBar } from '../../../ui/ProgressBar';
import { usePlayersTitle } from '../../coaching/usePlayerNames';
import { useUser } from '../../profile/useUser';
import { GoalRow } from '../GoalRow';
import { describeGoalRule } from '../goalText';
import { ProgressRow } from '../ProgressRow';
import { describeSquadResult, getOnTargetFraction } from './squadGoals';

interface SquadGoalRowProps {
  group: JudgedGoal[];
  today: LocalDate;
}

/** A shared goal leads with its parameter, and one player's goal with their name. */
export function SquadGoalRow({ group, today }: SquadGoalRowProps): ReactNode {
  const navigation = useStackNavigation();
  const { speedUnit } = useUser();
  const goals = group.map(({ goal }) => goal);
  const playersTitle = usePlayersTitle(goals.map(({ playerId }) => playerId));
  const parameterLabel = PARAMETERS[goals[0].parameter].label;
  const rule = describeGoalRule(goals[0], speedUnit);

  if (group.length === 1)
    return (
      <GoalRow
        judged={group[0]}
        today={today}
        title={playersTitle}
        subtitle={`${parameterLabel} ${rule.toLowerCase()}`}
      />
    );

  return (
    <ProgressRow
      title={parameterLabel}
      subtitle={`${rule} · ${playersTitle}`}
      result={describeSquadResult(group, today)}
      onPress={() => navigation.navigate('SquadGoal', { goalIds: goals.map(({ id }) => id) })}
    >
      <ProgressBar fraction={getOnTargetFraction(group)} />
    </ProgressRow>
  );
}
