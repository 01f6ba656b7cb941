import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPreviewConfig } from './previewConfig';

interface BuiltPreview {
  previewUrl: string;
  stopPreview(): Promise<void>;
}

/** Builds the preview as for production and serves it on a free port, for tests and benchmarks. */
export async function startBuiltPreview(serverUrl: string): Promise<BuiltPreview> {
  const vite = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cricket-preview-'));
  const config = {
    ...createPreviewConfig(serverUrl),
    build: { outDir: outputDirectory, minify: false },
    preview: { port: 0 },
  };
  await vite.build(config);
  const server = await vite.preview(config);
  return {
    previewUrl: server.resolvedUrls?.local[0] ?? '',
    async stopPreview() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
