import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../services/Services';
import type { PlayerHandle, PlayerViewProps } from '../../../services/VideoPlayer';
import { Button } from '../../../ui/Button';
import { Spinner } from '../../../ui/Spinner';
import { Column } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { OVERLAY_COLORS, OverlayTheme } from '../OverlayTheme';
import type { PlaybackController } from './PlaybackController';
import { useRenewedUri, type VideoSource } from './useRenewedUri';

interface TrackViewProps extends VideoSource, Pick<PlayerViewProps, 'resizeMode' | 'isMuted'> {
  controller: PlaybackController;
  trackIndex: number;
  /** For screen readers. */
  label: string;
  onAspectRatio: (aspectRatio: number) => void;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** The picture of one track. Its `key` must change with the track's video. */
export function TrackView({
  controller,
  trackIndex,
  label,
  resizeMode,
  isMuted,
  onAspectRatio,
  children,
  ...source
}: TrackViewProps): ReactNode {
  const { PlayerView } = useServices().video;
  // Stays true while the player reloads from a new URL, so that no spinner appears.
  const [hasPicture, setHasPicture] = useState(false);
  const { uri, handleError } = useRenewedUri(source, () => {
    setHasPicture(false);
    controller.handleError(trackIndex);
  });
  const playerRef = useRef<PlayerHandle>(null);
  const { status, seekTarget } = useStore(controller.store, ({ players }) => players[trackIndex]);
  const isRunning = useStore(controller.store, (state) => state.isRunning);
  const rate = useStore(controller.store, (state) => state.rate);

  // A new source reports position 0 until its first seek.
  useEffect(() => controller.handleSourceChange(trackIndex), [controller, trackIndex, uri]);

  // An effect, so that the player is paused before it seeks.
  useEffect(() => {
    if (seekTarget) playerRef.current?.seekTo(seekTarget.positionMs);
  }, [seekTarget]);

  return (
    <View style={styles.frame}>
      {status !== 'failed' && (
        <View role="img" accessible aria-label={label} style={StyleSheet.absoluteFill}>
          <PlayerView
            ref={playerRef}
            uri={uri}
            isPaused={!isRunning}
            rate={rate}
            isMuted={isMuted || rate !== 1}
            resizeMode={resizeMode}
            onLoad={(aspectRatio) => {
              // Android can report a size of 0 × 0.
              if (aspectRatio > 0) onAspectRatio(aspectRatio);
              setHasPicture(true);
              controller.handleLoad(trackIndex);
            }}
            onSeek={() => controller.handleSeek(trackIndex)}
            onProgress={(positionMs) => controller.handleProgress(trackIndex, positionMs)}
            onEnd={() => controller.handleEnd()}
            onError={handleError}
          />
        </View>
      )}
      <OverlayTheme>
        {status === 'loading' && !hasPicture && <Spinner label="Loading video" />}
        {status === 'failed' && (
          <Column align="center" style={styles.failure}>
            <Text
              role="alert"
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              This video couldn’t be played
            </Text>
            <Button
              variant="link"
              title="Try again"
              onPress={() => controller.reloadFailedPlayers()}
            />
          </Column>
        )}
        {children}
      </OverlayTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.surface,
  },
  failure: { padding: SPACING.md, paddingTop: SPACING.xl },
});
