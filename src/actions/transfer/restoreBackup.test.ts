import { duplicateIdea } from '@/src/actions/library/duplicateIdea';
import { addFolder } from '@/src/actions/library/folders';
import { updateIdea } from '@/src/actions/library/updateIdea';
import { readBytes, readText, STORAGE_RESERVE_BYTES, writeText } from '@/src/storage/files';
import { writeFolderFile } from '@/src/storage/folderFile';
import { getIdeasDirectory } from '@/src/storage/libraryLayout';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  COVER_BYTES,
  editZip,
  editZipJson,
  getMediaUri,
  renderStoredIdea,
  rezipLikeMac,
  rezipLikeWindows,
  storeSong,
} from '@/test/utilities/archives';
import { collectKillStates, copyStorage } from '@/test/utilities/copyStorage';
import { createFreeTierServices } from '@/test/utilities/freeTier';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';
import {
  cancelAtProgress,
  createBackupBytes,
  launchPhone,
  openBytes,
  type Phone,
} from '@/test/utilities/transfers';

const FOLDER = { id: '01970000-0000-7000-8000-00000000f01d', name: 'Mixtape' };
const source = createFakeServices();
const song = storeSong(source, { folderId: FOLDER.id, tags: ['hook'], placeName: 'München' });
storeSong(source, { name: 'Uptown', createdAt: '2020-03-15T12:00:00.000Z' });
const beatName = song.audioFiles[2].localPath;
let backup: Uint8Array;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  writeFolderFile(source.fileSystem, [FOLDER]);
  backup = await createBackupBytes(await launchPhone(copySource()));
});

function copySource() {
  return createFakeServices({ fileSystem: copyStorage(source.fileSystem) });
}

/** Returns the outcome for each idea, newest first. */
async function restoreBytes(phone: Phone, bytes = backup) {
  const { summary } = await openBytes(phone, bytes);
  return summary.results.map((result) => result.outcome);
}

describe('on a new phone', () => {
  it.each([
    ['as written', async (bytes) => bytes],
    ['zipped again on a Mac', rezipLikeMac],
    ['zipped again on Windows', rezipLikeWindows],
  ])('brings back every field of every idea, %s', async (_title, convertBytes) => {
    const phone = await launchPhone();

    await restoreBytes(phone, await convertBytes(backup));

    expect(readStoredIdeas(phone.services)).toEqual(readStoredIdeas(source));
  });

  it('renders the same samples', async () => {
    const phone = await launchPhone();

    await restoreBytes(phone);

    expect(renderStoredIdea(phone.services, song).equals(renderStoredIdea(source, song))).toBe(
      true,
    );
  });

  it('brings back the cover', async () => {
    const phone = await launchPhone();

    await restoreBytes(phone);

    const uri = getMediaUri(phone.services, song, song.coverUri);
    expect(readBytes(phone.services.fileSystem, uri)).toEqual(COVER_BYTES);
  });

  it('brings back the folders', async () => {
    const phone = await launchPhone();

    await restoreBytes(phone);

    expect(phone.runtime.libraryStore.getState().folders).toEqual([FOLDER]);
  });

  it('uses an existing folder of the same name', async () => {
    const phone = await launchPhone();
    const folderId = addFolder(phone.runtime, 'mixtape');

    await restoreBytes(phone);

    expect(readStoredIdeas(phone.services)[0].folderId).toBe(folderId);
  });

  it('brings back both an idea and its unchanged duplicate', async () => {
    const oldPhone = await launchPhone(copySource());
    await duplicateIdea(oldPhone.runtime, song.id);
    const bytes = await createBackupBytes(oldPhone);

    expect(await restoreBytes(await launchPhone(), bytes)).toEqual(['added', 'added', 'added']);
  });

  it('marks an idea whose audio file the backup lacks', async () => {
    const services = copySource();
    services.fileSystem.remove(getMediaUri(services, song, beatName));
    const bytes = await createBackupBytes(await launchPhone(services));
    const phone = await launchPhone();

    await restoreBytes(phone, bytes);

    expect(phone.runtime.libraryStore.getState().missingAudioFileIds).toEqual({
      [song.id]: [song.audioFiles[2].id],
    });
  });

  it('leaves all eight files of an idea or none after a kill at any write', async () => {
    const phone = await launchPhone();
    const killStates = collectKillStates(phone.services.fileSystem);

    await restoreBytes(phone);

    const fileCounts = killStates.map(
      (state) => state.listFileUris(getIdeasDirectory(state)).length,
    );
    expect(new Set(fileCounts)).toEqual(new Set([0, 8, 16]));
  });

  it('ignores the free limit', async () => {
    const phone = await launchPhone(await createFreeTierServices(3));

    expect(await restoreBytes(phone)).toEqual(['added', 'added']);
  });

  it.each(['idea.json', beatName])(
    'continues after an idea with a damaged file (%#)',
    async (name) => {
      const bytes = await editZip(backup, (files) => files[`ideas/${song.id}/${name}`].fill(0));

      expect(await restoreBytes(await launchPhone(), bytes)).toEqual(['damaged', 'added']);
    },
  );

  it('continues after an idea in a newer format', async () => {
    const path = `ideas/${song.id}/idea.json`;
    const bytes = await editZipJson(backup, path, (manifest) => manifest.formatVersion++);

    expect(await restoreBytes(await launchPhone(), bytes)).toEqual(['newerFormat', 'added']);
  });

  it('keeps only complete ideas when cancelled', async () => {
    const phone = await launchPhone();
    cancelAtProgress(phone, 0.55);

    await restoreBytes(phone);

    const wavUris = phone.services.fileSystem.listFileUris().filter((uri) => uri.endsWith('.wav'));
    expect(wavUris).toEqual(
      song.audioFiles.map((file) => getMediaUri(phone.services, song, file.localPath)),
    );
  });

  it('stops with the reason when the storage is full', async () => {
    const phone = await launchPhone();
    phone.services.fileSystem.setAvailableBytes(
      STORAGE_RESERVE_BYTES + Math.round(1.7 * backup.length),
    );

    expect((await openBytes(phone, backup)).summary).toMatchObject({
      results: [{ outcome: 'added' }],
      stopMessage: expect.stringContaining("isn't enough storage"),
    });
  });
});

describe('on the phone that made the backup', () => {
  async function launchWithChange(fields: object) {
    const phone = await launchPhone(copySource());
    updateIdea(phone.runtime, song.id, (idea) => ({ ...idea, ...fields }));
    return phone;
  }

  it.each([
    [{}, 'skipped'],
    [{ folderId: null, syncState: 'synced' }, 'skipped'],
    [{ bpm: 95 }, 'copied'],
    [{ name: 'Day Drive' }, 'copied'],
    [{ clips: [] }, 'copied'],
    [{ deletedAt: '2027-01-01T00:00:00.000Z' }, 'copied'],
  ])('after the change %j, the idea is %s', async (fields, expectedOutcome) => {
    const phone = await launchWithChange(fields);

    expect(await restoreBytes(phone)).toEqual([expectedOutcome, 'skipped']);
  });

  it('keeps both versions of an idea that differs', async () => {
    const phone = await launchWithChange({ bpm: 95 });

    await restoreBytes(phone);

    const bpms = readStoredIdeas(phone.services).map((idea) => [idea.name, idea.bpm]);
    expect(Object.fromEntries(bpms)).toEqual({
      'Night Drive': 95,
      'Night Drive (2)': 120,
      Uptown: 120,
    });
  });

  it('adds no second copy after a restart', async () => {
    const phone = await launchWithChange({ bpm: 95 });
    await restoreBytes(phone);

    const restartedPhone = await launchPhone(createFakeServices(phone.services));

    expect(await restoreBytes(restartedPhone)).toEqual(['skipped', 'skipped']);
  });

  it('adds a copy of an idea that has lost an audio file', async () => {
    const services = copySource();
    services.fileSystem.remove(getMediaUri(services, song, beatName));

    expect(await restoreBytes(await launchPhone(services))).toEqual(['copied', 'skipped']);
  });

  it('adds a copy beside an unreadable idea, which stays untouched', async () => {
    const services = copySource();
    const manifestUris = ['idea.1.json', 'idea.2.json'].map((name) =>
      getMediaUri(services, song, name),
    );
    manifestUris.forEach((uri) => writeText(services.fileSystem, uri, '{'));

    expect(await restoreBytes(await launchPhone(services))).toEqual(['copied', 'skipped']);
    expect(manifestUris.map((uri) => readText(services.fileSystem, uri))).toEqual(['{', '{']);
  });
});
