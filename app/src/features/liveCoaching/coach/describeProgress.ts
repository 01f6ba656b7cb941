import type { LiveSession } from '@cricket/core/contracts/live';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import { formatValue, SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import { formatCount } from '../../../ui/format';

/** "18 shots · last 104 km/h". */
export function describeProgress({ session, latestShot }: LiveSession, unit: SpeedUnit): string {
  if (!latestShot) return 'Taking guard';
  const speed = formatValue('maxBatSpeed', latestShot.params.maxBatSpeed, unit);
  return `${formatCount(session.summary.shotCount, 'shot')} · last\u00a0${speed}\u00a0${SPEED_UNIT_LABELS[unit]}`;
}
