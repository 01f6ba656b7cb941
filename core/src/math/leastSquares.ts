import { addScaledVector, scaleVector, ZERO_VECTOR, type Vector } from './vector';

/** States that the sum of `coefficients[k] × unknowns[k]` equals `target`. */
export interface LinearEquation {
  coefficients: number[];
  target: Vector;
  standardDeviation: number;
}

/** Returns the vector-valued unknowns that fit `equations` best, by the normal equations. */
export function solveLeastSquares(equations: LinearEquation[]): Vector[] {
  const unknownCount = equations[0].coefficients.length;
  const matrix = Array.from({ length: unknownCount }, () => Array<number>(unknownCount).fill(0));
  const rightSide = Array<Vector>(unknownCount).fill(ZERO_VECTOR);

  for (const { coefficients, target, standardDeviation } of equations) {
    const weight = 1 / (standardDeviation * standardDeviation);
    for (let row = 0; row < unknownCount; row++) {
      const factor = weight * coefficients[row];
      if (factor === 0) continue;
      rightSide[row] = addScaledVector(rightSide[row], target, factor);
      for (let column = 0; column < unknownCount; column++) {
        matrix[row][column] += factor * coefficients[column];
      }
    }
  }

  // Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting.
  for (let pivot = 0; pivot < unknownCount; pivot++) {
    for (let row = 0; row < unknownCount; row++) {
      if (row === pivot) continue;
      const factor = matrix[row][pivot] / matrix[pivot][pivot];
      matrix[row] = matrix[row].map((value, column) => value - factor * matrix[pivot][column]);
      rightSide[row] = addScaledVector(rightSide[row], rightSide[pivot], -factor);
    }
  }
  return rightSide.map((value, row) => scaleVector(value, 1 / matrix[row][row]));
}
