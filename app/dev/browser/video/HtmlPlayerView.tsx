import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { PROGRESS_INTERVAL_MS, type PlayerViewProps } from '../../../src/services/VideoPlayer';

const RATE_CHANGE_JUMP_S = 0.1;

/** A `<video>` element with the behaviour of react-native-video on iOS. */
export function HtmlPlayerView({
  ref,
  uri,
  isPaused,
  rate,
  resizeMode,
  onLoad,
  onSeek,
  onProgress,
  onEnd,
  onError,
}: PlayerViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportProgress = useEffectEvent((positionMs: number) => onProgress(positionMs));

  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      const video = videoRef.current;
      // A seek to the current position fires no event.
      if (video && Math.abs(video.currentTime * 1000 - positionMs) >= 1) {
        video.currentTime = positionMs / 1000;
      }
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!video || video.playbackRate === rate) return;
    // Leaving a rate other than 1 moves the position, even when paused.
    if (video.playbackRate !== 1) video.currentTime += RATE_CHANGE_JUMP_S;
    video.defaultPlaybackRate = rate;
    video.playbackRate = rate;
  }, [rate]);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || isPaused) return undefined;
    // `play` rejects when `pause` follows at once. Other failures arrive as an error event.
    video.play().catch(() => undefined);
    const interval = setInterval(
      () => reportProgress(video.currentTime * 1000),
      PROGRESS_INTERVAL_MS,
    );
    return () => {
      clearInterval(interval);
      video.pause();
    };
  }, [isPaused]);

  return (
    <video
      ref={videoRef}
      src={uri}
      muted
      playsInline
      preload="auto"
      onLoadedData={({ currentTarget }) =>
        onLoad(currentTarget.videoWidth / currentTarget.videoHeight)
      }
      onSeeked={() => onSeek()}
      onEnded={() => onEnd()}
      onError={() => onError()}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: resizeMode }}
    />
  );
}
