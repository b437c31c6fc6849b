import {
  deleteIdeas,
  deleteIdeasPermanently,
  restoreDeletedIdea,
} from '@/src/actions/library/deleteIdeas';
import { addFolder, moveIdeas, removeFolder } from '@/src/actions/library/folders';
import { setUpCloudPhones } from '@/test/utilities/cloudPhones';

import { getUserId } from './session';

const { api, backUpEditOnNewPhone, launchBackedUpPhone, launchPhone, runBackup } =
  setUpCloudPhones();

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
