export interface Progress {
  /** The indexes of the first and the latest period that have shots. */
  firstIndex: number;
  latestIndex: number;
  latestAverage: number;
  /** From the first average to the latest. Null when only one period has shots. */
  change: number | null;
}

/** Returns null when no period has shots. */
export function measureProgress(averages: (number | null)[]): Progress | null {
  const points = averages.flatMap((average, index) => (average === null ? [] : { average, index }));
  if (points.length === 0) return null;
  const [first, latest] = [points[0], points[points.length - 1]];
  return {
    firstIndex: first.index,
    latestIndex: latest.index,
    latestAverage: latest.average,
    change: first === latest ? null : latest.average - first.average,
  };
}
