import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createVideoFixture,
  pressControl,
} from '../../../../test/video/videoFixtures';
import { CompareClipsScreen } from './CompareClipsScreen';

const TWO_FRAMES_MS = 2000 / 60;
const IMPACTS_MS = [10_007, 41_260];

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
});
afterEach(() => jest.useRealTimers());

/** Compares shots of two sessions. The second player is much the slower to load and seek. */
async function openCompare({ startDelayMs = 0, params = [], user } = {}) {
  const references = [];
  for (const [index, impactMs] of IMPACTS_MS.entries()) {
    const { session, shots } = await fixture.addFilmedSession([impactMs], {
      params: [params[index]],
    });
    references.push({ sessionId: session.id, shotId: shots[0].id });
  }
  const [first, second] = references;
  fixture.playerDelays.push({}, { loadDelayMs: 200, seekDelayMs: 150, startDelayMs });
  await fixture.renderElement(<CompareClipsScreen route={{ params: { first, second } }} />, user);
  await advanceTime(500, 50);
}

function rewindToStart() {
  const slider = screen.getByRole('adjustable');
  for (let count = 0; count < 20; count++) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }
}

function getTimesFromImpactMs() {
  return IMPACTS_MS.map((impactMs, index) => fixture.players[index].getPositionMs() - impactMs);
}

function getDriftMs() {
  const [firstMs, secondMs] = getTimesFromImpactMs();
  return Math.abs(firstMs - secondMs);
}

test('opens with both clips at impact', async () => {
  await openCompare();
  expect(Math.max(...getTimesFromImpactMs().map(Math.abs))).toBeLessThanOrEqual(TWO_FRAMES_MS / 2);
});

test.each([
  [['Play']],
  [['Play', 'Pause']],
  [['Next frame', 'Next frame', 'Previous frame']],
  [['Play', '0.5×', '0.25×']],
  [['0.25×', 'Play', '1×', 'Pause']],
])('stays within 2 frames after %j', async (labels) => {
  await openCompare();
  for (const label of labels) {
    await pressControl(label);
    expect(getDriftMs()).toBeLessThanOrEqual(TWO_FRAMES_MS);
  }
});

test('the faster player waits for the slower one to seek', async () => {
  await openCompare();
  rewindToStart();
  fireEvent.press(screen.getByLabelText('Play'));
  await advanceTime(100, 25);
  expect(fixture.players.map(({ props }) => props.isPaused)).toEqual([true, true]);
  await advanceTime(300, 25);
  expect(fixture.players.map(({ props }) => props.isPaused)).toEqual([false, false]);
});

test('realigns after one player stalls', async () => {
  await openCompare();
  rewindToStart();
  await pressControl('Play');
  fixture.players[1].stallFor(300);
  await advanceTime(900, 25);
  expect(getDriftMs()).toBeLessThanOrEqual(TWO_FRAMES_MS);
});

test('compensates for a player that always starts late', async () => {
  await openCompare({ startDelayMs: 70 });
  rewindToStart();
  await pressControl('Play');
  await advanceTime(600, 25);
  const { seekCount } = fixture.players[1];
  await advanceTime(700, 25);
  expect(getDriftMs()).toBeLessThanOrEqual(TWO_FRAMES_MS);
  expect(fixture.players[1].seekCount).toBe(seekCount);
});

test('lists 11 differences', async () => {
  await openCompare({ params: [{ impactFaceAngle: 24 }, { impactFaceAngle: 40 }] });
  expect(screen.getAllByRole('listitem')).toHaveLength(11);
  expect(screen.getByLabelText('Face angle: 24° against 40°, difference −16°')).toBeOnTheScreen();
});

test('a difference in mph matches the rounded values beside it', async () => {
  await openCompare({
    params: [{ maxBatSpeed: 104 }, { maxBatSpeed: 90.7 }],
    user: { speedUnit: 'mph' },
  });
  expect(
    screen.getByLabelText('Max bat speed: 65 against 56, difference +9 mph'),
  ).toBeOnTheScreen();
});

test('swapping sides reverses the differences', async () => {
  await openCompare({ params: [{ powerIndex: 82 }, { powerIndex: 66 }] });
  await pressControl('Swap sides');
  expect(screen.getByLabelText('Power index: 66 against 82, difference −16')).toBeOnTheScreen();
});
