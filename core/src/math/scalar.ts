export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  'worklet';
  return from + (to - from) * fraction;
}

/** Never returns -0, which does not survive a JSON round trip. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor + 0;
}
