import type { SpeedUnit } from '../contracts/user';
import { PARAMETERS, type ParameterName } from './parameters';

export const KMH_PER_METRE_PER_SECOND = 3.6;
/** In m/s². */
export const STANDARD_GRAVITY = 9.80665;

export const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = { kmh: 'km/h', mph: 'mph' };
const KMH_PER_SPEED_UNIT: Record<SpeedUnit, number> = { kmh: 1, mph: 1.609344 };

function getUnitSize(name: ParameterName, speedUnit: SpeedUnit): number {
  return PARAMETERS[name].quantity === 'speed' ? KMH_PER_SPEED_UNIT[speedUnit] : 1;
}

export function toDisplayValue(
  name: ParameterName,
  storedValue: number,
  speedUnit: SpeedUnit,
): number {
  return storedValue / getUnitSize(name, speedUnit);
}

export function toStoredValue(
  name: ParameterName,
  displayValue: number,
  speedUnit: SpeedUnit,
): number {
  return displayValue * getUnitSize(name, speedUnit);
}

/** Returns the label that follows a value. It is empty for an angle, whose value carries the "°". */
export function getUnitLabel(name: ParameterName, speedUnit: SpeedUnit): string {
  const labels = { speed: SPEED_UNIT_LABELS[speedUnit], duration: 'ms', angle: '', index: '' };
  return labels[PARAMETERS[name].quantity];
}

function formatInteger(value: number): string {
  const integer = Math.round(value);
  return `${integer < 0 ? '−' : ''}${Math.abs(integer)}`;
}

export function formatAngle(angleDeg: number): string {
  return `${formatInteger(angleDeg)}°`;
}

/** Formats a value without its unit label: "104", "−12°". */
export function formatValue(
  name: ParameterName,
  storedValue: number,
  speedUnit: SpeedUnit,
): string {
  if (PARAMETERS[name].quantity === 'angle') return formatAngle(storedValue);
  return formatInteger(toDisplayValue(name, storedValue, speedUnit));
}

/** Formats a value for a sentence: "104 km/h", "−12°". */
export function formatValueWithUnit(
  name: ParameterName,
  storedValue: number,
  speedUnit: SpeedUnit,
): string {
  return `${formatValue(name, storedValue, speedUnit)} ${getUnitLabel(name, speedUnit)}`.trim();
}
