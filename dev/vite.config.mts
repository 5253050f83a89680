import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// React Native libraries ship their browser code as .web.js, and JSX in .js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  resolve: {
    alias: { '@': resolvePath('../src'), 'react-native': 'react-native-web' },
    extensions,
  },
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: resolvePath('../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
  server: { host: '127.0.0.1', port: 5173 },
  preview: { host: '127.0.0.1', port: 4173 },
}));
