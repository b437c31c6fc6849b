import { pickStalledFile, pickTextFile } from './beatFile';
import { test } from './support/fixtures';

test('empty', async ({ openScenario, captureState }) => {
  await openScenario('new-install');
  await captureState('empty');
});

test('grid', async ({ page, openScenario, captureState }) => {
  await openScenario('demo');
  await captureState('grid');
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 1000);
  await captureState('grid-end');
});

test('first idea', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install');
  await page.getByRole('button', { name: 'Record now' }).tap();
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await page.waitForTimeout(3000);
  await page.getByRole('button', { name: 'Stop recording' }).tap();
  await page.getByRole('button', { name: 'Close idea' }).tap();
  await page.getByText('Remember where?').waitFor();
  await captureState('first-idea');
});

test('damaged library', async ({ openScenario, captureState }) => {
  await openScenario('damaged-library');
  await captureState('damaged-library');
});

test('microphone denied', async ({ openScenario, captureState }) => {
  await openScenario('microphone-denied');
  await captureState('microphone-denied');
});

test('importing', async ({ page, openScenario, captureState }) => {
  await openScenario('demo');
  await pickStalledFile(page.getByRole('button', { name: 'Import audio' }));
  await page.getByRole('progressbar', { name: 'Import progress' }).waitFor();
  await captureState('importing');
});

test('import failed', async ({ page, openScenario, captureState }) => {
  await openScenario('demo');
  await pickTextFile(page.getByRole('button', { name: 'Import audio' }));
  await page.getByText('Import failed').waitFor();
  await captureState('import-failed');
});

test('unknown route', async ({ openScenario, captureState }) => {
  await openScenario('new-install', '/unknown');
  await captureState('unknown-route');
});
