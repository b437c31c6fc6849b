import { readFileSync } from 'node:fs';
import path from 'node:path';

import { writeContactSheet } from './support/contactSheet';
import { OUTPUT_DIRECTORY, test } from './support/fixtures';

const ASSET_NAMES = [
  'icon',
  'android-icon-foreground',
  'android-icon-monochrome',
  'splash-light',
  'splash-dark',
];

test('app icon and splash', async ({ sheetPage }) => {
  const images = ASSET_NAMES.map((name) => ({
    png: readFileSync(path.join(__dirname, '../../assets', `${name}.png`)),
    widthPoints: 200,
  }));
  await writeContactSheet(sheetPage, images, path.join(OUTPUT_DIRECTORY, 'launch/images.png'));
});
