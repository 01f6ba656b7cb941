import { createParams } from '../../test/factories';
import { summarizeSession } from '../sessions/summarizeSession';
import { isLatestShotPersonalBest } from './personalBest';

function createShots(speeds) {
  return speeds.map((maxBatSpeed) => ({
    params: createParams({ maxBatSpeed }),
    direction: 0,
    runs: 0,
    isOut: false,
  }));
}

const HISTORY_SPEEDS = Array(20).fill(100);

test.each([
  ['a shot faster than every other', true, [90, 101], HISTORY_SPEEDS],
  ['a shot equal to the best', false, [100], HISTORY_SPEEDS],
  ['a shot below an earlier one of its session', false, [105, 103], HISTORY_SPEEDS],
  ["a new player's third shot", false, [70, 80, 90], []],
  ["a new player's fastest shot after 20 others", true, [...HISTORY_SPEEDS, 101], []],
  ['a session without shots', false, [], HISTORY_SPEEDS],
])('%s gives %s', (_, expected, speeds, historySpeeds) => {
  const history = summarizeSession(createShots(historySpeeds));

  expect(isLatestShotPersonalBest(createShots(speeds), history)).toBe(expected);
});
