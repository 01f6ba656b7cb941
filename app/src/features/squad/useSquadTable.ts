import type { Player } from '@cricket/core/contracts/coaching';
import { useMemo, useState } from 'react';
import { useUser } from '../profile/useUser';
import type { LoadedSquadReport } from '../reports/reportQueries';
import {
  createSquadEntries,
  sortSquadEntries,
  type SquadEntry,
  type SquadSort,
} from './squadEntries';
import { useChartedPlayers, type ChartedPlayers } from './useChartedPlayers';

export interface SquadTableState extends ChartedPlayers {
  /** In the order of `sort`. */
  entries: SquadEntry[];
  sort: SquadSort;
  setSort: (sort: SquadSort) => void;
}

/** Keeps the sort order and the charted players while a failed request leaves `report` undefined. */
export function useSquadTable(
  players: Player[] | undefined,
  report: LoadedSquadReport | undefined,
): SquadTableState {
  const { speedUnit } = useUser();
  const [sort, setSort] = useState<SquadSort>({ column: 'average', isAscending: false });
  const entries = useMemo(
    () => (players && report ? createSquadEntries(players, report, speedUnit) : []),
    [players, report, speedUnit],
  );
  return { ...useChartedPlayers(entries), entries: sortSquadEntries(entries, sort), sort, setSort };
}
