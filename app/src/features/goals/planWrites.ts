// The user's own plan is written to the phone and synced. A linked player's is written to the server.
import { toLocalDate } from '@cricket/core/calendar/localDate';
import type { Goal } from '@cricket/core/contracts/goal';
import type { SeriesChange } from '@cricket/core/contracts/schedule';
import type { GoalFormResult } from '@cricket/core/goals/goalForm';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { saveOwnGoal } from '../../database/goals';
import { changeOwnSeries } from '../../database/scheduleItems';
import { useDatabase } from '../../database/useDatabaseQuery';
import { usePlayerNames } from '../coaching/usePlayerNames';
import { useUser } from '../profile/useUser';
import { usePlanApi } from './usePlanApi';

function invalidatePlans(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey.includes('goals') || queryKey.includes('schedule'),
  });
}

/** Drops the players who unlinked while a form was open. If all did, the server's refusal says so. */
function selectLinkedIds(playerIds: string[], playerNames: Map<string, string>): string[] {
  const linkedIds = playerIds.filter((id) => playerNames.has(id));
  return linkedIds.length > 0 ? linkedIds : playerIds;
}

/** A new goal keeps its id while the calling form is mounted, so a retry cannot duplicate it. */
export function useSaveGoal(editedGoal?: Goal): (result: GoalFormResult) => Promise<void> {
  const api = usePlanApi();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { id: userId } = useUser();
  const playerNames = usePlayerNames();
  const [newId] = useState(() => createUuid());
  return async ({ playerIds, fields }) => {
    if (playerIds.includes(userId)) {
      const newGoal = {
        id: newId,
        playerId: userId,
        coachId: null,
        assignmentId: null,
        archivedAt: null,
        archivedDate: null,
      };
      return saveOwnGoal(database, { ...(editedGoal ?? newGoal), ...fields });
    }
    const assignmentId = editedGoal?.assignmentId ?? newId;
    const body = { playerIds: selectLinkedIds(playerIds, playerNames), fields };
    await api.assignGoal({ params: { assignmentId }, body });
    return invalidatePlans(queryClient);
  };
}

/** `goals` is either one goal or goals of one assignment. */
export function useSetGoalsArchived(goals: Goal[]): (isArchived: boolean) => Promise<void> {
  const api = usePlanApi();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { id: userId } = useUser();
  return async (isArchived) => {
    const [goal] = goals;
    const { assignmentId } = goal;
    if (goal.playerId === userId || assignmentId === null) {
      const archivedAt = isArchived ? Date.now() : null;
      const archivedDate = archivedAt === null ? null : toLocalDate(archivedAt);
      return saveOwnGoal(database, { ...goal, archivedAt, archivedDate });
    }
    const playerIds = goals.map(({ playerId }) => playerId);
    await api.setGoalsArchived({ params: { assignmentId }, body: { playerIds, isArchived } });
    return invalidatePlans(queryClient);
  };
}

export function useChangeSeries(
  seriesId: string,
): (playerIds: string[], change: SeriesChange) => Promise<void> {
  const api = usePlanApi();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { id: userId } = useUser();
  const playerNames = usePlayerNames();
  return async (playerIds, change) => {
    if (playerIds.includes(userId)) {
      return changeOwnSeries(database, { seriesId, playerId: userId }, change);
    }
    const body = { playerIds: selectLinkedIds(playerIds, playerNames), change };
    await api.changeSeries({ params: { seriesId }, body });
    return invalidatePlans(queryClient);
  };
}
