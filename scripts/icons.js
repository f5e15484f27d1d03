// Draws every icon file: an open book, with a feed's waves rising from it.
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromiumOptions } from './support/chromium.js';
import { ROOT } from './support/project.js';

const BROWN = '#84624A';
const PAPER = '#F9F1DF';
const AMBER = '#F0C49B';

const mark = (pages, waves) => `
  <path fill="${pages}" d="M48.4 58c-7-5.5-16-7-25.4-6v23c9.4-1 18.4.5 25.4 6z M51.6 58c7-5.5 16-7 25.4-6v23c-9.4-1-18.4.5-25.4 6z"/>
  <circle fill="${waves}" cx="50" cy="46" r="3.8"/>
  <path fill="none" stroke="${waves}" stroke-width="4.6" stroke-linecap="round" d="M40.1 37.1a14 14 0 0 1 19.8 0 M32.7 29.7a24.5 24.5 0 0 1 34.6 0"/>`;

const drawing = ({ scale = 1, radius = 0, ground = BROWN, pages = PAPER, waves = AMBER }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${radius}" fill="${ground}"/>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50.5)">${mark(pages, waves)}
  </g>
</svg>\n`;

const SILHOUETTE = { ground: 'none', pages: '#FFFFFF', waves: '#FFFFFF' };
// Android masks an adaptive icon to as little as its middle 61%.
const ADAPTIVE_SCALE = 0.72;

const PICTURES = [
  ['assets/icon.png', 1024, { scale: 1.1 }],
  ['assets/adaptive-icon.png', 1024, { scale: ADAPTIVE_SCALE, ground: 'none' }],
  ['assets/monochrome-icon.png', 1024, { scale: ADAPTIVE_SCALE, ...SILHOUETTE }],
  ['assets/notification-icon.png', 96, { scale: 1.5, ...SILHOUETTE }],
  ['public/icon-192.png', 192, {}],
  ['public/icon-512.png', 512, {}],
];

writeFileSync(join(ROOT, 'public/icon.svg'), drawing({ scale: 1.3, radius: 22 }));

const browser = await chromium.launch(chromiumOptions());
for (const [path, size, style] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">${drawing(style)}`);
  await page.screenshot({ path: join(ROOT, path), omitBackground: style.ground === 'none' });
}
await browser.close();
