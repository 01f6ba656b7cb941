import { estimateMean, estimateSlope, isSignificant } from './significance';

// Student's sleep data (Cushny and Peebles, 1905). The expected p-values are those of R's t.test.
const FIRST_GROUP = [0.7, -1.6, -0.2, -1.2, -0.1, 3.4, 3.7, 0.8, 0, 2];
const SECOND_GROUP = [1.9, 0.8, 1.1, 0.1, -0.1, 4.4, 5.5, 1.6, 4.6, 3.4];

function createStratum(before, after) {
  return [...before.map((y) => ({ x: 0, y })), ...after.map((y) => ({ x: 1, y }))];
}

test('one stratum gives the two-sample t-test', () => {
  expect(estimateSlope([createStratum(FIRST_GROUP, SECOND_GROUP)]).pValue).toBeCloseTo(0.07919, 5);
});

test('estimateMean gives the one-sample t-test', () => {
  const differences = SECOND_GROUP.map((value, index) => value - FIRST_GROUP[index]);

  expect(estimateMean(differences).pValue).toBeCloseTo(0.002833, 6);
});

test('a shift of points between strata has no slope', () => {
  const strata = [createStratum([90, 90, 90], [90]), createStratum([30], [30, 30, 30])];

  expect(estimateSlope(strata)).toMatchObject({ value: 0, pValue: 1 });
});

test('two points are no evidence', () => {
  expect(estimateSlope([createStratum([10], [90])]).pValue).toBe(1);
});

test('simultaneous claims each need a smaller p-value', () => {
  expect([isSignificant(0.02, 1), isSignificant(0.02, 4)]).toEqual([true, false]);
});
