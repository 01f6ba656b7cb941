/** The bytes of a file from `start` up to, but excluding, `end`. */
export interface FileRange {
  localPath: string;
  start: number;
  end: number;
}

export interface UploadChunk {
  uploadId: string;
  range: FileRange;
  signal: AbortSignal;
}

/** Carries video bytes to and from the backend. */
export interface MediaTransport {
  /**
   * Resolves with the upload's new offset. Rejects with an `ApiError`, unless the cause is that
   * the file cannot be read.
   */
  sendChunk(chunk: UploadChunk, accessToken: string): Promise<number>;
  resolveSignedPath(signedPath: string): string;
}
