import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { PROGRESS_INTERVAL_MS, type PlayerViewProps } from '../../services/VideoPlayer';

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
  const source = useMemo(() => ({ uri }), [uri]);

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
