import {
  addScaledVector,
  getCrossProduct,
  getDotProduct,
  scaleVector,
  ZERO_VECTOR,
  type Vector,
} from './vector';

/** A weighted linear least-squares problem whose unknowns are vectors, kept as normal equations. */
export class LeastSquares {
  private readonly matrix: number[][];
  private readonly rightSide: Vector[];

  constructor(private readonly unknownCount: number) {
    this.matrix = Array.from({ length: unknownCount }, () => Array<number>(unknownCount).fill(0));
    this.rightSide = Array<Vector>(unknownCount).fill(ZERO_VECTOR);
  }

  /** States that the sum of `coefficients[k] × unknowns[k]` equals `target`. */
  addEquation(coefficients: number[], target: Vector, standardDeviation: number): void {
    const { matrix, rightSide, unknownCount } = this;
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

  /** Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting. */
  solveUnknowns(): Vector[] {
    const matrix = [...this.matrix];
    const rightSide = [...this.rightSide];
    for (let pivot = 0; pivot < this.unknownCount; pivot++) {
      for (let row = 0; row < this.unknownCount; row++) {
        if (row === pivot) continue;
        const factor = matrix[row][pivot] / matrix[pivot][pivot];
        matrix[row] = matrix[row].map((value, column) => value - factor * matrix[pivot][column]);
        rightSide[row] = addScaledVector(rightSide[row], rightSide[pivot], -factor);
      }
    }
    return rightSide.map((value, row) => scaleVector(value, 1 / matrix[row][row]));
  }
}

/** Returns the weights of the three `columns` that sum to `target`, by Cramer's rule. */
export function solveLinearSystem([a, b, c]: Vector[], target: Vector): Vector {
  const determinant = getDotProduct(a, getCrossProduct(b, c));
  return {
    x: getDotProduct(target, getCrossProduct(b, c)) / determinant,
    y: getDotProduct(target, getCrossProduct(c, a)) / determinant,
    z: getDotProduct(target, getCrossProduct(a, b)) / determinant,
  };
}
