import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { loadEnvironmentFile } from './dev/scripts/settings';

loadEnvironmentFile();

function findChromiumOnPath(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((filePath) => existsSync(filePath));
}

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
      args: ['--disable-background-networking'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['**/e2e/screenshots/**', '**/e2e/benchmarks/**'] },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1, timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      dependencies: ['screenshot-setup'],
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshot-setup',
      testDir: 'e2e/screenshots',
      testMatch: 'seed.setup.ts',
      teardown: 'contact-sheets',
    },
    {
      name: 'contact-sheets',
      testDir: 'e2e/screenshots',
      testMatch: 'contact-sheets.teardown.ts',
      use: { isMobile: false },
    },
  ],
});
