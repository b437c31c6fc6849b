import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';

import { closeIdea } from '@/src/actions/editor/openIdea';
import { getIdeasDirectory } from '@/src/storage/libraryLayout';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { collectKillStates } from '@/test/utilities/copyStorage';
import { createFreeTierServices } from '@/test/utilities/freeTier';
import { launchRuntime, launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { recordTake } from '@/test/utilities/recordTake';
import { readStoredIdeas, storeIdea } from '@/test/utilities/storedIdeas';

import {
  deleteExpiredIdeas,
  deleteIdeas,
  deleteIdeasPermanently,
  restoreDeletedIdea,
} from './deleteIdeas';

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

it.each([
  [0, true],
  [29, true],
  [31, false],
])(
  '%d days after the free limit stops blocking, an old idea is kept: %s',
  async (dayCount, isExpected) => {
    const services = await createFreeTierServices(2);
    const activeIdea = storeIdea(services);
    const oldIdea = storeIdea(services, describeDeletedIdea(90 * 24));
    const { runtime } = await launchRuntime(services);
    deleteIdeas(runtime, [activeIdea.id]);
    jest.setSystemTime(addDays(new Date(), dayCount));
    await deleteExpiredIdeas(runtime);
    expect(readStoredIdeas(services).some(({ id }) => id === oldIdea.id)).toBe(isExpected);
  },
);

it.each([
  ['Uptown', 'Night Drive'],
  ['Night Drive', 'Night Drive (2)'],
])('beside "%s", restores "Night Drive" as "%s"', async (otherName, expectedName) => {
  const services = createFakeServices();
  storeIdea(services, { name: otherName });
  const { id } = storeIdea(services, describeDeletedIdea(1));
  const { runtime } = await launchRuntime(services);
  await restoreDeletedIdea(runtime, id);
  expect(readStoredIdeas(services).find((idea) => idea.id === id).name).toBe(expectedName);
});

it("does not bring back a deleted idea from its take's journal", async () => {
  const app = await launchWithOpenIdea();
  await recordTake(app, 0.2);
  await closeIdea(app.runtime, app.idea.id);
  deleteIdeas(app.runtime, [app.idea.id]);
  const { services } = await launchRuntime(createFakeServices(app.services));
  expect(readStoredIdeas(services)).toMatchObject([{ deletedAt: expect.any(String), takes: [{}] }]);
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
