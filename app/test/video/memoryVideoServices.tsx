import { FakeCamera } from '../../dev/video/FakeCamera';
import { createSimulatedPlayers } from './simulatedPlayers';

/** Returns stand-ins for `Services.video`. As on Android, a file is playable only once closed. */
export function createMemoryVideoServices() {
  const filesByPath = new Map();
  const files = {
    filesByPath,
    freeByteCount: 10e9,
    createDirectory: async () => {},
    deleteDirectory: async (directory) => {
      for (const path of filesByPath.keys()) {
        if (path.startsWith(`${directory}/`)) filesByPath.delete(path);
      }
    },
    getFreeByteCount: async () => files.freeByteCount,
    getPlayableByteCount: async (path) => filesByPath.get(path)?.byteCount ?? null,
    getPlaybackUri: async (path) => `file:///${path}`,
    getThumbnailUri: async (path, timeMs) => `file:///${path}.${timeMs}.jpg`,
  };
  const camera = new FakeCamera({
    Preview: () => null,
    openFile(path, position, firstFrameAt) {
      const file = { position, firstFrameAt, byteCount: null };
      filesByPath.set(path, file);
      return async (durationMs) => {
        file.byteCount = 1000 * durationMs;
      };
    },
  });
  return { files, camera, ...createSimulatedPlayers() };
}
