import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

const PORT = 8097;
/** Set PREVIEW_URL to test a running `npm run dev` in place of a fresh production build. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build && npm run serve -- --port ${PORT}`,
        cwd: 'dev',
        port: PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1' },
      },
});
