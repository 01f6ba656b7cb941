import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsInBackground } from '../../../lifecycle/useIsInBackground';
import type { CameraPosition } from '../../../services/Camera';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { LiveBadge } from '../../../ui/LiveBadge';
import { Spinner } from '../../../ui/Spinner';
import { Column } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { RADII, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { OVERLAY_COLORS, OverlayTheme } from '../OverlayTheme';
import { useVideoRecorder } from '../VideoProvider';
import { RecordingCamera } from './RecordingCamera';

const EXPANDED_HEIGHT_FRACTION = 0.32;

interface CameraPreviewProps {
  sessionId: string;
  hasAudio: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function CameraPreview({
  sessionId,
  hasAudio,
  isExpanded,
  onPress,
}: CameraPreviewProps): ReactNode {
  const recorder = useVideoRecorder();
  const isInBackground = useIsInBackground();
  const expandedHeight = EXPANDED_HEIGHT_FRACTION * useWindowDimensions().height;
  const [position, setPosition] = useState<CameraPosition>('back');
  const otherPosition = position === 'back' ? 'front' : 'back';

  useEffect(() => {
    if (isInBackground) recorder.setProblem('interrupted');
  }, [recorder, isInBackground]);
  useEffect(() => () => recorder.setProblem(null), [recorder]);

  return (
    <View style={[styles.frame, isExpanded && { width: '100%', height: expandedHeight }]}>
      <OverlayTheme>
        <View style={StyleSheet.absoluteFill}>
          <Column flex={1}>
            <Touchable
              label={isExpanded ? 'Shrink camera preview' : 'Enlarge camera preview'}
              onPress={onPress}
              style={StyleSheet.absoluteFill}
            >
              {!isInBackground && (
                <RecordingCamera
                  key={`${position}-${hasAudio}`}
                  sessionId={sessionId}
                  position={position}
                  hasAudio={hasAudio}
                  resizeMode={isExpanded ? 'contain' : 'cover'}
                />
              )}
            </Touchable>
            <RecordingStatus />
          </Column>
          {isExpanded && (
            <Text
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.hint}
            >
              Keep the feet and a raised bat in view
            </Text>
          )}
        </View>
        {isExpanded && (
          <View style={styles.switchButton}>
            <IconButton
              icon={SwitchCamera}
              label={`Use ${otherPosition} camera`}
              background="scrim"
              onPress={() => setPosition(otherPosition)}
            />
          </View>
        )}
      </OverlayTheme>
    </View>
  );
}

function RecordingStatus(): ReactNode {
  const { isRecording, problem } = useStore(useVideoRecorder().store);
  if (isRecording)
    return (
      <View style={styles.badge}>
        <LiveBadge text="Rec" />
      </View>
    );
  return (
    <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.scrim]}>
      {problem ? (
        <Icon source={VideoOff} />
      ) : (
        <Spinner label="Starting camera" size="small" color={OVERLAY_COLORS.textPrimary} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 104,
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.surfaceRaised,
  },
  hint: { padding: 6 },
  scrim: { pointerEvents: 'none', backgroundColor: OVERLAY_COLORS.scrim },
  badge: { pointerEvents: 'none', position: 'absolute', top: 6, left: 6 },
  switchButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
