import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/chromium';
import { getOrigin, getPort } from './dev/services/ports';

const apiOrigin = getOrigin('TEST_API_PORT');
const previewOrigin = getOrigin('TEST_PREVIEW_PORT');
const actionTimeout = process.env.CI ? 30_000 : 10_000;
const serverOptions = {
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  // The first bundle of a checkout transforms every module.
  timeout: 900_000,
} as const;

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: actionTimeout },
  use: {
    baseURL: previewOrigin,
    actionTimeout,
    viewport: { width: 390, height: 844 },
    locale: 'en-NG',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 900_000 },
    { name: 'timings', testDir: 'e2e/timings', timeout: 900_000 },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npx tsx e2e/support/startTestApi.ts',
      url: `${apiOrigin}/health`,
    },
    {
      ...serverOptions,
      command: `npm run preview -- --port ${getPort('TEST_PREVIEW_PORT')}`,
      env: { MYNAH_API_URL: apiOrigin },
      // Waiting for this URL builds the one bundle that every test loads.
      url: `${previewOrigin}/dev/main.bundle?platform=web&dev=true`,
    },
  ],
});
