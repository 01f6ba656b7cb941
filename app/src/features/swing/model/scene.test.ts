import { SHOT_STROKE_NAMES } from '@cricket/core/dev/simulator/strokes';
import { getDistance } from '@cricket/core/math/vector';
import { simulateScene } from '../../../../test/simulateScene';
import { getBatFrame, getToe } from './batTrack';
import { createRange, findClosestPoint, getAxisPoint } from './geometry';
import { getPostureWeights } from './impactPosture';
import { getPose } from './scene';

function getBatClearance({ bat, waist, chest, head, legs }) {
  const capsules = [
    { start: waist.origin, end: getAxisPoint(chest, 0.43), radius: 0.12 },
    { start: head.origin, end: head.origin, radius: 0.12 },
    ...legs.flatMap(({ hip, knee, foot }) => [
      { start: hip, end: knee, radius: 0.08 },
      { start: knee, end: foot.origin, radius: 0.07 },
    ]),
  ];
  const batPoints = createRange(0, -0.85, 18).map((distance) => getAxisPoint(bat, distance));
  return Math.min(
    ...batPoints.flatMap((point) =>
      capsules.map(
        ({ start, end, radius }) =>
          getDistance(point, findClosestPoint(start, end, point)) - radius,
      ),
    ),
  );
}

test.each([
  ['coverDrive', 'drive'],
  ['loftedDrive', 'drive'],
  ['defence', 'block'],
  ['pull', 'pull'],
  ['cut', 'cut'],
  ['sweep', 'kneeling'],
])('a %s takes the %s posture', (stroke, postureName) => {
  const { bat, finishMs } = simulateScene(stroke);

  expect(getPostureWeights(bat, finishMs)[postureName]).toBeGreaterThan(0.9);
});

describe.each([
  ['full-size', 0.68],
  ['junior', 0.54],
])('every stroke with a %s bat', (_, sweetSpotDistanceM) => {
  const scenes = SHOT_STROKE_NAMES.map((stroke) => simulateScene(stroke, { sweetSpotDistanceM }));
  const poses = scenes.flatMap((scene) =>
    createRange(scene.startMs, scene.endMs, 80).map((timeMs) => getPose(scene, timeMs)),
  );

  test('keeps the bat outside the body', () => {
    expect(Math.min(...poses.map(getBatClearance))).toBeGreaterThan(0);
  });

  test('keeps the toe above the pitch', () => {
    expect(Math.min(...poses.map(({ bat }) => getToe(bat).z))).toBeGreaterThan(0);
  });

  test('keeps both hands within arm’s reach', () => {
    const reaches = poses.flatMap(({ arms }) =>
      arms.map((arm) => getDistance(arm.shoulder, arm.hand)),
    );

    expect(Math.max(...reaches)).toBeLessThan(0.63);
  });

  test('never slides a foot along the ground', () => {
    const slides = scenes.flatMap(({ postures: { values } }) =>
      values.slice(1).flatMap(({ feet }, index) =>
        feet
          .map(({ toe }, side) => [toe, values[index].feet[side].toe])
          .filter((toes) => toes.every(({ z }) => z < 1e-6))
          .map(([toe, previousToe]) => getDistance(toe, previousToe)),
      ),
    );

    expect(Math.max(...slides)).toBeCloseTo(0);
  });

  test('draws the bat at impact within 5 cm of the path', () => {
    const offsets = scenes.map((scene) =>
      getDistance(getToe(getPose(scene, 0).bat), getToe(getBatFrame(scene.bat, 0))),
    );

    expect(Math.max(...offsets)).toBeLessThan(0.05);
  });
});

test('the bat is interpolated between samples', () => {
  const scene = simulateScene('straightDrive');
  const sampleMs = (scene.bat.firstMs % 10) - 30;

  const [before, middle, after] = [0, 5, 10].map((offsetMs) =>
    getToe(getPose(scene, sampleMs + offsetMs).bat),
  );

  expect(getDistance(before, middle) / getDistance(before, after)).toBeCloseTo(0.5, 1);
});
