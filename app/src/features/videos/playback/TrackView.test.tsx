import { SIGNED_URL_LIFETIME_MS } from '@cricket/core/media/sharingRules';
import { act, screen } from '@testing-library/react-native';
import { advanceTime, createVideoFixture } from '../../../../test/video/videoFixtures';
import { PlaybackController } from './PlaybackController';
import { TrackView } from './TrackView';

const TRACK = { video: { id: 'video', fps: 60, durationMs: 60_000 }, offsetMs: 0 };

let fixture;
let controller;

function createTrackView(uri, renewUri) {
  return (
    <TrackView
      controller={controller}
      trackIndex={0}
      uri={uri}
      renewUri={renewUri}
      onAspectRatio={() => {}}
    />
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
  fixture.playerDelays.push({ loadDelayMs: 80 });
  controller = new PlaybackController({
    timelines: [{ startMs: 0, endMs: 60_000, tracks: [TRACK] }],
    timelineIndex: 0,
    timeMs: 20_000,
    isPlaying: true,
    endAction: 'loop',
  });
  await fixture.renderElement(createTrackView('first.mp4'));
  await advanceTime(1000);
});
afterEach(() => jest.useRealTimers());

test('a new uri continues playing from the same position', async () => {
  const positionMs = fixture.players[0].getPositionMs();
  await fixture.replaceElement(createTrackView('second.mp4'));
  await advanceTime(50, 10);
  expect(fixture.players[0].props.isPaused).toBe(false);
  expect(Math.abs(fixture.players[0].getPositionMs() - positionMs)).toBeLessThan(100);
});

test('a new uri reloads a failed player', async () => {
  act(() => fixture.players[0].props.onError());
  await fixture.replaceElement(createTrackView('second.mp4'));
  expect(fixture.players[0].props).toMatchObject({ uri: 'second.mp4', isPaused: false });
});

describe('a signed URL', () => {
  const FAILURE_MESSAGE = 'This video couldn’t be played';
  let renewUri;

  const reportError = () => act(async () => fixture.players[0].props.onError());

  beforeEach(() => {
    renewUri = jest.fn(async () => 'renewed.mp4');
    return fixture.replaceElement(createTrackView('first.mp4', renewUri));
  });

  test('stays in use when a refetch brings another', async () => {
    await fixture.replaceElement(createTrackView('second.mp4', renewUri));
    expect(fixture.players[0].props.uri).toBe('first.mp4');
  });

  test('is renewed before it expires', async () => {
    act(() => controller.setPlaying(false));
    await advanceTime(SIGNED_URL_LIFETIME_MS - 60_000, 60_000);
    expect(fixture.players[0].props.uri).toBe('renewed.mp4');
  });

  test('is renewed after an error, without a failure message', async () => {
    await reportError();
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    await advanceTime(200, 10);
    expect(fixture.players[0].props).toMatchObject({ uri: 'renewed.mp4', isPaused: false });
  });

  test('is not reloaded by a renewal that extends it', async () => {
    renewUri.mockResolvedValue('first.mp4');
    act(() => controller.setPlaying(false));
    await advanceTime(1000);
    const { seekCount } = fixture.players[0];
    await advanceTime(SIGNED_URL_LIFETIME_MS, 60_000);
    expect(renewUri).toHaveBeenCalled();
    expect(fixture.players[0].seekCount).toBe(seekCount);
  });

  test('is replaced without a spinner', async () => {
    await reportError();
    expect(screen.queryByLabelText('Loading video')).toBeNull();
  });

  test('fails on an error when it has not expired', async () => {
    renewUri.mockResolvedValue('first.mp4');
    await reportError();
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  test('fails when the renewed URL fails too', async () => {
    await reportError();
    await reportError();
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  test('fails when the server refuses to renew it', async () => {
    renewUri.mockRejectedValue(new Error('notFound'));
    await reportError();
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });
});
