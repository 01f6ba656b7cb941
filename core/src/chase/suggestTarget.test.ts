import { suggestTarget } from './suggestTarget';

const FORMAT = { overs: 2, wickets: 1 };

test('the target is one more than the recent scoring rate yields', () => {
  const history = [
    { shotCount: 10, totalRuns: 40, outs: 0 },
    { shotCount: 30, totalRuns: 80, outs: 1 },
  ];

  expect(suggestTarget(FORMAT, history)).toEqual({ targetRuns: 37, isFromHistory: true });
});

test('frequent dismissals lower the target', () => {
  expect(suggestTarget(FORMAT, [{ shotCount: 40, totalRuns: 120, outs: 10 }]).targetRuns).toBe(13);
});

test('an empty history assumes two runs a ball', () => {
  expect(suggestTarget(FORMAT, [])).toEqual({ targetRuns: 25, isFromHistory: false });
});

test('the target never exceeds a six from every ball', () => {
  expect(suggestTarget(FORMAT, [{ shotCount: 10, totalRuns: 60, outs: 0 }]).targetRuns).toBe(72);
});
