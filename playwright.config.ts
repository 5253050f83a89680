import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_URL = 'http://127.0.0.1:4173';

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 60_000,
  workers: 2,
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'benchmarks/interactions', timeout: 300_000, workers: 1 },
  ],
  webServer: {
    command: 'vite build --config dev/vite.config.mts && vite preview --config dev/vite.config.mts',
    url: PREVIEW_URL,
    timeout: 180_000,
  },
});
