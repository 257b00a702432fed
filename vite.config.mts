import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

const DEFAULT_API_PORT = '3000';

const sourceExtensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated reads each worklet's closure from code that this Babel plugin adds. */
function createWorkletsPlugin(fileNamePattern: RegExp) {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: fileNamePattern,
        code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
      },
      async handler(source: string, filename: string) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const { PORT = DEFAULT_API_PORT } = loadEnv(mode, 'server', 'PORT');
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.NODE_ENV': JSON.stringify(mode),
    'process.env': '{}',
  };

  return {
    root: 'dev',
    cacheDir: '../.cache/vite',
    clearScreen: false,
    plugins: [react(), createWorkletsPlugin(/\.(js|tsx?)$/)],
    define: { ...define, 'import.meta.env.API_PORT': JSON.stringify(PORT) },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin(/\.js$/)],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: { minify: false, rolldownOptions: { moduleTypes } },
    server: { strictPort: true },
  };
});
