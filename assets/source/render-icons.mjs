// Renders assets/images from the SVG files: CHROMIUM_PATH=$(which chromium) node assets/source/render-icons.mjs
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

// Android masks an adaptive icon; only a centred circle of 61% of its width is always visible.
const SAFE_ZONE_CSS = 'svg { scale: 0.64 } #background { display: none }';

const IMAGES = [
  { name: 'icon', source: 'icon', size: 1024, css: '' },
  { name: 'logo', source: 'icon', size: 512, css: 'svg { border-radius: 22% }' },
  { name: 'adaptive-icon', source: 'icon', size: 1024, css: SAFE_ZONE_CSS },
  { name: 'monochrome-icon', source: 'monochrome-icon', size: 1024, css: SAFE_ZONE_CSS },
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-background-networking'],
});
for (const { name, source, size, css } of IMAGES) {
  const svg = await readFile(new URL(`${source}.svg`, import.meta.url), 'utf8');
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  const path = fileURLToPath(new URL(`../images/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
