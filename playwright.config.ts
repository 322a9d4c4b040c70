import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  // Tesseract takes tens of seconds on a busy two-core machine.
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    // A development build, so that React's warnings fail the tests.
    command: `npm run build:content && vite build && vite preview --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    port,
    timeout: 300_000,
  },
});
