import type { SpeedUnit } from '../contracts/user';
import { roundToDecimals } from '../math/scalar';
import { PARAMETERS, type ParameterName } from '../swing/parameters';
import { getUnitLabel, toDisplayValue } from '../swing/units';

type Range = [minimum: number, maximum: number];

/** In stored units. */
const TARGET_RANGES: Record<ParameterName, Range> = {
  maxBatSpeed: [1, 200],
  impactBatSpeed: [1, 200],
  powerIndex: [0, 100],
  backliftAngle: [0, 180],
  backliftDirection: [-180, 180],
  downswingAngle: [0, 90],
  impactFaceAngle: [-180, 180],
  impactLiftAngle: [-90, 90],
  followThroughAngle: [0, 360],
  timeToImpact: [50, 1000],
  swingDuration: [100, 3000],
};

/** Returns the whole numbers, in display units, between which a target is valid. */
export function getTargetRange(parameter: ParameterName, speedUnit: SpeedUnit): Range {
  const [minimum, maximum] = TARGET_RANGES[parameter];
  return [
    Math.ceil(toDisplayValue(parameter, minimum, speedUnit)),
    Math.floor(toDisplayValue(parameter, maximum, speedUnit)),
  ];
}

export function isValidTarget(parameter: ParameterName, storedTarget: number): boolean {
  const [minimum, maximum] = TARGET_RANGES[parameter];
  return minimum <= storedTarget && storedTarget <= maximum;
}

/** Targets are shown and typed with at most one decimal. */
export function toDisplayTarget(
  { parameter, target }: { parameter: ParameterName; target: number },
  speedUnit: SpeedUnit,
): number {
  return roundToDecimals(toDisplayValue(parameter, target, speedUnit), 1);
}

/** Like `formatValue`, for a value in display units that keeps its decimals: "62.1", "−7.5°". */
export function formatDecimal(parameter: ParameterName, displayValue: number): string {
  const suffix = PARAMETERS[parameter].quantity === 'angle' ? '°' : '';
  return `${String(displayValue).replace('-', '−')}${suffix}`;
}

export function formatDecimalWithUnit(
  parameter: ParameterName,
  displayValue: number,
  speedUnit: SpeedUnit,
): string {
  return `${formatDecimal(parameter, displayValue)} ${getUnitLabel(parameter, speedUnit)}`.trim();
}

/** "1 to 124 mph", "−90° to 90°". */
export function formatTargetRange(parameter: ParameterName, speedUnit: SpeedUnit): string {
  const [minimum, maximum] = getTargetRange(parameter, speedUnit);
  return `${formatDecimal(parameter, minimum)} to ${formatDecimalWithUnit(parameter, maximum, speedUnit)}`;
}
