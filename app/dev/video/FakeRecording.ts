import { firstValueFrom, Subject } from 'rxjs';
import type { CameraRecording } from '../../src/services/Camera';

export const FAKE_CAMERA_FPS = 60;
const FRAME_MS = 1000 / FAKE_CAMERA_FPS;
const ENCODER_LATENCY_MS = 8;

type Outcome = Awaited<CameraRecording['finished']>;

/** Closes a file whose last frame is at `durationMs`. */
export type CloseFile = (durationMs: number) => Promise<void>;

/** Reports its duration late and in whole frames, and forgets it once finished. */
export class FakeRecording implements CameraRecording {
  private readonly outcome = new Subject<Outcome>();
  readonly finished = firstValueFrom(this.outcome);
  private isRecording = true;

  constructor(
    readonly localPath: string,
    readonly firstFrameAt: number,
    private readonly closeFile: CloseFile,
  ) {}

  getDurationMs(): number {
    if (!this.isRecording) return 0;
    return Math.floor((Date.now() - this.firstFrameAt - ENCODER_LATENCY_MS) / FRAME_MS) * FRAME_MS;
  }

  async stopRecording(): Promise<void> {
    if (!this.isRecording) throw new Error('stopRecording requires an active recording');
    this.finishRecording('completed');
  }

  finishRecording(outcome: Outcome): void {
    if (!this.isRecording) return;
    this.isRecording = false;
    this.closeFile(Date.now() - this.firstFrameAt).then(
      () => this.outcome.next(outcome),
      () => this.outcome.next('failed'),
    );
  }
}
