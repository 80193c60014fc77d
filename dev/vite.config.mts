import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// The libraries ship their browser code as `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Reanimated reads each worklet's captured values from what this Babel plugin adds. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: {include: /\.[jt]sx?$/, exclude: /\/deps\//},
        code: /['"]worklet['"]|['"]react-native-reanimated['"]/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? source, map: result?.map};
      },
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode !== 'production')};
  return {
    root: import.meta.dirname,
    publicDir: '../build/bundle',
    cacheDir: '../node_modules/.vite',
    plugins: [react(), createWorkletsPlugin()],
    define,
    resolve: {
      tsconfigPaths: true,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        transform: {define},
        plugins: [createWorkletsPlugin()],
      },
    },
    worker: {format: 'es', rolldownOptions: {checks: {bundlerTimings: false}}},
    build: {
      emptyOutDir: true,
      copyPublicDir: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {checks: {bundlerTimings: false}},
    },
  };
});
