import type { ComponentType } from 'react';

export type CameraPosition = 'back' | 'front';

export interface CameraPermissions {
  hasCamera: boolean;
  hasMicrophone: boolean;
}

/** The writing of one file. */
export interface CameraRecording {
  /** Resolves when the file is closed, which the system can do unasked. Never rejects. */
  finished: Promise<'completed' | 'failed'>;
  /** Returns 0 or NaN before the first frame and once stopped. */
  getDurationMs(): number;
  /** Can reject when the recording has already finished. */
  stopRecording(): Promise<void>;
}

/** A running camera. */
export interface CameraOutput {
  fps: number;
  /** Resolves when recording has begun, which can take over a second. See `VideoFiles` for paths. */
  startRecording(localPath: string): Promise<CameraRecording>;
}

/** `position` and `hasAudio` must not change while the view is mounted. */
export interface CameraViewProps {
  position: CameraPosition;
  /** Requires the microphone permission. */
  hasAudio: boolean;
  resizeMode: 'contain' | 'cover';
  /** Called when the camera has started, and again after each interruption. */
  onReady: (output: CameraOutput) => void;
  /** A call or another app has taken the camera or the microphone. */
  onInterrupted: () => void;
  /** The phone rests in another orientation than the one in which the current file started. */
  onRotated: () => void;
  onError: () => void;
}

export interface Camera {
  getPermissions(): CameraPermissions;
  /** Prompts at most once a launch. The microphone is asked for only with the camera. */
  requestPermissions(): Promise<CameraPermissions>;
  openSettings(): Promise<void>;
  /** Runs the camera while mounted, and fills its parent with the preview. */
  CameraView: ComponentType<CameraViewProps>;
}
