import type { DateRange } from '@cricket/core/contracts/report';
import type { SessionSummary } from '@cricket/core/contracts/summary';
import type { TrendSession } from '@cricket/core/insights/assessTrend';
import {
  classifyRegions,
  getRegionSums,
  zipRegionTotals,
} from '@cricket/core/insights/regionTotals';
import { mapParameters, type ParameterName } from '@cricket/core/swing/parameters';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { defineQuery } from '../database/defineQuery';
import { selectExcluded } from '../database/selectExcluded';
import { sessions } from '../sessions/tables';
import { sessionTotals } from './tables';

const upsertTotalsRow = defineQuery('upsert_session_totals', (database) =>
  database
    .insert(sessionTotals)
    .values({
      sessionId: sql.placeholder('sessionId'),
      shotCount: sql.placeholder('shotCount'),
      sums: sql.placeholder('sums'),
      regions: sql.placeholder('regions'),
      regionSums: sql.placeholder('regionSums'),
    })
    .onConflictDoUpdate({
      target: sessionTotals.sessionId,
      set: selectExcluded(['shotCount', 'sums', 'regions', 'regionSums']),
    }),
);

export async function upsertSessionTotals(
  database: QueryExecutor,
  sessionId: string,
  { shotCount, parameters, regions }: SessionSummary,
): Promise<void> {
  await upsertTotalsRow(database, {
    sessionId,
    shotCount,
    sums: mapParameters((name) => parameters[name].sum),
    regions: classifyRegions(regions),
    regionSums: mapParameters((name) => getRegionSums(regions, name)),
  });
}

/** The SQL form of `canViewSession`, for a viewer who has access to the player. */
export function matchVisibleSessions(viewerId: string): SQL {
  return sql`(${sessions.playerId} = ${viewerId} OR ${sessions.state} <> 'live' OR ${sessions.sharedLive})`;
}

interface TrendSessionQuery {
  viewerId: string;
  playerIds: string[];
  parameter: ParameterName;
  range: DateRange;
}

/** Returns the sessions by player id. The caller checks that the viewer has access to the players. */
export async function getTrendSessions(
  database: QueryExecutor,
  { viewerId, playerIds, parameter, range }: TrendSessionQuery,
): Promise<Record<string, TrendSession[]>> {
  const rows = await database
    .select({
      playerId: sessions.playerId,
      localDate: sessions.localDate,
      regions: sessionTotals.regions,
      sums: sql<number[]>`${sessionTotals.regionSums} -> ${parameter}`,
    })
    .from(sessions)
    .innerJoin(sessionTotals, eq(sessionTotals.sessionId, sessions.id))
    .where(
      and(
        inArray(sessions.playerId, playerIds),
        between(sessions.localDate, range.firstDate, range.lastDate),
        matchVisibleSessions(viewerId),
      ),
    );
  const sessionsByPlayerId = Object.fromEntries<TrendSession[]>(playerIds.map((id) => [id, []]));
  for (const { playerId, localDate, regions, sums } of rows) {
    sessionsByPlayerId[playerId].push({ localDate, regionTotals: zipRegionTotals(regions, sums) });
  }
  return sessionsByPlayerId;
}
