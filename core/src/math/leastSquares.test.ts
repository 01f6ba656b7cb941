import { LeastSquares, solveLinearSystem } from './leastSquares';

test('fits the intercept and slope of a line on each axis', () => {
  const problem = new LeastSquares(2);
  for (const t of [0, 1, 2]) problem.addEquation([1, t], { x: 1 + 2 * t, y: 5 - t, z: 3 + t }, 1);

  expect(problem.solveUnknowns()).toEqual([
    { x: 1, y: 5, z: 3 },
    { x: 2, y: -1, z: 1 },
  ]);
});

test('weights each equation by its inverse variance', () => {
  const problem = new LeastSquares(1);
  problem.addEquation([1], { x: 0, y: 0, z: 0 }, 1);
  problem.addEquation([1], { x: 10, y: 0, z: 0 }, 2);

  expect(problem.solveUnknowns()[0].x).toBeCloseTo(2);
});

test('solves a system of three equations', () => {
  const columns = [
    { x: 2, y: 1, z: 0 },
    { x: 0, y: 3, z: 1 },
    { x: 1, y: 0, z: 4 },
  ];

  expect(solveLinearSystem(columns, { x: 5, y: 7, z: 14 })).toEqual({ x: 1, y: 2, z: 3 });
});
