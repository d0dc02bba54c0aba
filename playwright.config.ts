import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 8090);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/scenes', testMatch: '*.scenes.ts' },
    { name: 'benchmarks', testDir: 'e2e', testMatch: '*.benchmark.ts' },
  ],
  webServer: {
    command: `npx expo export --platform web && npx expo serve --port ${port}`,
    cwd: 'dev',
    port,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
