import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia reads `globalThis.CanvasKit` when it is imported, so the app is imported afterwards.
const [CanvasKit] = await Promise.all([
  loadCanvasKit({ locateFile: () => canvasKitUrl }),
  ...[...document.fonts].map((font) => font.load()),
]);
Object.assign(globalThis, { CanvasKit });
await import('./showApp');
