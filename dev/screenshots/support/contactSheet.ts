import type { Page } from '@playwright/test';

export type Screenshot = { png: Buffer; widthPoints: number };

const SHEET_STYLE = `
  body { display: inline-flex; align-items: start; gap: 16px; margin: 0; padding: 16px; background: #555 }
  img { border-radius: 24px }`;

/** Writes the screenshots side by side into one image. Replaces the content of `page`. */
export async function writeContactSheet(
  page: Page,
  screenshots: Screenshot[],
  outputPath: string,
): Promise<void> {
  const images = screenshots.map(
    ({ png, widthPoints }) =>
      `<img width="${widthPoints}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: outputPath });
}
