import { chromium } from '@playwright/test';

import { GOAL_CARD_COLORS, PALETTES } from '../src/theme/colors';
import { findChromiumPath } from './chromium';

// Draws the icons and splash images in assets/: rising level bars with a flag on the goal.

const SIZE = 1024;
const BAR_HEIGHTS = [130, 220, 310, 400];

/** Returns the mark, centred on the canvas and scaled by `scale`. */
function drawMark(color: string, scale: number): string {
  const bars = BAR_HEIGHTS.map(
    (height, index) =>
      `<rect x="${-330 + index * 164}" y="${310 - height}" width="132" height="${height}" rx="40"/>`,
  );
  const flag = `<rect x="186" y="-330" width="30" height="210" rx="15"/>
    <path d="M201 -318 L352 -258 L201 -198 Z" stroke-width="24" stroke-linejoin="round"/>`;
  return `<g transform="translate(512 512) scale(${scale})" fill="${color}" stroke="${color}"
    stroke-width="0">${bars.join('')}${flag}</g>`;
}

const [startColor, endColor] = GOAL_CARD_COLORS.gradient;
const background = `<linearGradient id="fill" x2="1" y2="1"><stop stop-color="${startColor}"/>
  <stop offset="1" stop-color="${endColor}"/></linearGradient>
  <rect width="${SIZE}" height="${SIZE}" fill="url(#fill)"/>`;

const IMAGES = {
  icon: background + drawMark(PALETTES.light.background, 0.95),
  'watch-icon': background + drawMark(PALETTES.light.background, 0.8),
  'adaptive-icon': drawMark(PALETTES.light.background, 0.6),
  'splash-light': drawMark(PALETTES.light.primary, 0.95),
  'splash-dark': drawMark(PALETTES.dark.primary, 0.95),
};

async function generateImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}">${content}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
