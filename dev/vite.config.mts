import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const FILES_WITH_WORKLETS = [
  /node_modules\/react-native-(reanimated|gesture-handler|keyboard-controller)\/.*\.js$/,
  /^(?!.*node_modules).*\.tsx?$/,
];

/** Reanimated's hooks find their dependencies through the closures that this Babel plugin records. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {id: FILES_WITH_WORKLETS, code: /worklet|useAnimated|useDerivedValue|Gesture/},
      async handler(source, filename) {
        const output = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx', 'typescript']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        return output?.code ? {code: output.code, map: output.map} : null;
      },
    },
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [rnw(), createWorkletsPlugin()],
  optimizeDeps: {
    // The package locates its .wasm file relative to its own module.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {plugins: [createWorkletsPlugin()]},
  },
  build: {outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 10_000},
});
