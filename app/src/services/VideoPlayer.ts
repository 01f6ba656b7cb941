import type { Ref } from 'react';

export const PROGRESS_INTERVAL_MS = 33;

export interface PlayerHandle {
  /** `onSeek` follows, except that it can fail to when the player is already at `positionMs`. */
  seekTo(positionMs: number): void;
}

/** The view fills its parent. Positions count from the start of the file. */
export interface PlayerViewProps {
  ref: Ref<PlayerHandle>;
  uri: string;
  isPaused: boolean;
  /** Leaving a rate other than 1 can advance the position by 100 ms, even when paused. */
  rate: number;
  isMuted: boolean;
  resizeMode: 'contain' | 'cover';
  onLoad: (aspectRatio: number) => void;
  onSeek: () => void;
  onProgress: (positionMs: number) => void;
  /** Playback has reached the end of the file. */
  onEnd: () => void;
  onError: () => void;
}
