import path from 'node:path';
import type { InlineConfig } from 'vite';

/** Returns the Vite configuration of a preview that reaches `serverUrl` at `/api`. */
export function createPreviewConfig(serverUrl: string): InlineConfig {
  return {
    configFile: path.join(__dirname, '../app/dev/browser/vite.config.mts'),
    logLevel: 'error',
    server: {
      proxy: {
        '/api/': { target: serverUrl, ws: true, rewrite: (url) => url.replace('/api', '') },
      },
    },
  };
}
