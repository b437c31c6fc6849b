import { createCloudBackup, restoreCloudBackup } from '@/src/actions/cloud/cloudBackup';
import { updateIdea } from '@/src/actions/library/updateIdea';
import { joinUri } from '@/src/services/FileSystem';
import { writeBytes } from '@/src/storage/files';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import { launchRuntime } from './launchRuntime';
import { createSineSignal, sampleSignal } from './signals';
import { readStoredIdeas, storeIdea } from './storedIdeas';
import { setUpTestServer } from './testServer';

export const COVER_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);

export const getDirectory = ({ services }, idea) => getIdeaDirectory(services.fileSystem, idea.id);

export const listNames = ({ services }) =>
  readStoredIdeas(services)
    .map(({ name }) => name)
    .sort();

export const renameIdea = ({ runtime }, { id }, name) =>
  updateIdea(runtime, id, (idea) => ({ ...idea, name }));

/** Starts the test server, and returns functions for phones that are signed in to one account. */
export function setUpCloudPhones() {
  const api = setUpTestServer();
  const runBackup = ({ runtime }) => api.waitFor(createCloudBackup(runtime));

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

  return {
    api,
    backUpEditOnNewPhone,
    launchBackedUpPhone,
    launchPhone,
    restoreOnNewPhone,
    runBackup,
    runRestore,
  };
}
