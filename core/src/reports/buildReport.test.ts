import { createGoal } from '../../test/goalFactories';
import { createSessionAtSpeeds } from '../../test/reportFactories';
import { formatCsv } from '../export/csv';
import { judgeGoal } from '../goals/judgeGoal';
import { toSessionSums } from '../goals/sessionSum';
import { toTrendSession } from '../insights/assessTrend';
import { findAttentionReason } from './attention';
import { buildReport } from './buildReport';
import { buildSquadRow } from './buildSquadRow';
import { createReportTable } from './createReportTable';
import { findPeriodGoal, getMetPercentage, tallyGoals } from './goalHistory';
import { getPeriods } from './periods';
import { measureProgress } from './progress';

const TODAY = '2027-01-22';

const createSession = (...args) => createSessionAtSpeeds(...args).session;

/** Covers the three weeks from 4 to 24 January. */
function createInput(sessions, { goals = [], region = 'all' } = {}) {
  return {
    region,
    periods: getPeriods({ interval: 'week', periodCount: 3, periodOffset: 0 }, TODAY),
    sessions: sessions.map((session) => toTrendSession(session, 'maxBatSpeed')),
    judgedGoals: goals.map((goal) =>
      judgeGoal(goal, toSessionSums(sessions, goal.parameter), TODAY),
    ),
  };
}

const createReport = (...args) => buildReport(createInput(...args));
const getAverages = (...args) => createReport(...args).periods.map(({ average }) => average);

/** Returns one session of five equal shots for each of `speeds`, on consecutive days up to yesterday. */
function createDailySessions(speeds) {
  return speeds.map((speed, index) =>
    createSession(`2027-01-${22 - speeds.length + index}`, Array(5).fill(speed)),
  );
}

describe('averages', () => {
  test('weigh every shot equally', () => {
    const sessions = [
      createSession('2027-01-04', [80, 80, 80]),
      createSession('2027-01-10', [100]),
    ];

    expect(createReport(sessions).periods[0]).toMatchObject({ shotCount: 4, average: 85 });
  });

  test('leave a gap for a period without shots', () => {
    const sessions = [
      createSession('2027-01-10', [80]),
      createSession('2027-01-12', []),
      createSession('2027-01-18', [90]),
    ];

    expect(getAverages(sessions)).toEqual([80, null, 90]);
  });

  test.each([
    ['all', 80],
    ['straight', 70],
    ['longOn', 80],
    ['cover', 100],
    ['point', null],
  ])('of region %s are %s', (region, expected) => {
    const sessions = [
      createSession('2027-01-04', [60], { direction: 10 }),
      createSession('2027-01-04', [80], { direction: -10 }),
      createSession('2027-01-04', [100], { direction: 60 }),
    ];

    expect(getAverages(sessions, { region })[0]).toBe(expected);
  });
});

describe('the change', () => {
  test('runs from the first period with shots to the latest', () => {
    expect(measureProgress([null, 80, null, 86, null])).toEqual({
      firstIndex: 1,
      latestIndex: 3,
      latestAverage: 86,
      change: 6,
    });
  });

  test('is unknown for a single period', () => {
    expect(measureProgress([null, 0]).change).toBeNull();
  });
});

test('the trend ignores sessions before the first period', () => {
  const earlier = ['01', '02', '03'].map((day) =>
    createSession(`2027-01-${day}`, Array(5).fill(60)),
  );

  expect(createReport([...earlier, ...createDailySessions([90, 91, 90, 91])]).trend).toBe(
    'withinVariation',
  );
});

describe('goals met', () => {
  const getTally = (sessions, goal) => tallyGoals(createReport(sessions, { goals: [goal] }).goals);

  test('is the share of judged periods that met their target', () => {
    expect(getMetPercentage(getTally(createDailySessions([105, 95, 101]), createGoal()))).toBe(67);
  });

  test('counts an average exactly on target', () => {
    expect(getTally([createSession('2027-01-05', [99.9, 100.1])], createGoal()).metCount).toBe(1);
  });

  test('has no percentage until a period ends', () => {
    expect(
      getMetPercentage(getTally(createDailySessions([105]), createGoal({ period: 'month' }))),
    ).toBeNull();
  });

  test('leaves out periods that ended before the report', () => {
    expect(getTally([createSession('2027-01-03', [105])], createGoal()).judgedCount).toBe(0);
  });

  test('keeps the results of an archived goal', () => {
    expect(
      getTally([createSession('2027-01-05', [105])], createGoal({ archivedDate: '2027-01-10' }))
        .metCount,
    ).toBe(1);
  });
});

describe('the goal line', () => {
  function getTargets(...goals) {
    const report = createReport([], { goals });
    return report.periods.map(
      (period) => findPeriodGoal(report.goals, 'maxBatSpeed', period)?.target ?? null,
    );
  }

  test('covers only the periods in which its goal ran', () => {
    const goal = createGoal({ startDate: '2027-01-17', endDate: '2027-01-17' });

    expect(getTargets(goal)).toEqual([null, 100, null]);
  });

  test('steps to a goal that starts later', () => {
    const laterGoal = createGoal({ startDate: '2027-01-15', target: 110 });

    expect(getTargets(laterGoal, createGoal())).toEqual([100, 110, 110]);
  });

  test.each([
    ['on another parameter', { parameter: 'impactBatSpeed' }],
    ['that is archived', { archivedDate: '2027-01-10' }],
    ['that ended before the report', { endDate: '2027-01-03' }],
    ['that starts after the report', { startDate: '2027-01-25' }],
  ])('ignores a goal %s', (_, fields) => {
    expect(getTargets(createGoal(fields))).toEqual([null, null, null]);
  });
});

describe('needs attention', () => {
  const findReason = (sessions, goals) =>
    findAttentionReason(buildSquadRow('player', createInput(sessions, { goals }), TODAY));

  test('not after 7 days without a session', () => {
    expect(findReason([createSession('2027-01-15', [90])])).toBeNull();
  });

  test('after 8 days without a session', () => {
    expect(findReason([createSession('2027-01-14', [90])])).toEqual({
      kind: 'absent',
      dayCount: 8,
    });
  });

  test('when no session has shots', () => {
    expect(findReason([createSession(TODAY, [])])).toEqual({ kind: 'absent', dayCount: null });
  });

  test('for a real fall in bat speed', () => {
    expect(findReason(createDailySessions([95, 93, 92, 89, 87]))).toEqual({ kind: 'speedFalling' });
  });

  test('not for a fall within normal variation', () => {
    expect(findReason(createDailySessions([95, 85, 96, 92, 87]))).toBeNull();
  });

  test.each([
    ['three misses of a new goal', [95, 96, 94]],
    ['three misses after meeting the goal', [101, 95, 99, 96]],
  ])('for %s', (_, speeds) => {
    expect(findReason(createDailySessions(speeds), [createGoal()])).toEqual({
      kind: 'goalStalled',
      parameter: 'maxBatSpeed',
    });
  });

  test.each([
    ['two misses', [101, 96, 94], {}],
    ['three misses that are closer than before', [90, 96, 97, 95], {}],
    ['misses of a goal that has ended', [95, 96, 94], { endDate: '2027-01-21' }],
    ['misses of an archived goal', [95, 96, 94], { archivedDate: TODAY }],
  ])('not for %s', (_, speeds, goalFields) => {
    expect(findReason(createDailySessions(speeds), [createGoal(goalFields)])).toBeNull();
  });
});

describe('the CSV export', () => {
  function getLines(options) {
    const report = createReport([createSession('2027-01-05', [104, 106])], {
      goals: [createGoal()],
    });
    const defaults = {
      playerName: 'Arjun Rao',
      parameter: 'maxBatSpeed',
      region: 'all',
      speedUnit: 'mph',
    };
    return formatCsv(createReportTable(report, { ...defaults, ...options }))
      .trim()
      .split('\n');
  }

  test('has one row for each period, in the viewer’s unit', () => {
    expect(getLines()).toEqual([
      'Player,From,To,Region,Shots,Max bat speed (mph),Goal periods met,Goal periods judged',
      'Arjun Rao,2027-01-04,2027-01-10,All regions,2,65.2,1,1',
      'Arjun Rao,2027-01-11,2027-01-17,All regions,0,,0,0',
      'Arjun Rao,2027-01-18,2027-01-24,All regions,0,,0,0',
    ]);
  });

  test('keeps a name that starts with = as text', () => {
    expect(getLines({ playerName: '=1+1' })[1]).toMatch(/^'=1\+1,/);
  });
});
