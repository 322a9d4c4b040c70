import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { fakeBackendPlugin } from './dev/fakeBackendPlugin.mts';

// Libraries ship their browser code as '.web.js'. The app has no platform files of its own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: 'dev',
  plugins: [
    fakeBackendPlugin,
    react(),
    babel({ plugins: ['react-native-worklets/plugin'], include: [/src.(components|hooks|screens).*\.tsx?$/] }),
  ],
  define: { __DEV__: true, global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'], rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    // Tesseract builds the language file's URL from its name, so asset names carry no hash.
    rolldownOptions: { output: { assetFileNames: 'assets/[name][extname]' } },
  },
});
