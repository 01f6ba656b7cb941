import fc from 'fast-check';
import { createParams } from '../../test/factories';
import { getAverage, getBest } from './statistics';
import { summarizeSession } from './summarizeSession';

function createScoredShot({ direction = 0, runs = 0, isOut = false, ...params }) {
  return { direction, runs, isOut, params: createParams(params) };
}

const shotsArbitrary = fc.array(
  fc
    .record({
      direction: fc.nat(359),
      runs: fc.constantFrom(0, 1, 2, 4, 6),
      maxBatSpeed: fc.nat(2000).map((tenths) => tenths / 10),
    })
    .map(createScoredShot),
);

test('counts each outcome', () => {
  const summary = summarizeSession(
    [{ runs: 4 }, { runs: 6 }, { runs: 1 }, { isOut: true }].map(createScoredShot),
  );

  expect(summary).toMatchObject({ shotCount: 4, totalRuns: 11, outs: 1, fours: 1, sixes: 1 });
});

test('averages a parameter over every shot', () => {
  const summary = summarizeSession(
    [{ maxBatSpeed: 90 }, { maxBatSpeed: 101 }].map(createScoredShot),
  );

  expect(getAverage(summary, 'maxBatSpeed')).toBe(95.5);
});

test('has no average without shots', () => {
  expect(getAverage(summarizeSession([]), 'maxBatSpeed')).toBeNull();
});

test.each([
  ['maxBatSpeed', [90, 110, 100], 110],
  ['impactFaceAngle', [20, -3, -40], -3],
  ['timeToImpact', [300, 210, 250], 210],
])('the best %s of %j is %d', (name, values, expected) => {
  expect(
    getBest(summarizeSession(values.map((value) => createScoredShot({ [name]: value }))), name),
  ).toBe(expected);
});

test('region totals add up to the score', () => {
  fc.assert(
    fc.property(shotsArbitrary, (shots) => {
      const { regions, totalRuns } = summarizeSession(shots);

      expect(Object.values(regions).reduce((sum, region) => sum + region.totalRuns, 0)).toBe(
        totalRuns,
      );
    }),
  );
});

test('parameter statistics do not depend on the order of shots', () => {
  fc.assert(
    fc.property(shotsArbitrary, (shots) => {
      expect(summarizeSession([...shots].reverse()).parameters).toEqual(
        summarizeSession(shots).parameters,
      );
    }),
  );
});
