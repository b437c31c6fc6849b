import path from 'node:path';

import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';
import type { ScenarioName } from '@/dev/scenarios/scenarios';
import { tapButton } from '@/test/e2e/support/buttons';
import { emulatePhone, REGULAR_PHONE, SMALL_PHONE, type Phone } from '@/test/e2e/support/phones';

import { writeContactSheet, type Screenshot } from './support/contactSheet';
import { ANIMATION_WAIT_MS, OUTPUT_DIRECTORY, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';

const IDEA_ID = getSeededIdeaId(0);

const TABLET: Phone = {
  viewport: { width: 768, height: 1024 },
  safeAreaInsets: { top: 24, bottom: 20 },
};

const LAYOUTS = [
  { phone: SMALL_PHONE, fontScale: 1.35 },
  { phone: REGULAR_PHONE, fontScale: 2 },
  { phone: TABLET, fontScale: 1 },
];

const STATES: Record<string, { route: string; scenario?: ScenarioName; buttonName?: string }> = {
  'feed-grid': { route: '/' },
  'feed-list': { route: '/', buttonName: 'Show as list' },
  'feed-banners': { route: '/', scenario: 'microphone-denied' },
  'new-idea': { route: '/new-idea' },
  timeline: { route: `/idea/${IDEA_ID}` },
  mixer: { route: `/idea/${IDEA_ID}/mixer` },
  lyrics: { route: `/idea/${IDEA_ID}/lyrics`, buttonName: 'Rhymes' },
  details: { route: `/details/${IDEA_ID}` },
  export: { route: `/export/${IDEA_ID}` },
  paywall: { route: '/paywall' },
  settings: { route: '/settings' },
};

for (const [stateName, { route, scenario = 'long-names', buttonName }] of Object.entries(STATES)) {
  test(stateName, async ({ sheetPage, page, devToolsSession, openScenario }) => {
    await openScenario(scenario, route);
    if (buttonName) await tapButton(page, buttonName);

    const screenshots: Screenshot[] = [];
    for (const { phone, fontScale } of LAYOUTS) {
      await emulatePhone(page, devToolsSession, phone);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await emulateFontScale(page, fontScale);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      screenshots.push({ png: await page.screenshot(), widthPoints: phone.viewport.width });
    }
    const outputPath = path.join(OUTPUT_DIRECTORY, 'layouts', `${stateName}.png`);
    await writeContactSheet(sheetPage, screenshots, outputPath);
  });
}
