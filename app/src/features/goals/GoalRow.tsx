import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { JudgedGoal } from '@cricket/core/contracts/goal';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { useUser } from '../profile/useUser';
import { GoalBar } from './GoalBar';
import { describeLatestResult, describeLatestRule } from './goalText';
import { ProgressRow } from './ProgressRow';

interface GoalRowProps {
  judged: JudgedGoal;
  today: LocalDate;
  /** Defaults to the parameter. */
  title?: string;
  /** Defaults to the rule. */
  subtitle?: string;
}

export function GoalRow({ judged, today, title, subtitle }: GoalRowProps): ReactNode {
  const navigation = useStackNavigation();
  const { speedUnit } = useUser();
  const { id: goalId, playerId, parameter } = judged.goal;
  return (
    <ProgressRow
      title={title ?? PARAMETERS[parameter].label}
      subtitle={subtitle ?? describeLatestRule(judged, speedUnit, today)}
      result={describeLatestResult(judged, speedUnit, today)}
      onPress={() => navigation.navigate('Goal', { playerId, goalId })}
    >
      <GoalBar judged={judged} />
    </ProgressRow>
  );
}
