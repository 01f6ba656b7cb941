import type { VideoTiming } from '@cricket/core/clips/videoClock';
import { Table } from './Table';

type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

/** One file that this phone recorded. Its clips are computed from its shots. */
export interface Video extends VideoTiming {
  id: string;
  sessionId: string;
  /** Relative to the documents directory. */
  localPath: string;
  remoteKey: string | null;
  uploadState: UploadState;
  byteCount: number;
  fps: number;
  /** False until the file has been closed and found playable. */
  isFinished: boolean;
}

export const videosTable = new Table<Video>('videos', {
  sessionId: { type: 'string', isIndexed: true },
  localPath: { type: 'string' },
  remoteKey: { type: 'string', isOptional: true },
  uploadState: { type: 'string' },
  startedAt: { type: 'number', isIndexed: true },
  durationMs: { type: 'number' },
  byteCount: { type: 'number' },
  fps: { type: 'number' },
  isFinished: { type: 'boolean' },
});

export const VIDEO_TABLES = [videosTable];
