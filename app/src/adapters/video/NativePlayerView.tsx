import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { PROGRESS_INTERVAL_MS, type PlayerViewProps } from '../../services/VideoPlayer';

/**
 * Holds one clip. Android's default of 50 s ahead takes 62 MB of heap for each player, and with
 * nothing kept behind, each repeat of a shared clip would download it again.
 */
const BUFFER_MS = 6000;
const ANDROID_BUFFER_CONFIG = {
  minBufferMs: BUFFER_MS,
  maxBufferMs: BUFFER_MS,
  backBufferDurationMs: BUFFER_MS,
};

export function NativePlayerView({
  ref,
  uri,
  isPaused,
  rate,
  isMuted,
  resizeMode,
  onLoad,
  onSeek,
  onProgress,
  onEnd,
  onError,
}: PlayerViewProps): ReactNode {
  const videoRef = useRef<VideoRef>(null);
  // No cropStart or cropEnd: Android and iOS rebase positions differently under them.
  const source = useMemo(() => ({ uri, bufferConfig: ANDROID_BUFFER_CONFIG }), [uri]);

  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => videoRef.current?.seek(positionMs / 1000, 0),
  }));

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      rate={rate}
      muted={isMuted}
      resizeMode={resizeMode}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      preferredForwardBufferDuration={BUFFER_MS / 1000}
      // Two Android players that request audio focus pause each other.
      disableFocus
      // On iOS the library would otherwise stop the user's music, even for a muted clip.
      disableAudioSessionManagement
      onLoad={({ naturalSize }) => onLoad(naturalSize.width / naturalSize.height)}
      onSeek={() => onSeek()}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      onEnd={() => onEnd()}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
