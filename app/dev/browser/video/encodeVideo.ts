import { AppendOnlyStreamTarget, CanvasSource, Mp4OutputFormat, Output, Quality } from 'mediabunny';
import { firstValueFrom, timer } from 'rxjs';
import type { CameraPosition } from '../../../src/services/Camera';
import { FAKE_CAMERA_FPS, type CloseFile } from '../../video/FakeRecording';
import { NetPainter } from './NetPainter';
import { isSameState, HISTORY_DELAY_MS, type SwingHistory } from './SwingHistory';

const FRAME_MS = 1000 / FAKE_CAMERA_FPS;
/** While the batter stands still, one encoded frame lasts this many frames. */
const MAX_HELD_FRAME_COUNT = 6;
const KEY_FRAME_INTERVAL_S = 1;
const BITS_PER_SECOND = 4_000_000;
const SAVE_INTERVAL_MS = 2000;

interface EncodingJob {
  history: SwingHistory;
  position: CameraPosition;
  firstFrameAt: number;
  saveFile: (file: Blob) => Promise<void>;
}

/** Encodes frames, behind real time, until `getDurationMs` returns the length of the file. */
async function encodeFrames(
  { history, firstFrameAt }: EncodingJob,
  painter: NetPainter,
  source: CanvasSource,
  getDurationMs: () => number | null,
): Promise<void> {
  let frameIndex = 0;
  while (frameIndex * FRAME_MS <= (getDurationMs() ?? Infinity)) {
    const frameAt = firstFrameAt + frameIndex * FRAME_MS;
    if (getDurationMs() === null && frameAt > Date.now() - HISTORY_DELAY_MS) {
      await firstValueFrom(timer(FRAME_MS));
      continue;
    }
    const state = history.getBatterState(frameAt);
    const isStill = isSameState(
      state,
      history.getBatterState(frameAt + MAX_HELD_FRAME_COUNT * FRAME_MS),
    );
    const frameCount = isStill ? MAX_HELD_FRAME_COUNT : 1;
    painter.paintFrame(state);
    await source.add(frameIndex / FAKE_CAMERA_FPS, frameCount / FAKE_CAMERA_FPS);
    frameIndex += frameCount;
    // Yields to the app, which shares this thread.
    await firstValueFrom(timer(0));
  }
}

/** Writes a fragmented H.264 MP4. As on iOS, a file that is never closed plays up to its last save. */
export function startEncoding(job: EncodingJob): CloseFile {
  const chunks: BlobPart[] = [];
  const canvas = document.createElement('canvas');
  const painter = new NetPainter(canvas, job.position);
  const source = new CanvasSource(canvas, {
    codec: 'avc',
    quality: new Quality({ bitrate: BITS_PER_SECOND }),
    keyFrameInterval: KEY_FRAME_INTERVAL_S,
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'fragmented' }),
    target: new AppendOnlyStreamTarget(
      new WritableStream({ write: (chunk) => void chunks.push(chunk.slice()) }),
    ),
  });
  output.addVideoTrack(source);

  const saveChunks = (): Promise<void> => job.saveFile(new Blob(chunks, { type: 'video/mp4' }));
  const saveInterval = setInterval(saveChunks, SAVE_INTERVAL_MS);
  let finalDurationMs: number | null = null;
  const encoding = output
    .start()
    .then(() => encodeFrames(job, painter, source, () => finalDurationMs))
    .finally(() => {
      clearInterval(saveInterval);
      painter.dispose();
    });

  return async (durationMs) => {
    finalDurationMs = durationMs;
    await encoding;
    await output.finalize();
    await saveChunks();
  };
}
