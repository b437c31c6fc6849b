import { pickBeat, pickStalledFile, pickTextFile } from './beatFile';
import { test } from './support/fixtures';

test('no beat', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/new-idea');
  await page.evaluate(() => window.preview.changeRoute('speaker'));
  await captureState('no-beat');
});

test('beat loaded', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/new-idea');
  await pickBeat(page.getByRole('button', { name: 'Choose a beat' }));
  await page.getByRole('button', { name: 'Remove the beat' }).waitFor();
  await captureState('beat-loaded');
});

test('importing', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/new-idea');
  await pickStalledFile(page.getByRole('button', { name: 'Choose a beat' }));
  await page.getByRole('progressbar', { name: 'Import progress' }).waitFor();
  await captureState('importing');
});

test('import failed', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/new-idea');
  await pickTextFile(page.getByRole('button', { name: 'Choose a beat' }));
  await page.getByText('Import failed').waitFor();
  await captureState('import-failed');
});

test('invalid BPM', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/new-idea');
  await page.getByRole('textbox', { name: 'BPM' }).fill('300');
  await page.keyboard.press('Enter');
  await captureState('invalid-bpm');
});

test('microphone denied', async ({ openScenario, captureState }) => {
  await openScenario('microphone-denied', '/new-idea');
  await captureState('microphone-denied');
});
