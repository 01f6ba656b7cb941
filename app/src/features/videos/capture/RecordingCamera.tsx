import { useEffect, useState, type ReactNode } from 'react';
import type { CameraOutput, CameraViewProps } from '../../../services/Camera';
import { useServices } from '../../../services/Services';
import { useVideoRecorder } from '../VideoProvider';
import { CAMERA_RETRY_DELAY_MS } from './VideoRecorder';

interface RecordingCameraProps extends Pick<
  CameraViewProps,
  'position' | 'hasAudio' | 'resizeMode'
> {
  sessionId: string;
}

/** Records whenever the camera is running. After an error it closes the camera and opens it again. */
export function RecordingCamera({ sessionId, ...viewProps }: RecordingCameraProps): ReactNode {
  const { CameraView } = useServices().video.camera;
  const recorder = useVideoRecorder();
  const [output, setOutput] = useState<CameraOutput | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [rotationCount, setRotationCount] = useState(0);

  // A file keeps the orientation of its first frame, so each rotation starts another.
  useEffect(
    () => (output ? recorder.startRecording(sessionId, output) : undefined),
    [recorder, sessionId, output, rotationCount],
  );

  useEffect(() => {
    if (!hasFailed) return undefined;
    const timeout = setTimeout(() => setHasFailed(false), CAMERA_RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hasFailed]);

  if (hasFailed) return null;
  return (
    <CameraView
      {...viewProps}
      // Android reports both a start and the end of an interruption when the camera reopens.
      onReady={(readyOutput) => setOutput((currentOutput) => currentOutput ?? readyOutput)}
      onInterrupted={() => {
        setOutput(null);
        recorder.setProblem('interrupted');
      }}
      onRotated={() => setRotationCount((count) => count + 1)}
      onError={() => {
        setOutput(null);
        setHasFailed(true);
        recorder.setProblem('failed');
      }}
    />
  );
}
