import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import Video from 'react-native-video';
import { NativePlayerView } from './NativePlayerView';

jest.mock('react-native-video', () => jest.fn(() => null));

function renderPlayer(props) {
  render(<NativePlayerView uri="file:///a.mp4" {...props} />);
  return Video.mock.lastCall[0];
}

test('seeks in seconds, with no tolerance', () => {
  const ref = createRef();
  const seek = jest.fn();
  renderPlayer({ ref }).ref.current = { seek };
  ref.current.seekTo(2500);
  expect(seek).toHaveBeenCalledWith(2.5, 0);
});

test('reports progress in milliseconds', () => {
  const onProgress = jest.fn();
  renderPlayer({ onProgress }).onProgress({ currentTime: 2.5 });
  expect(onProgress).toHaveBeenCalledWith(2500);
});

test('limits the buffer in milliseconds on Android', () => {
  expect(renderPlayer().source.bufferConfig).toMatchObject({ maxBufferMs: 6000 });
});

test('limits the buffer in seconds on iOS', () => {
  expect(renderPlayer().preferredForwardBufferDuration).toBe(6);
});
