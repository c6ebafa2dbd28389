import {readdirSync} from 'node:fs';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../src');
const SOURCE_ROOT_PATTERN = new RegExp(
  `^(${readdirSync(SOURCE_DIRECTORY).join('|')})(?=/|$)`,
);

// Libraries ship their browser implementations as `.web.*` files.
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
const MODULE_TYPES = {'.js': 'jsx'} as const;
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|reorderable-list|keyboard-controller)\//;

/** Reanimated finds a worklet's dependencies in the closure that this transform records. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, filename) {
      const canContainWorklets =
        !filename.includes('node_modules') ||
        WORKLET_LIBRARY_PATTERN.test(filename);
      if (
        !canContainWorklets ||
        !/\.[jt]sx?$/.test(filename) ||
        filename.startsWith('\0')
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletsPlugin(), react()],
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: SOURCE_ROOT_PATTERN, replacement: `${SOURCE_DIRECTORY}/$1`},
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        transform: {define},
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: {bundlerTimings: false},
      },
    },
  };
});
