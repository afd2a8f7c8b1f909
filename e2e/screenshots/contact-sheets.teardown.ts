import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { test as tearDown } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from '../support/capture-screen';

const SCREENS_PER_SHEET = 4;
const SHEET_STYLE = `
  body { margin: 0; font: 16px sans-serif; }
  main { display: inline-flex; gap: 16px; padding: 16px; background: gray; color: white; }
  figure { margin: 0; }
  img { display: block; margin-top: 8px; zoom: 0.5; }`;

function renderFigure(filePath: string): string {
  const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<figure>${path.basename(filePath, '.png')}<img src="${source}"></figure>`;
}

function listScreenshots(variant: string): string[] {
  const directory = path.join(SCREENSHOT_DIRECTORY, variant);
  const fileNames = existsSync(directory) ? readdirSync(directory).sort() : [];
  return fileNames.map((fileName) => path.join(directory, fileName));
}

tearDown('write the contact sheets', async ({ page }) => {
  await page.setViewportSize({ width: 1700, height: 920 });
  for (const variant of ['light', 'dark', 'narrow']) {
    const filePaths = listScreenshots(variant);
    for (let index = 0; index < filePaths.length; index += SCREENS_PER_SHEET) {
      const figures = filePaths.slice(index, index + SCREENS_PER_SHEET).map(renderFigure);
      const sheetNumber = String(index / SCREENS_PER_SHEET + 1).padStart(2, '0');
      await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`);
      await page.locator('main').screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, 'sheets', `${variant}-${sheetNumber}.png`),
      });
    }
  }
});
