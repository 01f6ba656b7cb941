export const PARAMETER_NAMES = [
  'maxBatSpeed',
  'impactBatSpeed',
  'powerIndex',
  'backliftAngle',
  'backliftDirection',
  'downswingAngle',
  'impactFaceAngle',
  'impactLiftAngle',
  'followThroughAngle',
  'timeToImpact',
  'swingDuration',
] as const;

export type ParameterName = (typeof PARAMETER_NAMES)[number];
export type ShotParameters = Record<ParameterName, number>;

/** Speeds are stored in km/h, angles in degrees and durations in ms. An index runs from 0 to 100. */
type Quantity = 'speed' | 'angle' | 'duration' | 'index';

/** `straightest` and `flattest` both mean nearest zero. */
export type BestKind = 'highest' | 'straightest' | 'flattest' | 'quickest';

interface ParameterDefinition {
  label: string;
  quantity: Quantity;
  bestKind: BestKind;
}

export const PARAMETERS: Record<ParameterName, ParameterDefinition> = {
  maxBatSpeed: { label: 'Max bat speed', quantity: 'speed', bestKind: 'highest' },
  impactBatSpeed: { label: 'Impact speed', quantity: 'speed', bestKind: 'highest' },
  powerIndex: { label: 'Power index', quantity: 'index', bestKind: 'highest' },
  backliftAngle: { label: 'Backlift angle', quantity: 'angle', bestKind: 'highest' },
  backliftDirection: { label: 'Backlift direction', quantity: 'angle', bestKind: 'straightest' },
  downswingAngle: { label: 'Downswing angle', quantity: 'angle', bestKind: 'straightest' },
  impactFaceAngle: { label: 'Face angle', quantity: 'angle', bestKind: 'straightest' },
  impactLiftAngle: { label: 'Lift angle', quantity: 'angle', bestKind: 'flattest' },
  followThroughAngle: { label: 'Follow-through', quantity: 'angle', bestKind: 'highest' },
  timeToImpact: { label: 'Time to impact', quantity: 'duration', bestKind: 'quickest' },
  swingDuration: { label: 'Swing duration', quantity: 'duration', bestKind: 'quickest' },
};

export function mapParameters<Value>(
  getValue: (name: ParameterName) => Value,
): Record<ParameterName, Value> {
  const entries = PARAMETER_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<ParameterName, Value>;
}

export function selectBestValue(name: ParameterName, a: number, b: number): number {
  if (PARAMETERS[name].bestKind === 'highest' || Math.abs(a) === Math.abs(b)) return Math.max(a, b);
  return Math.abs(a) < Math.abs(b) ? a : b;
}
