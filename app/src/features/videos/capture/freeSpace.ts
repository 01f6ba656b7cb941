import { exhaustMap, filter, interval, retry, type Observable } from 'rxjs';
import type { VideoFiles } from '../../../services/VideoFiles';

/** Video never takes this last part of the storage, so shots can still be saved. */
const RESERVED_BYTE_COUNT = 200_000_000;
/** Larger than the reserve, so a nearly full phone does not record a series of tiny files. */
const MIN_START_BYTE_COUNT = 300_000_000;
const CHECK_INTERVAL_MS = 5000;

export async function hasSpaceToRecord(files: VideoFiles): Promise<boolean> {
  return (await files.getFreeByteCount()) >= MIN_START_BYTE_COUNT;
}

export function observeLowStorage(files: VideoFiles): Observable<unknown> {
  return interval(CHECK_INTERVAL_MS).pipe(
    exhaustMap(() => files.getFreeByteCount()),
    retry(),
    filter((freeByteCount) => freeByteCount < RESERVED_BYTE_COUNT),
  );
}
