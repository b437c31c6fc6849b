import { loadLibrary } from '@/src/actions/library/loadLibrary';
import { createRuntime } from '@/src/state/runtime';
import { STORAGE_RESERVE_BYTES } from '@/src/storage/files';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { getMediaUri, storeSong } from '@/test/utilities/archives';
import { createConstant } from '@/test/utilities/renderedMix';
import { readStoredIdeas, storeIdea } from '@/test/utilities/storedIdeas';
import {
  cancelAtProgress,
  createBackupBytes,
  launchPhone,
  openBytes,
} from '@/test/utilities/transfers';

import { createZipBackup } from './createZipBackup';

// A part holds two of the test's ideas.
jest.mock('@/src/archive/planBackup', () => ({
  ...jest.requireActual('@/src/archive/planBackup'),
  MAX_PART_BYTES: 130_000,
}));

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

function createLibrary(ideaCount: number) {
  const services = createFakeServices();
  for (let day = 1; day <= ideaCount; day++) {
    storeSong(services, { name: `Song ${day}`, createdAt: `2020-03-0${day}T12:00:00.000Z` });
  }
  return services;
}

describe('createZipBackup', () => {
  it('includes the ideas in Recently Deleted', async () => {
    const services = createFakeServices();
    storeSong(services, { deletedAt: new Date().toISOString() });

    const bytes = await createBackupBytes(await launchPhone(services));

    const { summary } = await openBytes(await launchPhone(), bytes);
    expect(summary.results).toEqual([{ name: 'Night Drive', outcome: 'addedAsDeleted' }]);
  });

  it('reports an idea with a missing file, and keeps the rest of it restorable', async () => {
    const services = createFakeServices();
    const idea = storeSong(services);
    services.fileSystem.remove(getMediaUri(services, idea, idea.audioFiles[2].localPath));

    const result = await createZipBackup((await launchPhone(services)).runtime);

    expect(result.incompleteNames).toEqual(['Night Drive']);
    const { summary } = await openBytes(
      await launchPhone(),
      services.shareSheet.sharedFiles[0].bytes,
    );
    expect(summary.results).toMatchObject([{ outcome: 'added' }]);
  });

  it('includes the ideas that are not loaded yet', async () => {
    const services = createFakeServices();
    for (let index = 0; index < 25; index++) storeIdea(services);
    jest.useRealTimers();
    const runtime = createRuntime(services);
    void loadLibrary(runtime);

    expect(await createZipBackup(runtime)).toMatchObject({ ideaCount: 25 });
  });

  it('names an idea that it leaves out', async () => {
    const services = createLibrary(1);
    storeSong(services, { name: 'Endless', tags: Array(501).fill('hook') });

    const result = await createZipBackup((await launchPhone(services)).runtime);

    expect(result).toMatchObject({ ideaCount: 1, omittedNames: ['Endless'] });
  });

  it('leaves no file when cancelled', async () => {
    const services = createFakeServices();
    storeIdea(services, { lanes: [{ clips: [{ samples: createConstant(0.5, 10) }] }] });
    const phone = await launchPhone(services);
    cancelAtProgress(phone, 0.1);

    expect(await createZipBackup(phone.runtime)).toBeNull();
    expect(services.fileSystem.listFileUris(services.fileSystem.cacheDirectory)).toEqual([]);
  });

  it('names a lack of storage as the cause of a failure', async () => {
    const { runtime, services } = await launchPhone(createLibrary(1));
    services.fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES);

    await createZipBackup(runtime);

    expect(runtime.transferStore.getState().dialog).toMatchObject({
      title: 'Backup failed',
      message: expect.stringContaining("isn't enough storage"),
    });
  });
});

describe('a library larger than one part', () => {
  it('gives parts that each restore alone', async () => {
    const { runtime, services } = await launchPhone(createLibrary(3));

    await createZipBackup(runtime);

    const namesByPart = [];
    for (const { bytes } of services.shareSheet.sharedFiles) {
      const phone = await launchPhone();
      await openBytes(phone, bytes);
      namesByPart.push(readStoredIdeas(phone.services).map((idea) => idea.name));
    }
    expect(namesByPart).toEqual([['Song 3', 'Song 2'], ['Song 1']]);
  });

  it('stores one part at a time', async () => {
    const { runtime, services } = await launchPhone(createLibrary(5));
    services.fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES + 130_000);

    expect(await createZipBackup(runtime)).toMatchObject({ ideaCount: 5, partCount: 3 });
  });

  it('shares a part again on request', async () => {
    const { runtime, services } = await launchPhone(createLibrary(3), ['alternative']);

    await createZipBackup(runtime);

    const labels = services.shareSheet.sharedFiles.map(({ name }) => /\((.+)\)/.exec(name)[1]);
    expect(labels).toEqual(['Part 1 of 2', 'Part 1 of 2', 'Part 2 of 2']);
  });

  it('does not count as a backup if it is cancelled between parts', async () => {
    const { runtime } = await launchPhone(createLibrary(3), ['cancel']);

    await createZipBackup(runtime);

    expect(runtime.settingsStore.getState().lastZipBackupAt).toBeNull();
  });
});
