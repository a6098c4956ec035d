// Renders every file in assets/images from the SVG below, with Chromium.
import path from 'node:path';

import { chromium } from '@playwright/test';

import palette from '@/theme/palette.json';

import { CHROMIUM_ARGS, findChromium } from './find-chromium.mjs';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const FULL_SIZE_PX = 1024;

/** One QRS complex on a baseline, in a 100 by 100 view box that is centered on the origin. */
const TRACE_PATH = 'M -35 4 H -21 L -11 -27 L 2 27 L 13 -10 L 22 4 H 35';

interface IconImage {
  name: string;
  sizePx: number;
  shapes: string;
}

function drawTrace(scale: number): string {
  return `<path d="${TRACE_PATH}" transform="scale(${scale})" fill="none" stroke-width="6.5"
    stroke="${palette.light['on-brand']}" stroke-linecap="round" stroke-linejoin="round" />`;
}

function drawTile(color: string, cornerRadius: number): string {
  const background = `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}"
    fill="${color}" />`;
  return background + drawTrace(1);
}

const IMAGES: IconImage[] = [
  // iOS rounds the corners itself.
  { name: 'icon', sizePx: FULL_SIZE_PX, shapes: drawTile(palette.light.brand, 0) },
  // Android shows the central 72 of 108 dp. The monochrome icon uses this image's alpha channel.
  { name: 'adaptive-icon', sizePx: FULL_SIZE_PX, shapes: drawTrace(0.62) },
  { name: 'notification-icon', sizePx: 96, shapes: drawTrace(1.25) },
  { name: 'splash-light', sizePx: FULL_SIZE_PX, shapes: drawTile(palette.light.brand, 24) },
  { name: 'splash-dark', sizePx: FULL_SIZE_PX, shapes: drawTile(palette.dark.brand, 24) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGS });
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, shapes } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${shapes}</svg>`,
      );
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
