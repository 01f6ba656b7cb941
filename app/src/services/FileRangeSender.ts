import type { FileRange } from './MediaTransport';

interface FileRangeRequest {
  url: string;
  headers: Record<string, string>;
  range: FileRange;
  signal: AbortSignal;
}

/**
 * Sends `range` as the body of a PATCH request, without reading the rest of the file. Resolves with
 * null when no response arrives, and rejects when the file cannot be read.
 */
export type FileRangeSender = (
  request: FileRangeRequest,
) => Promise<Pick<Response, 'status' | 'headers'> | null>;
