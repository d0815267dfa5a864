// Draws the app's pictures from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium.js';

const PICTURES = [
  { name: 'mark', size: 600, share: 100 },
  { name: 'icon', size: 1024, share: 76, background: '#282425' },
  // Android crops an adaptive icon to its middle.
  { name: 'adaptive-icon', size: 1024, share: 54 },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, size, share, background } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background ?? 'none'}">
    <div style="display:grid;width:${share}%">${readFileSync('assets/mark.svg', 'utf8')}</div>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
}
await browser.close();
