import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** `.web.js` comes first for the libraries' own browser files. The app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(@shopify\/)?react-native-(reanimated|worklets|gesture-handler|skia|keyboard-controller)\//;
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\b|with(Timing|Spring|Decay)/;

function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: /\.(js|tsx?)$/, code: WORKLET_CODE_PATTERN },
      async handler(code, filename) {
        if (filename.includes('node_modules') && !WORKLET_LIBRARY_PATTERN.test(filename))
          return null;
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ command }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(command === 'serve'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    server: { host: '127.0.0.1' },
    optimizeDeps: {
      rolldownOptions: {
        transform: { define },
        resolve: { extensions: EXTENSIONS },
        plugins: [createWorkletsPlugin()],
        moduleTypes,
      },
    },
    build: {
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map((page) => path.join(import.meta.dirname, page)),
        moduleTypes,
      },
    },
  };
});
