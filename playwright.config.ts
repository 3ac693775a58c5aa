import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE_BESIDE_PANEL } from './e2e/support/chromium';

const EXPORT_PORT = 8790;

// APP_URL points the tests at a running `npm run dev` instead of the production export.
const runningApp = process.env.APP_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  // Tests wait for states and assert no timing, so the timeouts allow for a slow, busy machine.
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    ...PHONE_BESIDE_PANEL,
    baseURL: runningApp ?? `http://localhost:${EXPORT_PORT}`,
    actionTimeout: 45_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: runningApp
    ? undefined
    : { command: `sirv dev/dist --quiet --port ${EXPORT_PORT}`, port: EXPORT_PORT },
});
