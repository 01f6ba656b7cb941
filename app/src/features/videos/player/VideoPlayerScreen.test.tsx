import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createVideoFixture,
  pressControl,
} from '../../../../test/video/videoFixtures';
import { VideoPlayerScreen } from './VideoPlayerScreen';

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
});
afterEach(() => jest.useRealTimers());

async function openPlayer(params) {
  await fixture.renderElement(<VideoPlayerScreen route={{ params }} />);
  await advanceTime(200, 50);
}

async function openClip(impactOffsetsMs, shotIndex = 0, options = {}) {
  const { session, shots } = await fixture.addFilmedSession(impactOffsetsMs, options);
  await openPlayer({ sessionId: session.id, shotId: shots[shotIndex].id });
}

const getPositionMs = () => fixture.players[0].getPositionMs();

function expectPositionBetween(minMs, maxMs) {
  expect(getPositionMs()).toBeGreaterThanOrEqual(minMs);
  expect(getPositionMs()).toBeLessThanOrEqual(maxMs);
}

test('a clip plays from 2.5 s before impact', async () => {
  await openClip([10_000]);
  expectPositionBetween(7550, 7850);
});

test('a clip repeats at its end', async () => {
  await openClip([10_000]);
  await advanceTime(4200);
  expectPositionBetween(7500, 8100);
});

test('a merged clip opens at the shot that was tapped', async () => {
  await openClip([10_000, 13_000], 1);
  expectPositionBetween(11_500, 11_850);
  expect(screen.getByText('Shot 2')).toBeOnTheScreen();
});

test.each([
  ['Next frame', 60, 1000 / 60],
  ['Previous frame', 30, -1000 / 30],
])('%s moves by one frame at %d fps', async (label, fps, expectedStepMs) => {
  await openClip([10_000], 0, { video: { fps } });
  await pressControl('Pause');
  const startMs = getPositionMs();
  await pressControl(label);
  expect(getPositionMs() - startMs).toBeCloseTo(expectedStepMs);
});

test('rapid frame steps add up with one seek in flight', async () => {
  await openClip([10_000]);
  await pressControl('Pause');
  const startMs = getPositionMs();
  for (let count = 0; count < 6; count++) fireEvent.press(screen.getByLabelText('Next frame'));
  await advanceTime(200, 50);
  expect(getPositionMs() - startMs).toBeCloseTo(100);
  expect(fixture.players[0].maxPendingSeekCount).toBe(1);
});

test('0.25× plays a quarter of a second each second', async () => {
  await openClip([10_000]);
  await pressControl('0.25×');
  const startMs = getPositionMs();
  await advanceTime(1000);
  expect(getPositionMs() - startMs).toBeCloseTo(250);
});

test('a change of speed keeps the paused frame', async () => {
  await openClip([10_000]);
  await pressControl('0.5×');
  await pressControl('Pause');
  const pausedMs = getPositionMs();
  await pressControl('0.25×');
  expect(getPositionMs()).toBe(pausedMs);
});

test('plays after a seek whose event never fires', async () => {
  await openClip([10_000]);
  await pressControl('Pause');
  jest.spyOn(fixture.players[0], 'seekTo').mockImplementation(() => {});
  await pressControl('Next frame');
  await pressControl('Play');
  await advanceTime(500);
  expect(fixture.players[0].props.isPaused).toBe(false);
});

test('plays without delay after slowing down while paused', async () => {
  await openClip([10_000]);
  await pressControl('Pause');
  await pressControl('0.25×');
  fireEvent.press(screen.getByLabelText('Play'));
  expect(fixture.players[0].props.isPaused).toBe(false);
});

test('Next shot rests on the next impact while paused', async () => {
  await openClip([10_000, 30_000]);
  await pressControl('Pause');
  await pressControl('Next shot');
  expectPositionBetween(30_000, 30_017);
  expect(screen.getByText('Clip 2 of 2')).toBeOnTheScreen();
});

describe('Play all shots', () => {
  test('skips the footage between clips', async () => {
    const { session } = await fixture.addFilmedSession([10_000, 30_000]);
    await openPlayer({ sessionId: session.id });
    await advanceTime(4200);
    expectPositionBetween(27_500, 28_100);
  });

  test('continues in the next recording', async () => {
    const { session, video } = await fixture.addFilmedSession([10_000]);
    const nextVideo = await fixture.addVideo(session, { startedAt: video.startedAt + 100_000 });
    await fixture.addShot(session, nextVideo.startedAt + 5000);
    await openPlayer({ sessionId: session.id });
    await advanceTime(4400);
    expect(fixture.players[0].props.uri).toContain(nextVideo.id);
    expectPositionBetween(2550, 3300);
  });

  test('stops after the last clip', async () => {
    const { session } = await fixture.addFilmedSession([10_000]);
    await openPlayer({ sessionId: session.id });
    await advanceTime(5000);
    expectPositionBetween(11_480, 11_520);
    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  });
});

test('Try again resumes a failed video where it was', async () => {
  await openClip([10_000]);
  await pressControl('Pause');
  const pausedMs = getPositionMs();
  act(() => fixture.players[0].props.onError());
  await pressControl('Try again');
  expect(getPositionMs()).toBe(pausedMs);
});

test('Play reloads a failed video', async () => {
  await openClip([10_000]);
  await pressControl('Pause');
  act(() => fixture.players[0].props.onError());
  await pressControl('Play');
  expect(fixture.players).toMatchObject([{ props: { isPaused: false } }]);
});

test('a full recording without shots says so', async () => {
  const { session, video } = await fixture.addFilmedSession([]);
  await openPlayer({ sessionId: session.id, videoId: video.id });
  expect(screen.getByText('No shots found in this recording')).toBeOnTheScreen();
});

test('a deleted video says so', async () => {
  const session = await fixture.addSession();
  await openPlayer({ sessionId: session.id, videoId: 'deleted' });
  expect(screen.getByText(/^This video has been deleted/)).toBeOnTheScreen();
});
