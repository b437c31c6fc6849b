import { chromium } from '@playwright/test';
import path from 'node:path';

import { createLaunchOptions } from '@/test/e2e/support/chromium';

import { drawMark, type MarkColors } from './mark';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

const ON_DARK: MarkColors = { bar: '#FFFFFF', dot: '#FF453A' };
const ON_LIGHT: MarkColors = { bar: '#000000', dot: '#FF3B30' };
const MONOCHROME: MarkColors = { bar: '#FFFFFF', dot: '#FFFFFF' };

/** Keeps the mark inside the circle that no launcher crops: 66 of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SCALE = 0.6;

type Image = { fileName: string; colors: MarkColors; scale?: number; background?: string };

const IMAGES: Image[] = [
  { fileName: 'icon.png', colors: ON_DARK, background: 'linear-gradient(#26262B, #0B0B0F)' },
  { fileName: 'android-icon-foreground.png', colors: ON_DARK, scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'android-icon-monochrome.png', colors: MONOCHROME, scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'splash-light.png', colors: ON_LIGHT },
  { fileName: 'splash-dark.png', colors: ON_DARK },
];

function createPageHtml({ colors, scale = 1, background = 'none' }: Image): string {
  const center = IMAGE_SIZE / 2;
  return `<body style="margin: 0">
    <svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" style="display: block; background: ${background}">
      <g transform="translate(${center} ${center}) scale(${scale})">${drawMark(colors)}</g>
    </svg>
  </body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(createLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const image of IMAGES) {
      await page.setContent(createPageHtml(image));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, image.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void main();
