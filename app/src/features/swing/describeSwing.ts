import type { Shot } from '@cricket/core/contracts/shot';
import type { SpeedUnit } from '@cricket/core/contracts/user';
import type { ParameterName } from '@cricket/core/swing/parameters';
import { formatValueWithUnit } from '@cricket/core/swing/units';

/** What a screen reader says in place of the 3D swing. */
export function describeSwing(
  { params, hasContact }: Pick<Shot, 'params' | 'hasContact'>,
  speedUnit: SpeedUnit,
): string {
  const formatParameter = (name: ParameterName): string =>
    formatValueWithUnit(name, params[name], speedUnit);
  const impact = hasContact
    ? `meets the ball at ${formatParameter('impactBatSpeed')}`
    : `reaches ${formatParameter('maxBatSpeed')} without contact`;
  return `3D swing. The bat lifts to ${formatParameter('backliftAngle')}, ${impact} and follows through ${formatParameter('followThroughAngle')}.`;
}
