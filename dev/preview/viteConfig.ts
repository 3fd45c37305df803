import { transformAsync } from '@babel/core';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import { PROJECT_DIRECTORY } from '../launcher/environment';

/** Libraries ship their own web builds under these extensions; the project has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const MODULE_TYPES = { '.js': 'jsx' } as const;
const WORKLET_PATTERN =
  /react-native-(reanimated|gesture-handler)|['"]worklet['"]/;

/** Applies the Babel plugin that Metro applies, to the files that can hold a worklet. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    if (
      !filename.startsWith(path.join(PROJECT_DIRECTORY, 'src')) ||
      !WORKLET_PATTERN.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
      retainLines: true,
    });
    return result?.code;
  },
};

/** Returns the preview's configuration. `/api` is forwarded to `apiUrl`, so the server needs no CORS. */
export function createViteConfig(
  mode: 'development' | 'production',
  apiUrl: string,
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    mode,
    configFile: false,
    logLevel: 'error',
    root: __dirname,
    cacheDir: path.join(PROJECT_DIRECTORY, '.cache/vite'),
    plugins: [workletsPlugin],
    define,
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, '.cache/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        input: path.join(__dirname, 'app.html'),
        moduleTypes: MODULE_TYPES,
      },
    },
    server: {
      host: '127.0.0.1',
      proxy: {
        '/api': {
          target: apiUrl,
          ws: true,
          rewrite: url => url.slice('/api'.length),
        },
      },
    },
  };
}
