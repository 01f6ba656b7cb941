import fc from 'fast-check';
import { createGoal } from '../../test/goalFactories';
import { judgeGoal } from './judgeGoal';

let sessionCount = 0;

function createSum(localDate, average, { shotCount = 10, isLive = false } = {}) {
  sessionCount += 1;
  return {
    sessionId: `session-${sessionCount}`,
    localDate,
    isLive,
    shotCount,
    sum: average * shotCount,
  };
}

function getVerdicts(goal, sessions, today) {
  return judgeGoal(goal, sessions, today).periods.map(({ verdict }) => verdict);
}

describe('a session goal', () => {
  test.each([
    ['atLeast', 105, 'met'],
    ['atLeast', 100, 'met'],
    ['atLeast', 99.99, 'missed'],
    ['atMost', 95, 'met'],
    ['atMost', 100, 'met'],
    ['atMost', 100.01, 'missed'],
  ])('of %s 100 with an average of %d is %s', (comparison, average, expectedState) => {
    const sessions = [createSum('2027-01-08', average)];
    expect(judgeGoal(createGoal({ comparison }), sessions, '2027-01-08').state).toBe(expectedState);
  });

  test('is met by every average that equals the target, despite floating-point error', () => {
    const comparisons = fc.constantFrom('atLeast', 'atMost');
    const tenthCounts = fc.integer({ min: -1800, max: 30_000 });
    const shotCounts = fc.integer({ min: 1, max: 5000 });
    fc.assert(
      fc.property(comparisons, tenthCounts, shotCounts, (comparison, tenthCount, shotCount) => {
        const goal = createGoal({ comparison, target: tenthCount / 10 });
        const session = {
          ...createSum('2027-01-08', 0),
          shotCount,
          sum: (tenthCount * shotCount) / 10,
        };
        expect(judgeGoal(goal, [session], '2027-01-08').state).toBe('met');
      }),
    );
  });

  test('shows progress without a verdict while the session is live', () => {
    const sessions = [createSum('2027-01-08', 105, { isLive: true })];
    expect(judgeGoal(createGoal(), sessions, '2027-01-08')).toMatchObject({
      state: 'active',
      periods: [{ average: 105, verdict: null }],
    });
  });

  test('judges two sessions of one day separately', () => {
    const sessions = [createSum('2027-01-08', 105), createSum('2027-01-08', 90)];
    expect(getVerdicts(createGoal(), sessions, '2027-01-08')).toEqual(['met', 'missed']);
  });

  test('counts only the sessions from its start date to its end date', () => {
    const dates = ['2026-12-31', '2027-01-01', '2027-03-31', '2027-04-01'];
    const { periods } = judgeGoal(
      createGoal(),
      dates.map((date) => createSum(date, 105)),
      '2027-04-02',
    );
    expect(periods.map(({ firstDate }) => firstDate)).toEqual(['2027-01-01', '2027-03-31']);
  });
});

describe('a day goal', () => {
  const goal = createGoal({ period: 'day' });

  test('has no verdict until the day ends', () => {
    const sessions = [createSum('2027-01-08', 105)];
    expect(getVerdicts(goal, sessions, '2027-01-08')).toEqual([null]);
    expect(getVerdicts(goal, sessions, '2027-01-09')).toEqual(['met']);
  });

  test('weighs every shot equally', () => {
    const sessions = [
      createSum('2027-01-08', 120, { shotCount: 1 }),
      createSum('2027-01-08', 90, { shotCount: 9 }),
    ];
    expect(judgeGoal(goal, sessions, '2027-01-09').periods).toMatchObject([
      { shotCount: 10, average: 93 },
    ]);
  });

  test('has no period for a day without shots', () => {
    const sessions = [createSum('2027-01-04', 105), createSum('2027-01-07', 105)];
    expect(getVerdicts(goal, sessions, '2027-01-20')).toEqual(['met', 'met']);
  });

  test('leaves a session that is still live after midnight out of the verdict', () => {
    const sessions = [createSum('2027-01-08', 105), createSum('2027-01-08', 50, { isLive: true })];
    expect(getVerdicts(goal, sessions, '2027-01-09')).toEqual(['met']);
  });
});

describe('a month goal', () => {
  const goal = createGoal({ period: 'month', startDate: '2026-01-01', endDate: '2028-12-31' });

  test.each([
    ['month', '2027-01-31', '2027-02-01'],
    ['year', '2026-12-31', '2027-01-01'],
  ])('starts a new period at a %s boundary', (_, lastDate, firstDate) => {
    const sessions = [createSum(lastDate, 105), createSum(firstDate, 90)];
    expect(getVerdicts(goal, sessions, firstDate)).toEqual(['met', null]);
  });

  test('separates the same month of two years', () => {
    const sessions = [createSum('2026-01-10', 105), createSum('2027-01-10', 90)];
    expect(getVerdicts(goal, sessions, '2027-02-01')).toEqual(['met', 'missed']);
  });

  test('keeps February open on 29 February', () => {
    const sessions = [createSum('2028-02-28', 105)];
    expect(getVerdicts(goal, sessions, '2028-02-29')).toEqual([null]);
    expect(getVerdicts(goal, sessions, '2028-03-01')).toEqual(['met']);
  });

  test('ends its last period on its end date', () => {
    const shortGoal = { ...goal, startDate: '2027-01-05', endDate: '2027-01-20' };
    expect(
      judgeGoal(shortGoal, [createSum('2027-01-08', 105)], '2027-01-21').periods,
    ).toMatchObject([{ firstDate: '2027-01-05', lastDate: '2027-01-20', verdict: 'met' }]);
  });
});

describe('the state', () => {
  test('is the verdict of the latest judged period', () => {
    const sessions = [
      createSum('2027-01-06', 90),
      createSum('2027-01-07', 105),
      createSum('2027-01-08', 90, { isLive: true }),
    ];
    expect(judgeGoal(createGoal(), sessions, '2027-01-08').state).toBe('met');
  });

  test('is active on the end date without any period', () => {
    expect(judgeGoal(createGoal(), [], '2027-03-31').state).toBe('active');
  });

  test('is missed after the end date without any period', () => {
    expect(judgeGoal(createGoal(), [], '2027-04-01').state).toBe('missed');
  });
});

test('an archived goal keeps only the periods that had ended', () => {
  const goal = createGoal({ period: 'day', archivedDate: '2027-01-08' });
  const sessions = ['2027-01-07', '2027-01-08', '2027-01-09'].map((date) => createSum(date, 105));
  expect(judgeGoal(goal, sessions, '2027-02-01')).toMatchObject({
    state: 'archived',
    periods: [{ firstDate: '2027-01-07' }],
  });
});
