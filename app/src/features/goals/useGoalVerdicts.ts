import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { getShotVerdicts } from '@cricket/core/goals/goalProgress';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { observeGoals } from '../../database/goals';
import { useDatabaseQuery } from '../../database/useDatabaseQuery';
import { useUser } from '../profile/useUser';
import { useLinkedPlayerGoals } from './goalQueries';

/** Returns the `verdicts` of `ParameterGrid` for the user's own shot or a linked player's. */
export function useGoalVerdicts(
  { playerId, localDate }: Pick<Session, 'playerId' | 'localDate'>,
  { params }: Pick<Shot, 'params'>,
): Partial<Record<ParameterName, boolean>> {
  const ownGoals = useDatabaseQuery(observeGoals, { minEndDate: localDate }).data;
  const linkedGoals = useLinkedPlayerGoals(playerId).data?.goals.map(({ goal }) => goal);
  const goals = playerId === useUser().id ? ownGoals : linkedGoals;
  return getShotVerdicts(goals ?? [], localDate, params);
}
