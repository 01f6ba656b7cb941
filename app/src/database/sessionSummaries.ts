import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { MAX_RECENT_SCORE_COUNT, type SessionSummary } from '@cricket/core/contracts/summary';
import { addShotsToSummary } from '@cricket/core/sessions/addShotsToSummary';
import { summarizeSession } from '@cricket/core/sessions/summarizeSession';
import { Q, type Database } from '@nozbe/watermelondb';
import { getShots } from './sessionReads';
import { shotsTable } from './sessionTables';

/** Returns the summary that `session` has once `newShots` are stored. */
export async function summarizeWithShots(
  database: Database,
  session: Session,
  newShots: Shot[],
): Promise<SessionSummary> {
  const latestShots = await shotsTable.getRows(
    database,
    Q.where('sessionId', session.id),
    Q.sortBy('timestamp', Q.desc),
    Q.sortBy('seq', Q.desc),
    Q.take(MAX_RECENT_SCORE_COUNT),
  );
  return addShotsToSummary(session.summary, latestShots, newShots);
}

/** Returns the summary that `session` has once `shotIds` are deleted. */
export async function summarizeWithoutShots(
  database: Database,
  session: Session,
  shotIds: string[],
): Promise<SessionSummary> {
  const shots = await getShots(database, session.id);
  return summarizeSession(shots.filter(({ id }) => !shotIds.includes(id)));
}
