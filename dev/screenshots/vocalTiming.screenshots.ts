import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';

import { test } from './support/fixtures';

const SCREEN_PATH = '/settings/vocal-timing';
const COUNT_IN_AND_TAKE_MS = 5000;

type LoopbackWindow = typeof window & { audioContext: AudioContext };

/** Runs in the page. The microphone then captures only the output, 180 ms later. */
function installLoopback() {
  const connect = AudioNode.prototype.connect as (target: AudioNode) => AudioNode;
  let delay: DelayNode;
  AudioNode.prototype.connect = function (this: AudioNode, target: AudioNode) {
    Object.assign(window, { audioContext: this.context });
    delay ??= new DelayNode(this.context, { delayTime: 0.18 });
    if (target instanceof AudioDestinationNode) connect.call(this, delay);
    return connect.call(target instanceof AudioWorkletNode ? delay : this, target);
  } as AudioNode['connect'];
}

test('calibration', async ({ page, openScenario, captureState }) => {
  test.slow();
  await page.addInitScript(installLoopback);
  await openScenario('new-install', SCREEN_PATH);
  await page.evaluate(() => window.preview.changeRoute('bluetooth'));
  await captureState('ready');

  await page.getByRole('button', { name: 'Start calibration' }).click();
  await page.locator('[aria-label="Clicks heard"]:not([aria-valuenow="0"])').waitFor();
  await page.evaluate(() => (window as LoopbackWindow).audioContext.suspend());
  await captureState('measuring');

  await page.evaluate(() => (window as LoopbackWindow).audioContext.resume());
  await page.getByText("You're in time").waitFor();
  await captureState('done');

  await page.getByRole('button', { name: 'Reset timing' }).click();
  await captureState('confirm-reset');
});

test('failed', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', SCREEN_PATH);
  await page.getByRole('button', { name: 'Move new takes earlier' }).click({ clickCount: 7 });
  await page.getByRole('button', { name: 'Start calibration' }).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureState('failed');
});

test('microphone denied', async ({ openScenario, captureState }) => {
  await openScenario('microphone-denied', SCREEN_PATH);
  await captureState('microphone-denied');
});

test('offer', async ({ page, openScenario, captureState }) => {
  await openScenario('offline', `/idea/${getSeededIdeaId(0)}`);
  await page.evaluate(() => window.preview.changeRoute('bluetooth'));
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await page.waitForTimeout(COUNT_IN_AND_TAKE_MS);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await page.getByText('Vocals off the beat?').waitFor();
  await captureState('offer');
});
