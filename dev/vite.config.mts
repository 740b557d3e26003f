import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
