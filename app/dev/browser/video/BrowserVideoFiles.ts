import { hasMovieBox } from '@cricket/core/clips/hasMovieBox';
import { BlobSource, CanvasSink, Input, MP4 } from 'mediabunny';
import type { VideoFiles } from '../../../src/services/VideoFiles';

const FREE_BYTE_COUNT = 38.4e9;

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export class BrowserVideoFiles implements VideoFiles {
  isFull = false;
  private readonly cache: Promise<Cache>;
  private readonly playbackUris = new Map<string, string>();

  constructor(phoneName: string) {
    this.cache = caches.open(`${phoneName}-files`);
  }

  async writeFile(localPath: string, file: Blob): Promise<void> {
    await (await this.cache).put(`/${localPath}`, new Response(file));
  }

  /** A missing file reads as empty. */
  async readFile(localPath: string): Promise<Blob> {
    const response = await (await this.cache).match(`/${localPath}`);
    return response?.blob() ?? new Blob();
  }

  /** Cache Storage has no directories. */
  async createDirectory(): Promise<void> {}

  async deleteDirectory(path: string): Promise<void> {
    const cache = await this.cache;
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
    }
  }

  async getFreeByteCount(): Promise<number> {
    return this.isFull ? 0 : FREE_BYTE_COUNT;
  }

  async getPlayableByteCount(localPath: string): Promise<number | null> {
    const file = await this.readFile(localPath);
    const isPlayable = await hasMovieBox(
      file.size,
      async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    );
    return isPlayable ? file.size : null;
  }

  async getPlaybackUri(localPath: string): Promise<string> {
    const uri =
      this.playbackUris.get(localPath) ?? URL.createObjectURL(await this.readFile(localPath));
    this.playbackUris.set(localPath, uri);
    return uri;
  }

  async getThumbnailUri(localPath: string, timeMs: number): Promise<string> {
    const input = new Input({
      source: new BlobSource(await this.readFile(localPath)),
      formats: [MP4],
    });
    try {
      const track = await input.getPrimaryVideoTrack();
      const frame = track && (await new CanvasSink(track).getCanvas(timeMs / 1000));
      if (!frame) throw new Error(`localPath ${localPath} has no frame at timeMs ${timeMs}`);
      return (frame.canvas as HTMLCanvasElement).toDataURL('image/jpeg');
    } finally {
      input.dispose();
    }
  }
}
