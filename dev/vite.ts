import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import tailwind from 'tailwindcss';
import type { InlineConfig, Plugin } from 'vite';

const path = (relative: string) =>
  fileURLToPath(new URL(relative, import.meta.url));

// Libraries keep their browser code in .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** Without Babel's worklets plugin, gestures silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.tsx?$/, code: 'react-native-reanimated' },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

/** Vite's settings for running the app in a browser. */
export const browserBuild = (
  mode: 'development' | 'production',
): InlineConfig => ({
  mode,
  configFile: false,
  root: path('browser'),
  cacheDir: path('../.cache/vite'),
  logLevel: 'error',
  plugins: [worklets],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwind(path('../tailwind.config.js'))] } },
  optimizeDeps: {
    include: ['nativewind/jsx-runtime', 'nativewind/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: path('../.cache/browser'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
});

/** Serves the API under the page's own origin, so that the server needs no CORS. */
export const proxyTo = (serverUrl: string) => ({
  '/api': {
    target: serverUrl,
    ws: true,
    rewrite: (url: string) => url.slice('/api'.length),
  },
});
