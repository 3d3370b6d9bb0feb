import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

// The `.web` extensions select the libraries' own browser builds; the app has no such files.
const extensions = [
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
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  plugins: [createWorkletsPlugin(), react()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [createWorkletsPlugin()] },
  },
  build: { rolldownOptions: { moduleTypes }, chunkSizeWarningLimit: 8000 },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: {
      '/api': {
        target: process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:4000',
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
