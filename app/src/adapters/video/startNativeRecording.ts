import { MAX_VIDEO_BYTE_COUNT } from '@cricket/core/limits';
import type { CameraVideoOutput } from 'react-native-vision-camera';
import { firstValueFrom, race, ReplaySubject, timeout } from 'rxjs';
import type { CameraRecording } from '../../services/Camera';
import { toAbsolutePath } from './blobUtilVideoFiles';

/** Leaves room for the index that is written when the file is closed. */
const MAX_FILE_BYTE_COUNT = 0.98 * MAX_VIDEO_BYTE_COUNT;
const START_TIMEOUT_MS = 8000;

export async function startNativeRecording(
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
  const started = recorder.startRecording(
    () => outcome.next('completed'),
    () => outcome.next('failed'),
  );
  try {
    // On Android, `started` never settles when the camera closes before the first frame.
    await firstValueFrom(race(started, outcome).pipe(timeout(START_TIMEOUT_MS)));
  } catch (error) {
    // A start that is still pending would make the next one fail. A rejection means that none is.
    await recorder.stopRecording().catch(() => undefined);
    throw error;
  }
  // These closures keep `recorder` reachable. Android ends a recording that is garbage-collected.
  return {
    finished: firstValueFrom(outcome),
    getDurationMs: () => recorder.recordedDuration * 1000,
    stopRecording: () => recorder.stopRecording(),
  };
}
