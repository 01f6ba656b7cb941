import type { Session } from '@cricket/core/contracts/session';
import type { SessionSummary, ShotStatistics } from '@cricket/core/contracts/summary';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import { getAverage, getBest } from '@cricket/core/sessions/statistics';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { formatValue } from '@cricket/core/swing/units';
import { formatCount, NO_VALUE } from '../../ui/format';

export const DEFAULT_SESSION_TITLE = 'Net session';

export function getSessionTitle({ name }: Pick<Session, 'name'>): string {
  return name || DEFAULT_SESSION_TITLE;
}

/** "52/1". */
export function formatScore({ totalRuns, outs }: SessionSummary): string {
  return `${totalRuns}/${outs}`;
}

/** "52 runs, 1 out", for screen readers. */
export function describeTotal({ totalRuns, outs }: SessionSummary): string {
  return `${formatCount(totalRuns, 'run')}, ${formatCount(outs, 'out')}`;
}

export function formatAverage(
  statistics: ShotStatistics,
  name: ParameterName,
  speedUnit: SpeedUnit,
): string {
  const average = getAverage(statistics, name);
  return average === null ? NO_VALUE : formatValue(name, average, speedUnit);
}

export function formatBest(
  statistics: ShotStatistics,
  name: ParameterName,
  speedUnit: SpeedUnit,
): string {
  const best = getBest(statistics, name);
  return best === null ? NO_VALUE : formatValue(name, best, speedUnit);
}
