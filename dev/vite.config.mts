import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compileOnLoad } from './compile-on-load-plugin.mts';
import { preloadApp } from './preload-app-plugin.mts';
import { worklets } from './worklets-plugin.mts';

// Libraries keep their browser code in `.web.*` files. The app has none.
const plain = ['.mjs', '.js', '.mts', '.ts', '.jsx', '.tsx'];
const extensions = [...plain.map((extension) => `.web${extension}`), ...plain, '.json'];

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    base: './',
    plugins: [worklets(), react(), compileOnLoad(), preloadApp()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      // It finds its WebAssembly file beside its own module.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, transform: { define }, plugins: [worklets()] },
    },
    worker: { format: 'es' },
    server: { host: '127.0.0.1' },
    build: {
      outDir: '../dist',
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: { checks: { bundlerTimings: false } },
    },
  };
});
