import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { BehaviorSubject, firstValueFrom, Subject, timer } from 'rxjs';
import type {
  Camera,
  CameraPermissions,
  CameraPosition,
  CameraRecording,
  CameraViewProps,
} from '../../src/services/Camera';
import { FAKE_CAMERA_FPS, FakeRecording, type CloseFile } from './FakeRecording';

/** The start event follows the first frame, and carries no timestamp. */
const START_EVENT_DELAY_MS = 120;

export type PreviewProps = Pick<CameraViewProps, 'position' | 'resizeMode'>;

/** What the camera sees, and how that reaches a file. */
export interface FrameSource {
  Preview: ComponentType<PreviewProps>;
  openFile(localPath: string, position: CameraPosition, firstFrameAt: number): CloseFile;
}

export class FakeCamera implements Camera {
  /** What the user answers when asked. */
  readonly answers: CameraPermissions = { hasCamera: true, hasMicrophone: true };
  startDelayMs = 400;
  readonly isInterrupted = new BehaviorSubject(false);
  readonly errors = new Subject<void>();
  /** The latest recording. */
  recording: FakeRecording | null = null;
  private wasAsked = false;

  constructor(readonly frameSource: FrameSource) {}

  readonly CameraView = (props: CameraViewProps): ReactNode => (
    <FakeCameraView camera={this} {...props} />
  );

  getPermissions(): CameraPermissions {
    const hasCamera = this.wasAsked && this.answers.hasCamera;
    return { hasCamera, hasMicrophone: hasCamera && this.answers.hasMicrophone };
  }

  async requestPermissions(): Promise<CameraPermissions> {
    this.wasAsked = true;
    return this.getPermissions();
  }

  /** Acts as a user who grants both permissions. */
  async openSettings(): Promise<void> {
    Object.assign(this.answers, { hasCamera: true, hasMicrophone: true });
  }

  /** As on iOS, an interruption ends the recording with an error and leaves a playable file. */
  setInterrupted(isInterrupted: boolean): void {
    if (isInterrupted) this.recording?.finishRecording('failed');
    this.isInterrupted.next(isInterrupted);
  }

  raiseError(): void {
    this.recording?.finishRecording('failed');
    this.errors.next();
  }

  async startRecording(localPath: string, position: CameraPosition): Promise<CameraRecording> {
    await firstValueFrom(timer(this.startDelayMs));
    if (this.isInterrupted.value) throw new Error('startRecording requires a running camera');
    const firstFrameAt = Date.now();
    const closeFile = this.frameSource.openFile(localPath, position, firstFrameAt);
    const recording = new FakeRecording(localPath, firstFrameAt, closeFile);
    this.recording = recording;
    await firstValueFrom(timer(START_EVENT_DELAY_MS));
    return recording;
  }
}

function FakeCameraView({
  camera,
  position,
  resizeMode,
  onReady,
  onInterrupted,
  onError,
}: CameraViewProps & { camera: FakeCamera }): ReactNode {
  const reportError = useEffectEvent(() => onError());
  const reportState = useEffectEvent((isInterrupted: boolean) =>
    isInterrupted
      ? onInterrupted()
      : onReady({
          fps: FAKE_CAMERA_FPS,
          startRecording: (localPath) => camera.startRecording(localPath, position),
        }),
  );

  useEffect(() => {
    const subscription = camera.isInterrupted.subscribe((value) => reportState(value));
    subscription.add(camera.errors.subscribe(() => reportError()));
    return () => {
      subscription.unsubscribe();
      // As on Android, closing the camera finishes the recording, and a later stop rejects.
      camera.recording?.finishRecording('completed');
    };
  }, [camera]);

  return <camera.frameSource.Preview position={position} resizeMode={resizeMode} />;
}
