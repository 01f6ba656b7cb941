import { MAX_VIDEO_BYTE_COUNT } from '@cricket/core/limits';
import { useRef, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as NativeCamera,
  CommonResolutions,
  useVideoOutput,
  VisionCamera,
  type CameraVideoOutput,
  type Constraint,
} from 'react-native-vision-camera';
import { firstValueFrom, ReplaySubject } from 'rxjs';
import type {
  Camera,
  CameraPermissions,
  CameraRecording,
  CameraViewProps,
} from '../../services/Camera';
import { toAbsolutePath } from './blobUtilVideoFiles';

const DEFAULT_FPS = 30;
const BITS_PER_SECOND = 10_000_000;
/** Leaves room for the index that is written when the file is closed. */
const MAX_FILE_BYTE_COUNT = 0.98 * MAX_VIDEO_BYTE_COUNT;

/** In order of priority. Stabilisation delays frames by up to a second, which would skew the clock. */
const CONSTRAINTS: Constraint[] = [
  { videoStabilizationMode: 'off' },
  { previewStabilizationMode: 'off' },
  { fps: 60 },
];

async function startRecording(
  output: CameraVideoOutput,
  localPath: string,
): Promise<CameraRecording> {
  // iOS defaults to HEVC, which some Android phones cannot play.
  await output.setOutputSettings({ codec: 'h264' });
  const recorder = await output.createRecorder({
    filePath: toAbsolutePath(localPath),
    maxFileSize: MAX_FILE_BYTE_COUNT,
  });
  const outcome = new ReplaySubject<'completed' | 'failed'>();
  await recorder.startRecording(
    () => outcome.next('completed'),
    () => outcome.next('failed'),
  );
  // These closures keep `recorder` reachable. Android ends a recording that is garbage-collected.
  return {
    finished: firstValueFrom(outcome),
    getDurationMs: () => recorder.recordedDuration * 1000,
    stopRecording: () => recorder.stopRecording(),
  };
}

function CameraView({
  position,
  hasAudio,
  resizeMode,
  onReady,
  onInterrupted,
  onError,
}: CameraViewProps): ReactNode {
  const selectedFps = useRef(DEFAULT_FPS);
  const output = useVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    targetBitRate: BITS_PER_SECOND,
    enableAudio: hasAudio,
    fileType: 'mp4',
  });

  function reportReady(): void {
    onReady({
      fps: selectedFps.current,
      startRecording: (localPath) => startRecording(output, localPath),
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
