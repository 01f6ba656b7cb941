import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as NativeCamera,
  CommonResolutions,
  useOrientation,
  useVideoOutput,
  VisionCamera,
  type CameraOrientation,
  type Constraint,
} from 'react-native-vision-camera';
import type { Camera, CameraPermissions, CameraViewProps } from '../../services/Camera';
import { startNativeRecording } from './startNativeRecording';

const DEFAULT_FPS = 30;
const BITS_PER_SECOND = 10_000_000;
/** An orientation must last this long to count, so that carrying the phone starts no new files. */
const ROTATION_DELAY_MS = 2000;

/** In order of priority. Stabilisation delays frames by up to a second, which would skew the clock. */
const CONSTRAINTS: Constraint[] = [
  { videoStabilizationMode: 'off' },
  { previewStabilizationMode: 'off' },
  { fps: 60 },
];

function CameraView({
  position,
  hasAudio,
  resizeMode,
  onReady,
  onInterrupted,
  onRotated,
  onError,
}: CameraViewProps): ReactNode {
  const selectedFps = useRef(DEFAULT_FPS);
  const output = useVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    targetBitRate: BITS_PER_SECOND,
    enableAudio: hasAudio,
    fileType: 'mp4',
  });

  const orientation = useOrientation('device');
  const fileOrientation = useRef<CameraOrientation>(null);
  const reportRotation = useEffectEvent(() => {
    if (fileOrientation.current && fileOrientation.current !== output.outputOrientation)
      onRotated();
  });
  useEffect(() => {
    const timeout = setTimeout(() => reportRotation(), ROTATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [orientation]);

  function reportReady(): void {
    onReady({
      fps: selectedFps.current,
      startRecording(localPath) {
        fileOrientation.current = output.outputOrientation;
        return startNativeRecording(output, localPath);
      },
    });
  }

  return (
    <NativeCamera
      isActive
      device={position}
      outputs={[output]}
      constraints={CONSTRAINTS}
      // A mirrored front camera would show a right-hander as a left-hander.
      mirrorMode="off"
      // Android's default SurfaceView ignores the parent's rounded corners.
      implementationMode="compatible"
      resizeMode={resizeMode}
      // Spoken announcements play while recording.
      allowBackgroundAudioPlayback
      onSessionConfigSelected={({ selectedFPS }) => {
        selectedFps.current = selectedFPS ?? DEFAULT_FPS;
      }}
      onStarted={reportReady}
      onInterruptionStarted={() => onInterrupted()}
      onInterruptionEnded={reportReady}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

function getPermissions(): CameraPermissions {
  return {
    hasCamera: VisionCamera.cameraPermissionStatus === 'authorized',
    hasMicrophone: VisionCamera.microphonePermissionStatus === 'authorized',
  };
}

async function promptForPermissions(): Promise<void> {
  const { hasCamera, hasMicrophone } = getPermissions();
  const isCameraGranted = hasCamera || (await VisionCamera.requestCameraPermission());
  if (isCameraGranted && !hasMicrophone) await VisionCamera.requestMicrophonePermission();
}

export function createVisionCamera(): Camera {
  let prompts: Promise<void> | undefined;
  return {
    getPermissions,
    async requestPermissions() {
      // Android would prompt again straight after a refusal, and treat a second one as permanent.
      await (prompts ??= promptForPermissions());
      return getPermissions();
    },
    openSettings: () => Linking.openSettings(),
    CameraView,
  };
}
