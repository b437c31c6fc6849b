import { handleForeground } from '@/src/actions/appLifecycle';
import { openIdea } from '@/src/actions/editor/openIdea';
import { createDraftIdea } from '@/src/actions/library/createIdea';
import { deleteIdeasPermanently } from '@/src/actions/library/deleteIdeas';
import { updateIdea } from '@/src/actions/library/updateIdea';
import { startRecording } from '@/src/actions/recording/startRecording';
import { stopRecording } from '@/src/actions/recording/stopRecording';
import { createUuid } from '@/src/domain/ids';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { advanceStream } from '@/test/utilities/recordTake';
import { createConstant } from '@/test/utilities/renderedMix';
import { readStoredIdeas, storeIdea } from '@/test/utilities/storedIdeas';
import { EMAIL, SERVER_ERROR, setUpTestServer } from '@/test/utilities/testServer';

import { signOut } from './account';
import { queueRemoteDeletions } from './remoteDeletions';
import { getUserId } from './session';
import { setSyncEnabled } from './syncStates';

const OTHER_EMAIL = 'jay@sixteens.test';

const api = setUpTestServer();

/** Launches a subscriber's phone while offline, so that its one idea is still in the queue. */
async function launchPhone(durationSec = 0.1) {
  const services = await api.createSyncingPhone();
  const samples = createConstant(0.25, durationSec);
  const idea = storeIdea(services, { lanes: [{ clips: [{ samples }] }] });
  api.server.switches.isOffline = true;
  const { runtime } = await launchRuntime(services);
  await api.waitUntilIdle();
  api.server.switches.isOffline = false;
  api.takeRequests();
  return {
    runtime,
    services,
    idea,
    renameIdea: (name) => updateIdea(runtime, idea.id, (value) => ({ ...value, name })),
    readSyncState: () => readStoredIdeas(services)[0].syncState,
    async readRemoteNames() {
      const documents = await api.readDocuments(getUserId(runtime), 'sync');
      return documents.map((document) => document.idea.name);
    },
  };
}

async function launchSyncedPhone() {
  const phone = await launchPhone();
  await api.advanceTime(4);
  api.takeRequests();
  return phone;
}

const listUploads = () => api.takeRequests().filter((request) => request.startsWith('PUT'));

it('sends the media before the idea', async () => {
  await launchPhone();

  await api.advanceTime(4);

  expect(listUploads()).toEqual(['PUT /media/*', 'PUT /ideas/*']);
});

it('changes neither updatedAt nor the undo stack', async () => {
  const { runtime, services, idea } = await launchPhone();
  await openIdea(runtime, idea.id);

  await api.advanceTime(4);

  expect(readStoredIdeas(services)).toMatchObject([
    { syncState: 'synced', updatedAt: idea.updatedAt },
  ]);
  expect(runtime.editorStore.getState().undoStack).toEqual([]);
});

it('sends one request for several quick edits', async () => {
  const { renameIdea } = await launchSyncedPhone();

  ['N', 'Ne', 'New'].forEach(renameIdea);
  await api.advanceTime(10);

  expect(api.takeRequests()).toEqual(['PUT /ideas/*']);
});

it('keeps and sends an edit that is made during an upload', async () => {
  const { renameIdea, readRemoteNames } = await launchSyncedPhone();
  api.interceptRequest = (request, send) => {
    if (request.data?.idea.name === 'First') renameIdea('Second');
    return send();
  };

  renameIdea('First');
  await api.advanceTime(8);

  expect(await readRemoteNames()).toEqual(['Second']);
});

it('does not send an empty draft', async () => {
  const { runtime } = await launchSyncedPhone();

  createDraftIdea(runtime, 90);
  await api.advanceTime(4);

  expect(api.takeRequests()).toEqual([]);
});

it('resumes a cut-off file after a restart', async () => {
  const { services, readSyncState } = await launchPhone(5);
  const sentRanges = [];
  api.interceptRequest = async (request, send) => {
    const response = await send();
    if (request.headers['Content-Range']) sentRanges.push(request.headers['Content-Range']);
    if (response.status === 202) api.server.switches.isOffline = true;
    return response;
  };
  await api.advanceTime(4);

  api.server.switches.isOffline = false;
  await launchRuntime(createFakeServices(services));
  await api.advanceTime(4);

  expect(sentRanges).toEqual(['bytes 0-524287/661544', 'bytes 524288-661543/661544']);
  expect(readSyncState()).toBe('synced');
});

it('sends nothing during a take, and the take after it', async () => {
  const { runtime, services, idea, renameIdea } = await launchSyncedPhone();
  await openIdea(runtime, idea.id);
  renameIdea('Renamed');

  await startRecording(runtime, 0);
  advanceStream(services, 0.5);
  await api.advanceTime(10);
  expect(api.takeRequests()).toEqual([]);

  await stopRecording(runtime);
  await api.advanceTime(4);
  expect(listUploads()).toEqual(['PUT /media/*', 'PUT /ideas/*']);
});

it('doubles the delay after each failure, and stops with an error after five', async () => {
  const { renameIdea, readSyncState } = await launchSyncedPhone();
  const timesMs = [];
  api.interceptRequest = async () => {
    timesMs.push(Date.now());
    return SERVER_ERROR;
  };

  renameIdea('Renamed');
  await jest.advanceTimersByTimeAsync(600_000);

  const delaysMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000]);
  expect(readSyncState()).toBe('error');
});

it('uses up no retry while offline', async () => {
  const { renameIdea, readRemoteNames } = await launchSyncedPhone();
  api.interceptRequest = () => Promise.reject(new Error('offline'));
  renameIdea('Renamed');
  await jest.advanceTimersByTimeAsync(600_000);

  api.interceptRequest = (_request, send) => send();
  await api.advanceTime(60);

  expect(await readRemoteNames()).toEqual(['Renamed']);
});

it('stops after a 403, and leaves both copies as they are', async () => {
  const { renameIdea, readSyncState, readRemoteNames } = await launchSyncedPhone();
  await api.server.setSyncActive(EMAIL, false);

  renameIdea('Renamed');
  await api.advanceTime(20);

  expect(api.takeRequests()).toEqual(['PUT /ideas/*']);
  expect([readSyncState(), await readRemoteNames()]).toEqual(['pending', ['Night Drive']]);
});

it('continues once the subscription is renewed', async () => {
  const { runtime, renameIdea, readRemoteNames } = await launchSyncedPhone();
  await api.server.setSyncActive(EMAIL, false);
  renameIdea('Renamed');
  await api.advanceTime(4);

  await api.server.setSyncActive(EMAIL, true);
  handleForeground(runtime);
  await api.waitUntilIdle();

  expect(await readRemoteNames()).toEqual(['Renamed']);
});

it('removes an idea that was deleted for good before a restart', async () => {
  const { runtime, services, idea, readRemoteNames } = await launchSyncedPhone();

  deleteIdeasPermanently(runtime, [idea.id]);
  await launchRuntime(createFakeServices(services));
  await api.advanceTime(4);

  expect(await readRemoteNames()).toEqual([]);
});

it('sends an edit while the server refuses a deletion', async () => {
  const { runtime, idea, renameIdea, readRemoteNames } = await launchSyncedPhone();
  api.interceptRequest = async (request, send) =>
    request.method === 'DELETE' ? SERVER_ERROR : send();
  queueRemoteDeletions(runtime, [{ ...idea, id: createUuid(new Date()) }]);

  renameIdea('Renamed');
  await api.advanceTime(4);

  expect(await readRemoteNames()).toEqual(['Renamed']);
});

describe('when another subscriber signs in', () => {
  async function switchUser() {
    const phone = await launchSyncedPhone();
    await api.server.setSyncActive(OTHER_EMAIL, true);
    await api.waitFor(signOut(phone.runtime));
    await api.signIn(phone.runtime, OTHER_EMAIL);
    return phone;
  }

  it('resets the sync state and uploads nothing', async () => {
    const { readSyncState } = await switchUser();

    await api.advanceTime(10);

    expect([readSyncState(), listUploads()]).toEqual(['local', []]);
  });

  it('uploads the idea with its media once that user turns Cloud Sync on', async () => {
    const { runtime } = await switchUser();

    setSyncEnabled(runtime, true);
    await api.waitUntilIdle();

    const [document] = await api.readDocuments(getUserId(runtime), 'sync');
    expect(document.idea.audioFiles[0].remoteKey).toMatch(/-13274$/);
  });
});
