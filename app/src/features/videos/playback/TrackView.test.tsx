import { act } from '@testing-library/react-native';
import { advanceTime, createVideoFixture } from '../../../../test/video/videoFixtures';
import { PlaybackController } from './PlaybackController';
import { TrackView } from './TrackView';

const TRACK = { video: { id: 'video', fps: 60, durationMs: 60_000 }, offsetMs: 0 };

let fixture;
let controller;

function createTrackView(uri) {
  return <TrackView controller={controller} trackIndex={0} uri={uri} onAspectRatio={() => {}} />;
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
