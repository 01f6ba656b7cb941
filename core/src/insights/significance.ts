import { mean, stdev, studentt, sum } from 'jstat';

/** Below the promised 5%, as a margin for data that is not normally distributed. */
const FALSE_CLAIM_RATE = 0.04;

interface Point {
  x: number;
  y: number;
}

interface Estimate {
  value: number;
  /** Two-sided, against a true value of zero. */
  pValue: number;
}

interface SlopeEstimate extends Estimate {
  /** The standard deviation of single points around the fit. */
  residualDeviation: number;
}

/** Shares the false claim rate between `claimCount` simultaneous claims (Bonferroni). */
export function isSignificant(pValue: number, claimCount: number): boolean {
  return pValue < FALSE_CLAIM_RATE / claimCount;
}

function createEstimate(value: number, standardError: number, degreesOfFreedom: number): Estimate {
  if (value === 0 || degreesOfFreedom < 1) return { value, pValue: 1 };
  if (standardError === 0) return { value, pValue: 0 };
  return { value, pValue: 2 * studentt.sf(Math.abs(value) / standardError, degreesOfFreedom) };
}

/** One-sample t-test. `values` must not be empty. */
export function estimateMean(values: number[]): Estimate {
  const standardError = stdev(values, true) / Math.sqrt(values.length);
  return createEstimate(mean(values), standardError, values.length - 1);
}

function centerPoints(points: Point[]): Point[] {
  const meanX = mean(points.map(({ x }) => x));
  const meanY = mean(points.map(({ y }) => y));
  return points.map(({ x, y }) => ({ x: x - meanX, y: y - meanY }));
}

function sumSquaredX(points: Point[]): number {
  return sum(points.map(({ x }) => x ** 2));
}

/**
 * Fits and t-tests one least-squares slope through strata that each have their own intercept and
 * variance. With one stratum and x of 0 or 1, this is Student's two-sample test. `x` must vary
 * within every stratum.
 */
export function estimateSlope(strata: Point[][]): SlopeEstimate {
  const centeredStrata = strata.map(centerPoints);
  const points = centeredStrata.flat();
  const slope = sum(points.map(({ x, y }) => x * y)) / sumSquaredX(points);

  const varianceTerms = centeredStrata.map((stratum) => {
    const residualSumOfSquares = sum(stratum.map(({ x, y }) => (y - slope * x) ** 2));
    return (sumSquaredX(stratum) * residualSumOfSquares) / (stratum.length - 1);
  });
  const degreesOfFreedom = points.length - strata.length - 1;
  const fittedSlopeCorrection = (degreesOfFreedom + 1) / degreesOfFreedom;
  const residualDeviation = Math.sqrt(
    (sum(varianceTerms) * fittedSlopeCorrection) / sumSquaredX(points),
  );
  const standardError = residualDeviation / Math.sqrt(sumSquaredX(points));
  return { ...createEstimate(slope, standardError, degreesOfFreedom), residualDeviation };
}
