import { pickStalledFile, pickTextFile } from './beatFile';
import { test } from './support/fixtures';

/** Runs in the page. `yieldToEventLoop` then never resolves, so only the first page of ideas loads. */
function stallLibraryLoading(): void {
  const { setTimeout } = window;
  const isResolver = (handler: TimerHandler): boolean => String(handler).includes('[native code]');
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs?: number, ...parameters: unknown[]) =>
      delayMs === 0 && isResolver(handler) ? 0 : setTimeout(handler, delayMs, ...parameters),
  });
}

/** Runs in the page. The next search throws while the feed renders. */
function breakSearch(): void {
  console.error = () => {};
  Reflect.deleteProperty(String.prototype, 'normalize');
}

test('loading', async ({ page, openScenario, captureState }) => {
  await page.addInitScript(stallLibraryLoading);
  await openScenario('large-library');
  await page.getByLabel('Search ideas').fill('rooftop v9');
  await page.getByRole('progressbar', { name: 'Loading ideas' }).waitFor();
  await captureState('loading');
  await page.getByRole('button', { name: 'Show as list' }).tap();
  await captureState('loading-list');
});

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

test('save failed', async ({ page, openScenario, captureState }) => {
  await openScenario('demo');
  await page.evaluate(() => window.preview.setAvailableBytes(0));
  await page.getByRole('button', { name: 'Options for Night Drive' }).tap();
  await page.getByRole('button', { name: 'Rename' }).tap();
  await page.getByLabel('Idea name').fill('Day Drive');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByText("Changes aren't saved yet").waitFor();
  await captureState('save-failed');
});

test('unexpected error', async ({ page, openScenario, captureState }) => {
  await openScenario('demo');
  await page.evaluate(breakSearch);
  await page.getByLabel('Search ideas').fill('night');
  await page.getByText('Something went wrong').waitFor();
  await captureState('unexpected-error');
});
