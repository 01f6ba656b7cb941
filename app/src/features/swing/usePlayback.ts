import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { Scene } from './model/scene';

export const PLAYBACK_RATES = [1, 0.25];
const DEFAULT_RATE = 0.25;
const IMPACT_MS = 0;
const RETURN_TO_IMPACT = { delayMs: 350, durationMs: 450 };

export interface Playback {
  /** The playhead, counted from impact. Setting it pauses playback. */
  timeMs: SharedValue<number>;
  isPlaying: SharedValue<boolean>;
  rate: number;
  changeRate: (rate: number) => void;
  startPlayback: () => void;
  pausePlayback: () => void;
}

/**
 * Plays each new `scene` once and rests on impact. Nothing plays by itself under reduced motion or
 * while the screen is covered.
 */
export function usePlayback(scene: Scene): Playback {
  const { startMs, endMs } = scene;
  const isFocused = useIsFocused();
  const shouldAutoplay = !useReducedMotion() && isFocused;
  const timeMs = useSharedValue(shouldAutoplay ? startMs : IMPACT_MS);
  const isPlaying = useSharedValue(false);
  const isReturningToImpact = useSharedValue(false);
  const [rate, setRate] = useState(DEFAULT_RATE);

  function playFrom(fromMs: number, playbackRate: number): void {
    const timing = { duration: (endMs - fromMs) / playbackRate, easing: Easing.linear };
    timeMs.set(fromMs);
    isPlaying.set(true);
    timeMs.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(endMs, timing, (isFinished) => {
          isPlaying.set(false);
          isReturningToImpact.set(Boolean(isFinished));
        }),
        withDelay(
          RETURN_TO_IMPACT.delayMs,
          withTiming(IMPACT_MS, { duration: RETURN_TO_IMPACT.durationMs }, () =>
            isReturningToImpact.set(false),
          ),
        ),
      ),
    );
  }

  function startPlayback(): void {
    const currentMs = timeMs.get();
    const shouldRestart =
      isReturningToImpact.get() || currentMs === IMPACT_MS || currentMs >= endMs;
    playFrom(shouldRestart ? startMs : currentMs, rate);
  }

  function pausePlayback(): void {
    cancelAnimation(timeMs);
  }

  function changeRate(newRate: number): void {
    setRate(newRate);
    if (isPlaying.get()) playFrom(timeMs.get(), newRate);
  }

  const resetPlayhead = useEffectEvent(() => {
    if (shouldAutoplay) playFrom(startMs, rate);
    else timeMs.set(IMPACT_MS);
  });
  useEffect(() => resetPlayhead(), [scene, isFocused]);

  return { timeMs, isPlaying, rate, changeRate, startPlayback, pausePlayback };
}
