import { subHours } from 'date-fns/subHours';

import { getIdeasDirectory } from '@/src/storage/paths';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { collectKillStates } from '@/test/utilities/copyStorage';
import { createFreeTierServices } from '@/test/utilities/freeTier';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { readStoredIdeas, storeIdea } from '@/test/utilities/storedIdeas';

import { deleteIdeasPermanently } from './deleteIdeas';

function describeDeletedIdea(ageHours: number) {
  return { deletedAt: subHours(new Date(), ageHours).toISOString() };
}

it.each([
  [30 * 24 - 1, 1],
  [30 * 24 + 1, 0],
])('a launch %d hours after a deletion leaves %d ideas', async (ageHours, expectedCount) => {
  const services = createFakeServices();
  storeIdea(services, describeDeletedIdea(ageHours));
  await launchRuntime(services);
  expect(readStoredIdeas(services)).toHaveLength(expectedCount);
});

it('lets nothing expire while the free limit blocks restoring', async () => {
  const services = await createFreeTierServices(3);
  storeIdea(services, describeDeletedIdea(90 * 24));
  await launchRuntime(services);
  expect(readStoredIdeas(services)).toHaveLength(4);
});

it('leaves all files of an idea or none after a kill during its removal', async () => {
  const services = createFakeServices();
  const { id } = storeIdea(services, { lanes: [{ clips: [{ samples: new Float32Array(4410) }] }] });
  const { runtime } = await launchRuntime(services);
  const killStates = collectKillStates(services.fileSystem);
  deleteIdeasPermanently(runtime, [id]);
  const fileCounts = killStates.map((state) => state.listFileUris(getIdeasDirectory(state)).length);
  expect(new Set(fileCounts)).toEqual(new Set([3, 0]));
});
