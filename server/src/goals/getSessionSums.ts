import type { Goal } from '@cricket/core/contracts/goal';
import type { SessionSum } from '@cricket/core/goals/sessionSum';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { matchVisibleSessions } from '../reports/queries';
import { sessionTotals } from '../reports/tables';
import { sessions } from '../sessions/tables';

export type SumRange = Pick<Goal, 'playerId' | 'parameter' | 'startDate' | 'endDate'>;

/**
 * The SQL form of `toSessionSums`. Returns one list for each of `ranges`, of the sessions that
 * `viewerId` may see. The caller checks that the viewer has access to the players.
 */
export async function getSessionSums(
  database: QueryExecutor,
  viewerId: string,
  ranges: SumRange[],
): Promise<SessionSum[][]> {
  const { id, playerId, localDate, startedAt, state } = sessions;
  const { rows } = await database.execute<{ sums: SessionSum[] }>(sql`
    SELECT (
      SELECT coalesce(json_agg(json_build_object(
        'sessionId', ${id},
        'localDate', ${localDate},
        'isLive', ${state} = 'live',
        'shotCount', ${sessionTotals.shotCount},
        'sum', ${sessionTotals.sums} -> ranges.parameter
      ) ORDER BY ${startedAt}), '[]')
      FROM ${sessions} JOIN ${sessionTotals} ON ${sessionTotals.sessionId} = ${id}
      WHERE ${playerId} = ranges."playerId"
        AND ${localDate} BETWEEN ranges."startDate" AND ranges."endDate"
        AND ${sessionTotals.shotCount} > 0
        AND ${matchVisibleSessions(viewerId)}
    ) AS sums
    FROM ROWS FROM (
      json_to_recordset(${JSON.stringify(ranges)})
        AS ("playerId" uuid, parameter text, "startDate" date, "endDate" date)
    ) WITH ORDINALITY AS ranges
    ORDER BY ranges.ordinality`);
  return rows.map(({ sums }) => sums);
}
