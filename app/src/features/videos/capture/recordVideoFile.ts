import { CLIP_LEAD_OUT_MS } from '@cricket/core/clips/cutClips';
import { addDurationSample, type VideoTiming } from '@cricket/core/clips/videoClock';
import type { Database } from '@nozbe/watermelondb';
import {
  debounceTime,
  distinctUntilChanged,
  exhaustMap,
  interval,
  map,
  merge,
  retry,
  skip,
  switchMap,
  take,
  timer,
  type Observable,
} from 'rxjs';
import { observeSession } from '../../../database/sessionReads';
import type { Video } from '../../../database/videoTables';
import { updateVideo } from '../../../database/videoWrites';
import type { CameraRecording } from '../../../services/Camera';

/** Not a multiple of a frame's duration, so some sample falls just after a frame is written. */
const SAMPLE_INTERVAL_MS = 97;
const CHECKPOINT_INTERVAL_MS = 2000;
/** On Android, a file that is open when the app is killed can be lost. Short files bound that loss. */
const TARGET_FILE_DURATION_MS = 10 * 60_000;
/** Android's thumbnail module overflows a 32-bit microsecond count at 35.8 minutes. */
const MAX_FILE_DURATION_MS = 30 * 60_000;

/** Emits when a file is long enough: at the end of a clip, when the next ball is furthest away. */
function observeRollover(database: Database, sessionId: string): Observable<unknown> {
  const nextClipEnd = observeSession(database, sessionId).pipe(
    map((session) => session?.summary.shotCount),
    distinctUntilChanged(),
    skip(1),
    debounceTime(CLIP_LEAD_OUT_MS),
  );
  return merge(
    timer(TARGET_FILE_DURATION_MS).pipe(switchMap(() => nextClipEnd)),
    timer(MAX_FILE_DURATION_MS),
  );
}

/**
 * Keeps the timing of `video` up to date until `recording` finishes, and stops it on `stopRequest`
 * or when the file is long enough. `interrupted` means that the system ended it.
 */
export async function recordVideoFile(
  database: Database,
  video: Video,
  recording: CameraRecording,
  stopRequest: Observable<unknown>,
): Promise<'stopped' | 'interrupted' | 'failed'> {
  let timing: VideoTiming = { startedAt: video.startedAt, durationMs: 0 };
  let isStopRequested = false;

  function sampleDuration(): void {
    timing = addDurationSample(timing, recording.getDurationMs(), Date.now());
  }

  function stopRecording(): void {
    isStopRequested = true;
    // The duration cannot be read after the stop.
    sampleDuration();
    // A rejection means that the system finished the recording first.
    recording.stopRecording().catch(() => undefined);
  }

  const subscriptions = [
    interval(SAMPLE_INTERVAL_MS).subscribe(sampleDuration),
    interval(CHECKPOINT_INTERVAL_MS)
      .pipe(
        exhaustMap(() => updateVideo(database, video.id, timing)),
        retry(),
      )
      .subscribe(),
    merge(stopRequest, observeRollover(database, video.sessionId))
      .pipe(take(1))
      .subscribe(stopRecording),
  ];
  const outcome = await recording.finished;
  for (const subscription of subscriptions) subscription.unsubscribe();
  await updateVideo(database, video.id, timing);

  if (isStopRequested) return 'stopped';
  return outcome === 'failed' ? 'failed' : 'interrupted';
}
