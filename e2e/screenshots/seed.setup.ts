import { rm } from 'node:fs/promises';

import { test as setUp } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from '../support/capture-screen';
import { runFlaskCommand } from '../support/test-environment';

setUp('delete the previous screenshots and seed the database', async () => {
  await rm(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  await runFlaskCommand('seed');
});
