import { Picture, Skia } from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';
import { makeMutable, withDelay, withTiming } from 'react-native-reanimated';
import { simulateScene, TEST_VIEWPORT } from '../../../test/simulateScene';
import { CAMERA_PRESETS } from './drawing/camera';
import { SwingCanvas } from './SwingCanvas';
import { useSceneView } from './useSceneView';

const DRIVE = simulateScene('coverDrive');

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function Swing({ scene = DRIVE, orbit, timeMs }) {
  const viewport = { ...TEST_VIEWPORT, padding: { ...TEST_VIEWPORT.padding } };
  const view = useSceneView({ scene, hasStadium: true }, orbit, viewport);
  return <SwingCanvas {...view} timeMs={timeMs} />;
}

function runFrames() {
  act(() => jest.advanceTimersByTime(50));
}

function renderSwing() {
  const props = { orbit: makeMutable(CAMERA_PRESETS.cover), timeMs: makeMutable(0) };
  render(<Swing {...props} />);
  runFrames();
  return props;
}

function countRecordedPictures(applyChange) {
  const createRecorder = jest.spyOn(Skia, 'PictureRecorder');
  applyChange();
  runFrames();
  return createRecorder.mock.calls.length;
}

test('a new scene records both layers', () => {
  const props = renderSwing();
  const scene = simulateScene('pull');

  expect(countRecordedPictures(() => screen.rerender(<Swing {...props} scene={scene} />))).toBe(2);
});

test('a new time records only the foreground', () => {
  const { timeMs } = renderSwing();

  expect(countRecordedPictures(() => timeMs.set(10))).toBe(1);
});

test('a render with equal props records nothing', () => {
  const props = renderSwing();

  expect(countRecordedPictures(() => screen.rerender(<Swing {...props} />))).toBe(0);
});

test('a delay in playback records nothing', () => {
  const { timeMs } = renderSwing();

  expect(countRecordedPictures(() => timeMs.set(withDelay(350, withTiming(10))))).toBe(0);
});

test.each([
  [1, 0],
  [2, 1],
])('a picture with %i newer ones is disposed %i times', (newerCount, expectedCount) => {
  const { timeMs } = renderSwing();
  const [, foreground] = screen.UNSAFE_getAllByType(Picture);
  const dispose = jest.spyOn(foreground.props.picture.get(), 'dispose');

  for (let index = 1; index <= newerCount; index++) timeMs.set(index);

  expect(dispose).toHaveBeenCalledTimes(expectedCount);
});
