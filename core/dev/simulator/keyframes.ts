/** `rate` is in units per second. Two keyframes with the same `timeS` give a step in rate. */
export type Keyframe = [timeS: number, value: number, rate?: number];

/** Quintic Hermite interpolation with zero acceleration at each keyframe, so forces are continuous. */
export function interpolateKeyframes(keyframes: Keyframe[], timeS: number): number {
  const nextIndex = keyframes.findIndex(([keyframeTimeS]) => keyframeTimeS > timeS);
  if (nextIndex === 0) {
    const [firstTimeS, firstValue, firstRate = 0] = keyframes[0];
    return firstValue + firstRate * (timeS - firstTimeS);
  }
  if (nextIndex === -1) return keyframes[keyframes.length - 1][1];

  const [startS, startValue, startRate = 0] = keyframes[nextIndex - 1];
  const [endS, endValue, endRate = 0] = keyframes[nextIndex];
  const durationS = endS - startS;
  const t = (timeS - startS) / durationS;
  const cube = t * t * t;
  return (
    startValue +
    (endValue - startValue) * cube * (10 - 15 * t + 6 * t * t) +
    startRate * durationS * (t - cube * (6 - 8 * t + 3 * t * t)) -
    endRate * durationS * cube * (4 - 7 * t + 3 * t * t)
  );
}
