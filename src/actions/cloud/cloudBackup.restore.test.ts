import { deleteIdeasPermanently } from '@/src/actions/library/deleteIdeas';
import { addFolder, moveIdeas, removeFolder } from '@/src/actions/library/folders';
import { joinUri } from '@/src/services/FileSystem';
import { readBytes, STORAGE_RESERVE_BYTES } from '@/src/storage/files';
import { getAudioUri } from '@/src/storage/libraryLayout';
import {
  COVER_BYTES,
  getDirectory,
  listNames,
  renameIdea,
  setUpCloudPhones,
} from '@/test/utilities/cloudPhones';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { renderMix } from '@/test/utilities/renderedMix';
import { measureMaxDifference, measurePeak } from '@/test/utilities/signals';
import { EMAIL } from '@/test/utilities/testServer';

import { setSyncEnabled } from './syncStates';

const { api, launchBackedUpPhone, launchPhone, restoreOnNewPhone, runBackup, runRestore } =
  setUpCloudPhones();

afterEach(() => jest.restoreAllMocks());

describe('a restore on a new phone', () => {
  it('renders the same samples', async () => {
    const oldPhone = await launchBackedUpPhone(5);

    const newPhone = await restoreOnNewPhone();

    const [expected, actual] = [oldPhone, newPhone].map(
      (phone) => renderMix({ ...phone, directory: getDirectory(phone, phone.idea) }, 5).left,
    );
    expect(measurePeak(expected)).toBeGreaterThan(0.1);
    expect(measureMaxDifference(expected, actual)).toBe(0);
  });

  it('brings back the cover', async () => {
    await launchBackedUpPhone();

    const phone = await restoreOnNewPhone();

    const coverUri = joinUri(getDirectory(phone, phone.idea), phone.idea.coverUri);
    expect(readBytes(phone.services.fileSystem, coverUri)).toEqual(COVER_BYTES);
  });

  it('brings back the folders with their ideas', async () => {
    const oldPhone = await launchPhone();
    const folderId = addFolder(oldPhone.runtime, 'Mixtape');
    moveIdeas(oldPhone.runtime, [oldPhone.idea.id], folderId);
    await runBackup(oldPhone);

    const { runtime, idea } = await restoreOnNewPhone();

    expect(runtime.libraryStore.getState().folders).toEqual([
      { id: idea.folderId, name: 'Mixtape' },
    ]);
  });

  it('does not bring back a folder that was deleted before the last backup', async () => {
    const oldPhone = await launchPhone();
    const folderId = addFolder(oldPhone.runtime, 'Mixtape');
    moveIdeas(oldPhone.runtime, [oldPhone.idea.id], folderId);
    await runBackup(oldPhone);
    removeFolder(oldPhone.runtime, folderId);
    await runBackup(oldPhone);

    const { runtime } = await restoreOnNewPhone();

    expect(runtime.libraryStore.getState().folders).toEqual([]);
  });

  it('brings back a file that the old phone lost between two backups', async () => {
    const oldPhone = await launchBackedUpPhone();
    const [audioFile] = oldPhone.idea.audioFiles;
    oldPhone.services.fileSystem.remove(
      getAudioUri(getDirectory(oldPhone, oldPhone.idea), audioFile),
    );
    renameIdea(oldPhone, oldPhone.idea, 'Renamed');
    await runBackup(oldPhone);

    const { runtime, idea } = await restoreOnNewPhone();

    expect(runtime.ideaRepository.findMissingAudioFileIds(idea)).toEqual([]);
  });

  it('adds no idea whose download has a wrong MD5', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await launchBackedUpPhone();
    api.interceptRequest = async (request, send) => {
      const response = await send();
      if (request.responseType === 'arraybuffer') new Uint8Array(response.data)[5] ^= 1;
      return response;
    };

    const phone = await restoreOnNewPhone();

    expect(phone.summary.results).toEqual([{ name: 'Night Drive', outcome: 'damaged' }]);
    expect(listNames(phone)).toEqual([]);
  });

  it('reports a connection error for a response that ends early', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await launchBackedUpPhone();
    api.interceptRequest = async (request, send) => {
      const response = await send();
      if (request.responseType === 'arraybuffer') response.data = response.data.slice(0, 3);
      return response;
    };

    const { summary } = await restoreOnNewPhone();

    expect(summary.stopMessage).toMatch(/Check your connection/);
  });

  it('goes on past an idea in a newer format', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await launchBackedUpPhone();
    api.interceptRequest = async (request, send) => {
      const response = await send();
      if (request.url === '/backup/ideas') response.data.ideas.unshift({ formatVersion: 2 });
      return response;
    };

    const { summary } = await restoreOnNewPhone();

    expect(summary.results.map(({ outcome }) => outcome)).toEqual(['newerFormat', 'added']);
  });

  it('stops with the reason when the phone has no space', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await launchBackedUpPhone();
    const phone = await launchRuntime(await api.createSignedInPhone());
    phone.services.fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES + 5000);

    const summary = await runRestore(phone);

    expect(summary.stopMessage).toMatch(/isn't enough storage/);
  });
});

it('downloads nothing for an idea that the phone has', async () => {
  const phone = await launchBackedUpPhone();

  const summary = await runRestore(phone);

  expect(summary.results).toEqual([{ name: 'Night Drive', outcome: 'skipped' }]);
  expect(api.takeRequests()).not.toContain('GET /media/*');
});

it('restores an idea that has changed since as a copy', async () => {
  const phone = await launchBackedUpPhone();
  renameIdea(phone, phone.idea, 'Renamed');

  await runRestore(phone);

  expect(listNames(phone)).toEqual(['Night Drive', 'Renamed']);
});

describe("a subscriber's restore", () => {
  async function launchSyncedPhone() {
    await api.server.setSyncActive(EMAIL, true);
    const phone = await launchPhone();
    setSyncEnabled(phone.runtime, true);
    await api.advanceTime(4);
    return phone;
  }

  it('brings back an idea that was only synced', async () => {
    await launchSyncedPhone();

    expect(listNames(await restoreOnNewPhone())).toEqual(['Night Drive']);
  });

  it('takes a synced edit that is later than the backup', async () => {
    const oldPhone = await launchSyncedPhone();
    await runBackup(oldPhone);
    renameIdea(oldPhone, oldPhone.idea, 'Renamed');
    await api.advanceTime(4);

    expect(listNames(await restoreOnNewPhone())).toEqual(['Renamed']);
  });

  it('takes a backed-up edit that is later than the synced copy', async () => {
    const oldPhone = await launchSyncedPhone();
    setSyncEnabled(oldPhone.runtime, false);
    renameIdea(oldPhone, oldPhone.idea, 'Renamed');
    await runBackup(oldPhone);

    expect(listNames(await restoreOnNewPhone())).toEqual(['Renamed']);
  });

  it('omits an idea that was permanently deleted while Cloud Sync was off', async () => {
    const phone = await launchSyncedPhone();
    setSyncEnabled(phone.runtime, false);
    deleteIdeasPermanently(phone.runtime, [phone.idea.id]);

    await runRestore(phone);

    expect(listNames(phone)).toEqual([]);
  });

  it('omits an idea that was permanently deleted on a phone that has never synced', async () => {
    await launchSyncedPhone();
    const phone = await restoreOnNewPhone();
    deleteIdeasPermanently(phone.runtime, [phone.idea.id]);

    await runRestore(phone);

    expect(listNames(phone)).toEqual([]);
  });

  it("brings back another phone's later version of a permanently deleted idea", async () => {
    const oldPhone = await launchSyncedPhone();
    const newPhone = await restoreOnNewPhone();
    deleteIdeasPermanently(newPhone.runtime, [newPhone.idea.id]);
    renameIdea(oldPhone, oldPhone.idea, 'Renamed');
    await api.advanceTime(4);

    await runRestore(newPhone);

    expect(listNames(newPhone)).toEqual(['Renamed']);
  });
});
