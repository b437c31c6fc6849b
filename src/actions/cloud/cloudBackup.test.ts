import {
  deleteIdeas,
  deleteIdeasPermanently,
  restoreDeletedIdea,
} from '@/src/actions/library/deleteIdeas';
import { addFolder, moveIdeas, removeFolder } from '@/src/actions/library/folders';
import { updateIdea } from '@/src/actions/library/updateIdea';
import { joinUri } from '@/src/services/FileSystem';
import { readBytes, STORAGE_RESERVE_BYTES, writeBytes } from '@/src/storage/files';
import { getAudioUri, getIdeaDirectory } from '@/src/storage/libraryLayout';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { renderMix } from '@/test/utilities/renderedMix';
import {
  createSineSignal,
  measureMaxDifference,
  measurePeak,
  sampleSignal,
} from '@/test/utilities/signals';
import { readStoredIdeas, storeIdea } from '@/test/utilities/storedIdeas';
import { EMAIL, setUpTestServer } from '@/test/utilities/testServer';

import { createCloudBackup, restoreCloudBackup } from './cloudBackup';
import { getUserId } from './session';
import { setSyncEnabled } from './syncStates';

const COVER_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);

const api = setUpTestServer();

const getDirectory = ({ services }, idea) => getIdeaDirectory(services.fileSystem, idea.id);
const runBackup = ({ runtime }) => api.waitFor(createCloudBackup(runtime));
const listNames = ({ services }) =>
  readStoredIdeas(services)
    .map(({ name }) => name)
    .sort();
const renameIdea = ({ runtime }, { id }, name) =>
  updateIdea(runtime, id, (idea) => ({ ...idea, name }));

async function launchPhone(name = 'Night Drive', durationSec = 0.1) {
  const services = await api.createSignedInPhone();
  const samples = sampleSignal(createSineSignal(220, 0.5), durationSec);
  const lanes = [{ preset: 'warm', clips: [{ samples }] }];
  const idea = storeIdea(services, { name, lanes, coverUri: 'cover.jpg' });
  const coverUri = joinUri(getDirectory({ services }, idea), 'cover.jpg');
  writeBytes(services.fileSystem, coverUri, COVER_BYTES);
  return { ...(await launchRuntime(services)), idea };
}

async function launchBackedUpPhone(durationSec?: number) {
  const phone = await launchPhone('Night Drive', durationSec);
  await runBackup(phone);
  api.takeRequests();
  return phone;
}

async function runRestore({ runtime }) {
  await api.waitFor(restoreCloudBackup(runtime));
  return runtime.transferStore.getState().dialog?.summary;
}

async function restoreOnNewPhone() {
  const phone = await launchRuntime(await api.createSignedInPhone());
  const summary = await runRestore(phone);
  return { ...phone, summary, idea: readStoredIdeas(phone.services)[0] };
}

async function backUpEditOnNewPhone() {
  const newPhone = await restoreOnNewPhone();
  renameIdea(newPhone, newPhone.idea, 'Renamed');
  await runBackup(newPhone);
}

afterEach(() => jest.restoreAllMocks());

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
});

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

it('sends no idea again that has not changed', async () => {
  const phone = await launchBackedUpPhone();

  await runBackup(phone);

  expect(api.takeRequests()).toEqual(['PUT /backup/folders', 'GET /backup/ideas/versions']);
});

it("keeps the old phone's ideas when a new phone backs up", async () => {
  await launchBackedUpPhone();
  const newPhone = await launchPhone('Uptown');

  await runBackup(newPhone);

  expect(await api.readDocuments(getUserId(newPhone.runtime), 'backup')).toHaveLength(2);
});

it('reports an idea of which another phone has backed up a later version', async () => {
  const oldPhone = await launchBackedUpPhone();
  await backUpEditOnNewPhone();

  const result = await runBackup(oldPhone);

  expect(result).toEqual({ uploadedCount: 0, outdatedNames: ['Night Drive'], failures: [] });
});

it('does not send an outdated idea whose folder was deleted', async () => {
  const oldPhone = await launchPhone();
  const folderId = addFolder(oldPhone.runtime, 'Mixtape');
  moveIdeas(oldPhone.runtime, [oldPhone.idea.id], folderId);
  await runBackup(oldPhone);
  await backUpEditOnNewPhone();
  removeFolder(oldPhone.runtime, folderId);

  const result = await runBackup(oldPhone);

  expect(result.uploadedCount).toBe(0);
});

it("keeps another phone's later version of an idea that is deleted for good", async () => {
  const { runtime, idea } = await launchBackedUpPhone();
  await backUpEditOnNewPhone();
  deleteIdeas(runtime, [idea.id]);

  deleteIdeasPermanently(runtime, [idea.id]);
  await api.waitUntilIdle();

  expect(await api.readDocuments(getUserId(runtime), 'backup')).toHaveLength(1);
  expect(runtime.accountStore.getState().pendingDeletions).toEqual([]);
});

it('does not send an outdated idea that was deleted and restored', async () => {
  const oldPhone = await launchBackedUpPhone();
  await backUpEditOnNewPhone();
  deleteIdeas(oldPhone.runtime, [oldPhone.idea.id]);
  await restoreDeletedIdea(oldPhone.runtime, oldPhone.idea.id);

  const result = await runBackup(oldPhone);

  expect(result.uploadedCount).toBe(0);
});

it('backs up a move to Recently Deleted', async () => {
  const phone = await launchBackedUpPhone();
  deleteIdeas(phone.runtime, [phone.idea.id]);

  await runBackup(phone);

  const [{ idea }] = await api.readDocuments(getUserId(phone.runtime), 'backup');
  expect(idea.deletedAt).not.toBeNull();
});

it('removes an idea that is deleted for good', async () => {
  const { runtime, idea } = await launchBackedUpPhone();
  deleteIdeas(runtime, [idea.id]);

  deleteIdeasPermanently(runtime, [idea.id]);
  await api.waitUntilIdle();

  expect(await api.readDocuments(getUserId(runtime), 'backup')).toEqual([]);
});

it('sends no further request after a cancellation', async () => {
  const phone = await launchPhone();
  api.interceptRequest = (request, send) => {
    if (request.method === 'HEAD') phone.runtime.transferStore.getState().dialog.cancelTask();
    return send();
  };

  await runBackup(phone);

  expect(api.takeRequests().filter((request) => request.endsWith('*'))).toEqual([]);
  expect(phone.runtime.accountStore.getState().lastBackupAt).toBeNull();
});
