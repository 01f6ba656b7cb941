import { createRandom } from '../../dev/random';
import { sampleDrives, sampleShots, scaleSpeed } from '../../dev/sampleShots';
import { summarizeSession } from '../sessions/summarizeSession';
import { findInsight } from './findInsight';

function findWithoutHistory(shots) {
  return findInsight({ shots, regions: {}, recentRegions: [] });
}

function findWithHistory(speedFactor, recentSpeedFactors) {
  const drives = sampleDrives(createRandom(1), 40);
  const [shots, ...recentSessions] = [speedFactor, ...recentSpeedFactors].map((factor) =>
    drives.map((shot) => scaleSpeed(shot, factor)),
  );
  return findInsight({
    shots,
    regions: summarizeSession(shots).regions,
    recentRegions: recentSessions.map((session) => summarizeSession(session).regions),
  });
}

function countInThousandSessions(kinds, createShots) {
  return Array.from({ length: 1000 }, (_, index) =>
    findWithoutHistory(createShots(createRandom(index + 1))),
  ).filter(({ kind }) => kinds.includes(kind)).length;
}

function createEarlyDrives(hasContact) {
  return sampleDrives(createRandom(1), 20).map(({ params }) => ({
    hasContact,
    params: { ...params, impactBatSpeed: params.maxBatSpeed - 15 },
  }));
}

describe('in 1,000 seeded sessions', () => {
  test('at most 5% make a claim when nothing changes', () => {
    const count = countInThousandSessions(['nothingToClaim'], (random) => sampleDrives(random, 60));

    expect(count).toBeGreaterThanOrEqual(950);
  });

  test('at most 5% claim a change of speed when drives give way to blocks', () => {
    const count = countInThousandSessions(['tiring', 'slowStart'], (random) => [
      ...sampleShots(random, 30, ['straightDrive', 'straightDrive', 'coverDrive', 'defence']),
      ...sampleShots(random, 30, ['straightDrive', 'onDrive', 'defence', 'defence']),
    ]);

    expect(count).toBeLessThanOrEqual(50);
  });

  test('at least 80% find a 10% drop halfway through 60 drives', () => {
    const count = countInThousandSessions(['tiring'], (random) => [
      ...sampleDrives(random, 30),
      ...sampleDrives(random, 30, 0.9),
    ]);

    expect(count).toBeGreaterThanOrEqual(800);
  });
});

test('11 shots are too few', () => {
  expect(findWithoutHistory(sampleDrives(createRandom(1), 11))).toEqual({ kind: 'tooFewShots' });
});

test('a faster second half is a slow start', () => {
  const firstHalf = sampleDrives(createRandom(1), 20);
  const secondHalf = firstHalf.map((shot) => scaleSpeed(shot, 1 + 12 / shot.params.maxBatSpeed));

  expect(findWithoutHistory([...firstHalf, ...secondHalf])).toEqual({
    kind: 'slowStart',
    differenceKmh: expect.closeTo(12),
  });
});

test('a bat well below its top speed at impact is an early peak', () => {
  expect(findWithoutHistory(createEarlyDrives(true))).toEqual({
    kind: 'earlyPeak',
    differenceKmh: expect.closeTo(15),
  });
});

test('swings without contact have no timing to judge', () => {
  expect(findWithoutHistory(createEarlyDrives(false))).toEqual({ kind: 'nothingToClaim' });
});

test('varied strokes on the off side alone neglect the leg side', () => {
  const shots = sampleDrives(createRandom(1), 30).map((shot, index) => ({
    ...shot,
    params: { ...shot.params, impactFaceAngle: [25, 60, 95][index % 3] },
  }));

  expect(findWithoutHistory(shots)).toEqual({
    kind: 'neglectedSide',
    side: 'leg',
    sideShotCount: 0,
    shotCount: 30,
  });
});

test('a drill of one stroke neglects no side', () => {
  expect(findWithoutHistory(sampleShots(createRandom(1), 60, ['coverDrive'])).kind).toBe(
    'nothingToClaim',
  );
});

test('8% above steady recent sessions is a gain', () => {
  expect(findWithHistory(1.08, [1, 1.01, 0.99, 1, 1.01]).kind).toBe('gain');
});

test('8% above erratic recent sessions is no gain', () => {
  expect(findWithHistory(1.08, [1, 1.07, 0.93, 1.05, 0.95]).kind).toBe('nothingToClaim');
});

test('two recent sessions are too few for a gain', () => {
  expect(findWithHistory(1.2, [1, 1]).kind).toBe('nothingToClaim');
});
