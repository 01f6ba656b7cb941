import type { SpeedUnit } from '../contracts/user';
import { roundToDecimals } from '../math/scalar';
import { PARAMETERS, type ParameterName } from '../swing/parameters';
import { SPEED_UNIT_LABELS, toDisplayValue } from '../swing/units';

/** "Max bat speed (km/h)". */
export function formatParameterHeader(name: ParameterName, speedUnit: SpeedUnit): string {
  const { label, quantity } = PARAMETERS[name];
  const units = {
    speed: SPEED_UNIT_LABELS[speedUnit],
    angle: 'degrees',
    duration: 'ms',
    index: '0-100',
  };
  return `${label} (${units[quantity]})`;
}

export function toParameterCell(
  name: ParameterName,
  storedValue: number,
  speedUnit: SpeedUnit,
): number {
  return roundToDecimals(toDisplayValue(name, storedValue, speedUnit), 1);
}
