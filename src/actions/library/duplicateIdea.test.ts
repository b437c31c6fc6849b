import { STORAGE_RESERVE_BYTES } from '@/src/storage/files';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createFreeTierServices } from '@/test/utilities/freeTier';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { createSineSignal, measureMaxDifference, sampleSignal } from '@/test/utilities/signals';
import { readStoredIdeas, readStoredSamples, storeIdea } from '@/test/utilities/storedIdeas';

import { deleteIdeasPermanently } from './deleteIdeas';
import { duplicateIdea } from './duplicateIdea';

const SAMPLES = sampleSignal(createSineSignal(220, 0.5), 1);

async function duplicateStoredIdea(availableBytes = 2 ** 30) {
  const services = createFakeServices();
  const lane = { clips: [{ samples: SAMPLES }] };
  const original = storeIdea(services, { lanes: [lane, lane] });
  const { runtime } = await launchRuntime(services);
  const fileUris = services.fileSystem.listFileUris();
  services.fileSystem.setAvailableBytes(availableBytes);
  await Promise.all([duplicateIdea(runtime, original.id), jest.advanceTimersByTimeAsync(100)]);
  return { runtime, services, original, fileUris };
}

it('lists the copy before the original, under a numbered name', async () => {
  const { services } = await duplicateStoredIdea();
  const names = readStoredIdeas(services).map((idea) => idea.name);
  expect(names).toEqual(['Night Drive (2)', 'Night Drive']);
});

it("keeps the copy's audio when the original is deleted for good", async () => {
  const { runtime, services, original } = await duplicateStoredIdea();
  deleteIdeasPermanently(runtime, [original.id]);
  const [copy] = readStoredIdeas(services);
  const samples = readStoredSamples(services, copy, copy.audioFiles[1]);
  expect(measureMaxDifference(SAMPLES, samples)).toBeLessThan(1e-6);
});

it('leaves no file behind when the disk fills after the first file', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { runtime, services, fileUris } = await duplicateStoredIdea(
    STORAGE_RESERVE_BYTES + 200_000,
  );
  expect(runtime.noticeStore.getState().notice?.message).toMatch(/couldn't be duplicated/);
  expect(services.fileSystem.listFileUris()).toEqual(fileUris);
});

it('gives the last free idea to only one of two concurrent copies', async () => {
  const services = await createFreeTierServices(1);
  const { id } = storeIdea(services, { lanes: [{ clips: [{ samples: SAMPLES }] }] });
  const { runtime } = await launchRuntime(services);
  void duplicateIdea(runtime, id);
  void duplicateIdea(runtime, id);
  await jest.advanceTimersByTimeAsync(100);
  expect(readStoredIdeas(services)).toHaveLength(3);
  expect(runtime.entitlementStore.getState().paywallRequest).not.toBeNull();
});
