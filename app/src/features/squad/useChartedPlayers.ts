import { useMemo, useState } from 'react';
import { SERIES_STYLES, type SeriesStyle } from '../reports/chart/seriesStyles';
import { sortSquadEntries, type SquadEntry } from './squadEntries';

const INITIAL_PLAYER_COUNT = 3;

export interface ChartedPlayer {
  entry: SquadEntry;
  style: SeriesStyle;
}

export interface ChartedPlayers {
  chartedPlayers: ChartedPlayer[];
  isFull: boolean;
  togglePlayer: (playerId: string) => void;
  clearChart: () => void;
}

function selectTopPlayers(entries: SquadEntry[]): Map<string, SeriesStyle> {
  const ranking = sortSquadEntries(entries, { column: 'average', isAscending: false });
  return new Map(
    ranking
      .slice(0, INITIAL_PLAYER_COUNT)
      .map(({ playerId }, index) => [playerId, SERIES_STYLES[index]]),
  );
}

/** Starts with the highest averages of the first `entries` that are not empty. A player keeps their style while others are added or removed. */
export function useChartedPlayers(entries: SquadEntry[]): ChartedPlayers {
  const [stylesByPlayerId, setStyles] = useState<Map<string, SeriesStyle> | null>(null);
  if (!stylesByPlayerId && entries.length > 0) setStyles(selectTopPlayers(entries));
  const chartedPlayers = useMemo(
    () =>
      entries.flatMap((entry) => {
        const style = stylesByPlayerId?.get(entry.playerId);
        return style ? { entry, style } : [];
      }),
    [entries, stylesByPlayerId],
  );
  const unusedStyle = SERIES_STYLES.find((style) =>
    chartedPlayers.every((player) => player.style !== style),
  );

  function togglePlayer(playerId: string): void {
    const styles = new Map(chartedPlayers.map(({ entry, style }) => [entry.playerId, style]));
    if (styles.has(playerId)) styles.delete(playerId);
    else if (unusedStyle) styles.set(playerId, unusedStyle);
    setStyles(styles);
  }

  return {
    chartedPlayers,
    isFull: !unusedStyle,
    togglePlayer,
    clearChart: () => setStyles(new Map()),
  };
}
