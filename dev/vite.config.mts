import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

// Libraries ship their browser implementations in `.web.*` files.
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'].flatMap(extension => [
  `.web${extension}`,
  extension,
]);

/** Reanimated needs the same Babel plugin here as it does in Metro. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\/src\/.*\.tsx?$/, exclude: /node_modules/ },
        code: /worklet|reanimated/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          cwd: PROJECT_DIRECTORY,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules', '.vite'),
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'dist', 'preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
}));
