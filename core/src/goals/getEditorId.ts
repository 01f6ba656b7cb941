/**
 * Returns the one user who may edit a goal or a schedule item: the coach who set it while that coach
 * is linked, and otherwise the player. A later coach therefore never edits an earlier coach's rows.
 */
export function getEditorId(
  { playerId, coachId }: { playerId: string; coachId: string | null },
  linkedCoachId: string | undefined,
): string {
  return coachId === linkedCoachId ? coachId : playerId;
}
