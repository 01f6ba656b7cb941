import { createParams } from '../../test/factories';
import { addLocalDays } from '../calendar/localDate';
import { summarizeSession } from '../sessions/summarizeSession';
import { assessTrend, toTrendSession } from './assessTrend';

function createShots(maxBatSpeed, { shotCount = 20, direction = 20, ...params } = {}) {
  return Array(shotCount).fill({
    direction,
    runs: 1,
    isOut: false,
    params: createParams({ ...params, maxBatSpeed, impactFaceAngle: direction }),
  });
}

function createSessions(shotLists, dayInterval = 2) {
  return shotLists
    .map((shots, index) => ({
      localDate: addLocalDays('2027-01-04', index * dayInterval),
      summary: summarizeSession(shots),
    }))
    .map((session) => toTrendSession(session, 'maxBatSpeed'));
}

const RISING_SHOT_LISTS = [80, 83, 83, 86, 88, 89].map((speed) => createShots(speed));

test('a steady gain is rising', () => {
  expect(assessTrend(createSessions(RISING_SHOT_LISTS))).toBe('rising');
});

test('a steady loss is falling', () => {
  expect(assessTrend(createSessions([...RISING_SHOT_LISTS].reverse()))).toBe('falling');
});

test('sessions may be given newest first', () => {
  expect(assessTrend(createSessions(RISING_SHOT_LISTS).reverse())).toBe('rising');
});

test('many shots do not turn day-to-day form into a trend', () => {
  const shotLists = [80, 88, 79, 90, 82, 89].map((speed) => createShots(speed, { shotCount: 300 }));

  expect(assessTrend(createSessions(shotLists))).toBe('withinVariation');
});

test('a shift towards a faster stroke is no trend', () => {
  const shotLists = [5, 10, 15, 20, 25, 30].map((shotCount) => [
    ...createShots(70),
    ...createShots(100, { shotCount, direction: 100 }),
  ]);

  expect(assessTrend(createSessions(shotLists))).toBe('withinVariation');
});

test('giving up blocks within one region is no trend', () => {
  const shotLists = [10, 10, 10, 10, 0, 0, 0, 0].map((shotCount) => [
    ...createShots(90),
    ...createShots(30, { shotCount, followThroughAngle: 15 }),
  ]);

  expect(assessTrend(createSessions(shotLists))).toBe('withinVariation');
});

test('sessions of one day count once', () => {
  expect(assessTrend(createSessions(RISING_SHOT_LISTS, 0))).toBe('tooFewSessions');
});

test('an empty history has too few sessions', () => {
  expect(assessTrend([])).toBe('tooFewSessions');
});
