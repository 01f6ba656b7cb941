/** Paths are relative to the documents directory, whose own path changes when iOS updates the app. */
export interface VideoFiles {
  /** Creates missing parents too. Rejects when `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** Deletes the contents too. Does nothing when `path` does not exist. */
  deleteDirectory(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** Returns null for a file that is missing or that no player could open. */
  getPlayableByteCount(localPath: string): Promise<number | null>;
  getPlaybackUri(localPath: string): Promise<string>;
  /** Returns a picture of the key frame nearest `timeMs`, which is cached beside the video. */
  getThumbnailUri(localPath: string, timeMs: number, signal: AbortSignal): Promise<string>;
}
