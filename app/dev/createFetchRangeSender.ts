import type { FileRangeSender } from '../src/services/FileRangeSender';

export type ReadFile = (localPath: string) => Promise<Blob>;

/** For a browser or Node, where a `Blob` of a file is read only as it is sent. */
export function createFetchRangeSender(readFile: ReadFile): FileRangeSender {
  return async ({ url, headers, range, signal }) => {
    const body = (await readFile(range.localPath)).slice(range.start, range.end);
    return fetch(url, { method: 'PATCH', headers, body, signal }).catch(() => null);
  };
}
