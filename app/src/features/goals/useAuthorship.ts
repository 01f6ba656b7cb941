import type { Goal } from '@cricket/core/contracts/goal';
import { getEditorId } from '@cricket/core/goals/getEditorId';
import { useCoach } from '../coaching/coachQueries';
import { usePlayerNames } from '../coaching/usePlayerNames';
import { useUser } from '../profile/useUser';

interface Authorship {
  isEditable: boolean;
  /** "Set by Meera Nair". */
  description: string;
}

/** For a goal or a schedule item of the user or of a linked player. */
export function useAuthorship(row: Pick<Goal, 'playerId' | 'coachId'>): Authorship {
  const { id: userId } = useUser();
  const ownCoach = useCoach();
  const playerNames = usePlayerNames();
  const isOwn = row.playerId === userId;
  const isCoachLoading = isOwn && ownCoach === undefined;

  function getAuthorName(authorId: string): string {
    if (authorId === userId) return 'you';
    if (isCoachLoading) return 'your coach';
    if (authorId === ownCoach?.id) return ownCoach.displayName;
    return playerNames.get(authorId) ?? 'a former coach';
  }

  return {
    isEditable: !isCoachLoading && getEditorId(row, isOwn ? ownCoach?.id : userId) === userId,
    description: `Set by ${getAuthorName(row.coachId ?? row.playerId)}`,
  };
}
