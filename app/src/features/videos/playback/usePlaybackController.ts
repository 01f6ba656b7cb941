import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsInBackground } from '../../../lifecycle/useIsInBackground';
import { PlaybackController, type PlaybackOptions } from './PlaybackController';

/** `getOptions` is called once. Playback pauses when the screen or the app is hidden. */
export function usePlaybackController(getOptions: () => PlaybackOptions): PlaybackController {
  const [controller] = useState(() => new PlaybackController(getOptions()));
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (!isFocused || isInBackground) controller.setPlaying(false);
  }, [controller, isFocused, isInBackground]);
  useEffect(() => () => controller.clearTimeouts(), [controller]);

  return controller;
}
