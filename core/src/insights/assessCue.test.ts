import { createParams } from '../../test/factories';
import { assessCue } from './assessCue';

const SENT_AT = 1000;

function createShots(firstTimestamp, shotCount, { backliftAngle = 120, ...params } = {}) {
  return Array.from({ length: shotCount }, (_, index) => ({
    timestamp: firstTimestamp + index,
    params: createParams({ ...params, backliftAngle: backliftAngle + (index % 2 ? 5 : -5) }),
  }));
}

function assessShotsAfter(shotCount, params) {
  return assessCue(
    [...createShots(0, 10), ...createShots(SENT_AT + 1, shotCount, params)],
    SENT_AT,
  );
}

test('a change beyond the shot-to-shot variation is real', () => {
  expect(assessShotsAfter(10, { backliftAngle: 140 }).changes.backliftAngle).toEqual({
    averageBefore: 120,
    averageAfter: 140,
    isReal: true,
  });
});

test('a change within the shot-to-shot variation is not real', () => {
  expect(assessShotsAfter(10, { backliftAngle: 123 }).changes.backliftAngle.isReal).toBe(false);
});

test('five shots after the message are too few', () => {
  expect(assessShotsAfter(5)).toEqual({ status: 'tooFewShots', beforeCount: 10, afterCount: 5 });
});

test('drives are not compared with blocks', () => {
  expect(assessShotsAfter(10, { followThroughAngle: 15 }).status).toBe('differentStrokes');
});

test('only the 30 shots before the message count', () => {
  const shots = [
    ...createShots(0, 20, { backliftAngle: 80 }),
    ...createShots(100, 30),
    ...createShots(SENT_AT + 1, 10),
  ];

  expect(assessCue(shots, SENT_AT).changes.backliftAngle.averageBefore).toBe(120);
});
