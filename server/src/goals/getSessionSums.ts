import type { Goal } from '@cricket/core/contracts/goal';
import type { SessionSum } from '@cricket/core/goals/sessionSum';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { matchVisibleSessions } from '../reports/queries';
import { sessionTotals } from '../reports/tables';
import { sessions } from '../sessions/tables';

export type SumRange = Pick<Goal, 'playerId' | 'parameter' | 'startDate' | 'endDate'>;

type PlayerSpan = Omit<SumRange, 'parameter'>;
type SessionRow = Omit<SessionSum, 'sum'> & { sums: Record<ParameterName, number> };

/** Returns one span for each player, so that a session is read once however many ranges hold it. */
function mergeRanges(ranges: SumRange[]): PlayerSpan[] {
  const spansByPlayerId: Record<string, PlayerSpan> = {};
  for (const { playerId, startDate, endDate } of ranges) {
    spansByPlayerId[playerId] ??= { playerId, startDate, endDate };
    const span = spansByPlayerId[playerId];
    if (startDate < span.startDate) span.startDate = startDate;
    if (endDate > span.endDate) span.endDate = endDate;
  }
  return Object.values(spansByPlayerId);
}

/** Returns the sessions that have shots by player id, in the order played. */
async function getSessionRows(
  database: QueryExecutor,
  viewerId: string,
  spans: PlayerSpan[],
): Promise<Record<string, SessionRow[]>> {
  const { id, playerId, localDate, startedAt, state } = sessions;
  const { rows } = await database.execute<{ playerId: string; sessionRows: SessionRow[] }>(sql`
    SELECT spans."playerId", (
      SELECT coalesce(json_agg(json_build_object(
        'sessionId', ${id},
        'startedAt', (extract(epoch FROM ${startedAt}) * 1000)::bigint,
        'localDate', ${localDate},
        'isLive', ${state} = 'live',
        'shotCount', ${sessionTotals.shotCount},
        'sums', ${sessionTotals.sums}
      ) ORDER BY ${startedAt}), '[]')
      FROM ${sessions} JOIN ${sessionTotals} ON ${sessionTotals.sessionId} = ${id}
      WHERE ${playerId} = spans."playerId"
        AND ${localDate} BETWEEN spans."startDate" AND spans."endDate"
        AND ${sessionTotals.shotCount} > 0
        AND ${matchVisibleSessions(viewerId)}
    ) AS "sessionRows"
    FROM json_to_recordset(${JSON.stringify(spans)})
      AS spans ("playerId" uuid, "startDate" date, "endDate" date)`);
  return Object.fromEntries(rows.map((row) => [row.playerId, row.sessionRows]));
}

/**
 * The SQL form of `toSessionSums`. Returns one list for each of `ranges`, of the sessions that
 * `viewerId` may see. The caller checks that the viewer has access to the players.
 */
export async function getSessionSums(
  database: QueryExecutor,
  viewerId: string,
  ranges: SumRange[],
): Promise<SessionSum[][]> {
  const rowsByPlayerId = await getSessionRows(database, viewerId, mergeRanges(ranges));
  return ranges.map(({ playerId, parameter, startDate, endDate }) =>
    rowsByPlayerId[playerId]
      .filter(({ localDate }) => startDate <= localDate && localDate <= endDate)
      .map(({ sessionId, startedAt, localDate, isLive, shotCount, sums }) => ({
        sessionId,
        startedAt,
        localDate,
        isLive,
        shotCount,
        sum: sums[parameter],
      })),
  );
}
