import type { Player } from '@cricket/core/contracts/coaching';
import type { SquadRow } from '@cricket/core/contracts/report';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import { getMetPercentage } from '@cricket/core/reports/goalHistory';
import { measureProgress } from '@cricket/core/reports/progress';
import type { LoadedSquadReport } from '../reports/reportQueries';
import { getRoundedChange } from '../reports/reportText';

export interface SquadEntry extends SquadRow {
  name: string;
  /** Of the latest period with shots. */
  average: number | null;
  change: number | null;
  metPercentage: number | null;
}

export interface SquadSort {
  column: 'name' | 'average' | 'change' | 'metPercentage';
  isAscending: boolean;
}

/** Keeps the order of `players`, and leaves out any whom `report` does not cover yet. */
export function createSquadEntries(
  players: Player[],
  { rows, query }: LoadedSquadReport,
  speedUnit: SpeedUnit,
): SquadEntry[] {
  const rowsByPlayerId = new Map(rows.map((row) => [row.playerId, row]));
  return players.flatMap(({ id, displayName }) => {
    const row = rowsByPlayerId.get(id);
    if (!row) return [];
    const progress = measureProgress(row.averages);
    return {
      ...row,
      name: displayName,
      average: progress?.latestAverage ?? null,
      change: getRoundedChange(query.parameter, progress, speedUnit),
      metPercentage: getMetPercentage(row.goalTally),
    };
  });
}

/** `entries` must be sorted by name, which breaks ties. An entry without a value comes last in both directions. */
export function sortSquadEntries(
  entries: SquadEntry[],
  { column, isAscending }: SquadSort,
): SquadEntry[] {
  if (column === 'name') return isAscending ? entries : [...entries].reverse();
  return [...entries].sort(({ [column]: a }, { [column]: b }) => {
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return isAscending ? a - b : b - a;
  });
}
