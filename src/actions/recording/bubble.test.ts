import { handleForeground } from '@/src/actions/appLifecycle';
import { refreshEntitlement } from '@/src/actions/billing/refreshEntitlement';
import { openIdea } from '@/src/actions/editor/openIdea';
import { createDraftIdea } from '@/src/actions/library/createIdea';
import { getPendingTakeDirectory } from '@/src/recording/bubbleTakes';
import { createFakeBubble } from '@/test/fakes/createFakeBubble';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { collectKillStates, copyStorage } from '@/test/utilities/copyStorage';
import { flushPromises } from '@/test/utilities/flushPromises';
import { createFreeTierServices } from '@/test/utilities/freeTier';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { recordTake } from '@/test/utilities/recordTake';
import { measureMaxDifference } from '@/test/utilities/signals';
import { readCoveredSamples, readStoredIdeas, storeIdea } from '@/test/utilities/storedIdeas';

import { disableBubble, enableBubble } from './bubble';
import { startRecording } from './startRecording';

const DAY_MS = 24 * 3600 * 1000;

function launchOnAndroid({ fileSystem, keyValueStore } = createFakeServices()) {
  const bubble = createFakeBubble(fileSystem, 'android');
  return launchRuntime(createFakeServices({ fileSystem, keyValueStore, bubble }));
}

async function launchWithBubble(storage = createFakeServices()) {
  const { runtime, services } = await launchOnAndroid(storage);
  await enableBubble(runtime, services.bubble!);
  await flushPromises();
  return { runtime, services, bubble: services.bubble! };
}

/** Runs no timer, because the app is in the background. */
async function recordBubbleTake(bubble) {
  bubble.tap();
  bubble.tap();
  await flushPromises();
}

afterEach(() => jest.useRealTimers());

describe('a bubble take', () => {
  it('plays the recorded samples', async () => {
    const { services, bubble } = await launchWithBubble();

    await recordBubbleTake(bubble);

    const [idea] = readStoredIdeas(services);
    const samples = readCoveredSamples(services, idea, idea.clips[0]);
    expect(measureMaxDifference(bubble.getSamples(), samples)).toBeLessThan(1e-6);
  });

  it('is named after its start time, with a number for a duplicate', async () => {
    const { services, bubble } = await launchWithBubble();
    jest.setSystemTime(new Date().setHours(14, 30));

    await recordBubbleTake(bubble);
    await recordBubbleTake(bubble);

    const names = readStoredIdeas(services).map(({ name }) => name);
    expect(names.sort()).toEqual(['Bubble take 14:30', 'Bubble take 14:30 (2)']);
  });

  it('gets the gain that brings it to -16 LUFS', async () => {
    const { services, bubble } = await launchWithBubble();

    await recordBubbleTake(bubble);

    // A 220 Hz sine with an amplitude of 0.05 measures -30 LUFS.
    expect(readStoredIdeas(services)[0].clips[0].gainDb).toBeCloseTo(14, 0);
  });

  it('is not imported while it is being recorded', async () => {
    const { runtime, services, bubble } = await launchWithBubble();
    bubble.tap();

    handleForeground(runtime);
    await flushPromises();

    expect(readStoredIdeas(services)).toEqual([]);
  });

  it('is saved when the bubble is turned off', async () => {
    const { runtime, services, bubble } = await launchWithBubble();
    bubble.tap();

    disableBubble(runtime);
    await flushPromises();

    expect(readStoredIdeas(services)).toHaveLength(1);
  });

  it('leaves no file when it is shorter than a clip', async () => {
    const { services, bubble } = await launchWithBubble();
    const expectedUris = services.fileSystem.listFileUris();
    bubble.getSamples = () => new Float32Array(100);

    await recordBubbleTake(bubble);

    expect(services.fileSystem.listFileUris()).toEqual(expectedUris);
  });

  it('is imported once full storage has space again', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { runtime, services, bubble } = await launchWithBubble();
    bubble.tap();
    services.fileSystem.setAvailableBytes(0);
    bubble.tap();
    await flushPromises();

    services.fileSystem.setAvailableBytes(20_000);
    handleForeground(runtime);
    await flushPromises();

    expect(readStoredIdeas(services)).toHaveLength(1);
  });

  it('is imported after a kill during the recording', async () => {
    const { services, bubble } = await launchWithBubble();
    bubble.tap();

    const restarted = await launchOnAndroid({ fileSystem: copyStorage(services.fileSystem) });

    expect(readStoredIdeas(restarted.services)).toMatchObject([{ clips: [{ outSec: 1 }] }]);
  });

  it('is in the library exactly once after a kill at any step of its import', async () => {
    const { services, bubble } = await launchWithBubble();
    bubble.tap();
    const killStates = collectKillStates(services.fileSystem);
    bubble.tap();
    await flushPromises();

    expect(killStates.length).toBeGreaterThan(5);
    for (const fileSystem of killStates) {
      const { runtime } = await launchOnAndroid({ fileSystem });

      const { ideas, unreadableIdeas } = runtime.libraryStore.getState();
      expect(Object.values(ideas)).toMatchObject([
        { clips: [{ outSec: 1 }], audioFiles: [{ source: 'bubble' }] },
      ]);
      expect(unreadableIdeas).toEqual({});
      expect(fileSystem.listDirectory(getPendingTakeDirectory(fileSystem))).toEqual([]);
    }
  });
});

describe('the idea limit', () => {
  it('allows the third idea and refuses the fourth', async () => {
    const { services, bubble } = await launchWithBubble(await createFreeTierServices(2));

    await recordBubbleTake(bubble);
    await recordBubbleTake(bubble);

    expect(bubble.toast).toBe('Idea limit reached');
    expect(readStoredIdeas(services)).toHaveLength(3);
  });

  it('does not apply after buying Pro', async () => {
    const { runtime, services, bubble } = await launchWithBubble(await createFreeTierServices(3));
    await services.billing.buyPro();
    await refreshEntitlement(runtime);

    await recordBubbleTake(bubble);

    expect(readStoredIdeas(services)).toHaveLength(4);
  });

  describe('with three ideas in the trial', () => {
    let app;
    beforeEach(async () => {
      const storage = createFakeServices();
      for (let index = 0; index < 3; index++) storeIdea(storage);
      app = await launchWithBubble(storage);
    });

    it('applies when the trial ends without JavaScript running', () => {
      jest.setSystemTime(Date.now() + 7 * DAY_MS);

      app.bubble.tap();

      expect(app.bubble.toast).toBe('Idea limit reached');
    });

    it('saves a take during which the trial ends', async () => {
      app.bubble.tap();
      jest.setSystemTime(Date.now() + 7 * DAY_MS);

      app.bubble.tap();
      await flushPromises();

      expect(readStoredIdeas(app.services)).toHaveLength(4);
    });
  });
});

describe('a take in the app', () => {
  let app;
  beforeEach(async () => {
    app = await launchWithBubble();
    await openIdea(app.runtime, createDraftIdea(app.runtime, 90));
  });

  it('saves the running bubble take first', async () => {
    app.bubble.tap();

    await startRecording(app.runtime);

    expect(readStoredIdeas(app.services)).toMatchObject([{ audioFiles: [{ source: 'bubble' }] }]);
  });

  it('hides the bubble', async () => {
    await startRecording(app.runtime);

    expect(app.bubble.isVisible).toBe(false);
  });

  it('shows the bubble again when it ends', async () => {
    await recordTake(app, 0.2);

    expect(app.bubble.isVisible).toBe(true);
  });
});
