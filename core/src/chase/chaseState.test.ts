import fc from 'fast-check';
import { describeChase, getChaseState } from './chaseState';

const CHASE = { overs: 1, wickets: 2, targetRuns: 10 };

function playBalls(balls) {
  return getChaseState(
    CHASE,
    balls.map((ball) => ({ runs: ball === 'W' ? 0 : ball, isOut: ball === 'W' })),
  );
}

test.each([
  [[], '10 needed from 6'],
  [[4, 'W', 1], '5 needed from 3'],
  [[6, 6], 'Won by 2 wickets'],
  [[0, 0, 'W', 0, 4, 6], 'Won by 1 wicket'],
  [[2, 2, 2, 1, 1, 1], 'Match tied'],
  [[2, 2, 1, 1, 1, 1], 'Lost by 1 run'],
  [[4, 'W', 'W'], 'Lost by 5 runs'],
])('chasing 10 in one over with two wickets, %j gives "%s"', (balls, expected) => {
  expect(describeChase(playBalls(balls))).toBe(expected);
});

test('batting on never changes a decided chase', () => {
  const balls = fc.array(fc.constantFrom(0, 1, 2, 4, 6, 'W'));
  fc.assert(
    fc.property(balls, balls, (firstBalls, laterBalls) => {
      const state = playBalls(firstBalls);
      fc.pre(state.outcome !== 'inProgress');
      expect(playBalls([...firstBalls, ...laterBalls])).toEqual(state);
    }),
  );
});
