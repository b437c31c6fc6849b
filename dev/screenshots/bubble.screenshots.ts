import { test } from './support/fixtures';

test('switch and take', async ({ page, openScenario, captureState }) => {
  test.slow();
  await openScenario('bubble', '/settings');
  await page.getByRole('switch', { name: 'Recording bubble' }).click();
  await captureState('overlay-request');

  await page.evaluate(() => (window.preview.bubble!.shouldGrantOverlay = false));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('The bubble is off').waitFor();
  await captureState('overlay-denied');

  await page.evaluate(() => (window.preview.bubble!.shouldGrantOverlay = true));
  await page.getByRole('button', { name: 'Allow' }).click();
  await page.waitForFunction(() => window.preview.bubble!.isVisible);
  await captureState('on');

  await page.evaluate(() => window.preview.bubble!.tap());
  await page.evaluate(() => window.preview.bubble!.tap());
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByText('Bubble take').waitFor();
  await captureState('take-in-feed');
});
