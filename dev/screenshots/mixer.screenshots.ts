import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';

import { test } from './support/fixtures';

const MIXER_PATH = `/idea/${getSeededIdeaId(0)}/mixer`;

test('five lanes, one muted', async ({ page, openScenario, captureState }) => {
  test.slow();
  await openScenario('demo', MIXER_PATH);
  await page.getByRole('button', { name: 'Hook, preset Air' }).tap();
  await captureState('stopped');
  await page.getByRole('button', { name: 'Play' }).tap();
  await captureState('playing');
  await page.getByRole('switch', { name: 'Solo Hook', exact: true }).tap();
  await captureState('solo');
});

test('16 lanes', async ({ openScenario, captureState }) => {
  await openScenario('large-idea', MIXER_PATH);
  await captureState('16-lanes');
});
