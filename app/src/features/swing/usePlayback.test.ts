import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { usePlayback } from './usePlayback';

/** Lasts 3,200 ms at the default rate. */
const SCENE = { startMs: -400, endMs: 400 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function playFor(durationMs) {
  const { result } = renderHook(() => usePlayback(SCENE), { wrapper: NavigationContainer });
  advanceTime(durationMs);
  return result.current;
}

test('a new scene plays at a quarter of real speed', () => {
  expect(playFor(800).timeMs.get()).toBeCloseTo(-200, -1);
});

test('the playhead comes to rest on impact', () => {
  expect(playFor(5000).timeMs.get()).toBe(0);
});

test('no frame is requested at rest', () => {
  playFor(5000);

  expect(jest.getTimerCount()).toBe(0);
});

test('pausing holds the playhead', () => {
  const playback = playFor(800);

  act(() => playback.pausePlayback());
  advanceTime(5000);

  expect(playback.timeMs.get()).toBeCloseTo(-200, -1);
});

test.each([
  ['pausing', (playback) => playback.pausePlayback()],
  ['scrubbing', (playback) => playback.timeMs.set(100)],
])('%s ends the playing state', (_, interruptPlayback) => {
  const playback = playFor(800);

  act(() => interruptPlayback(playback));

  expect(playback.isPlaying.get()).toBe(false);
});

test('playing resumes from a scrubbed position', () => {
  const playback = playFor(3700);
  playback.timeMs.set(100);

  act(() => playback.startPlayback());

  expect(playback.timeMs.get()).toBeCloseTo(100);
});

test('playing during the return to impact restarts the swing', () => {
  const playback = playFor(3700);

  act(() => playback.startPlayback());

  expect(playback.timeMs.get()).toBeCloseTo(SCENE.startMs);
});

test('a new rate applies from the current position', () => {
  const playback = playFor(800);

  act(() => playback.changeRate(1));
  advanceTime(400);

  expect(playback.timeMs.get()).toBeCloseTo(200, -1);
});
