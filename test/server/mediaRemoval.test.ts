import { randomBytes, randomUUID } from 'node:crypto';

import { runMaintenance } from '../../server/maintenance';
import { BACKENDS, setUpServer } from './support/backends';
import { createDocument, putIdea } from './support/documents';
import { downloadFile, putFile, putRange, sendFirstBytes } from './support/uploads';

const bytes = randomBytes(1000);
const document = createDocument({ remoteKeys: ['take'] });
const { id } = document.idea;

describe.each(BACKENDS)('media removal on %s', (backend) => {
  const server = setUpServer(backend);
  const listFileIds = () => server.mediaStore.listFileIds(user.userId);
  const deleteBackup = () => user.api.delete(`/backup/ideas/${id}`).expect(204);
  let user;
  beforeEach(async () => {
    user = await server.createUser({ syncActive: true });
  });

  async function runMaintenanceAfter(duration) {
    server.advanceClock(duration);
    await runMaintenance(server.dependencies);
  }

  describe('a file that a backed-up idea refers to', () => {
    beforeEach(async () => {
      await putFile(user, 'take', bytes);
      await putIdea(user, document).expect(200);
    });

    it('is removed with the idea', async () => {
      await deleteBackup();

      expect(await listFileIds()).toEqual([]);
    });

    it('is removed when a new version drops it', async () => {
      await putIdea(user, createDocument({ id }));

      expect(await listFileIds()).toEqual([]);
    });

    it('is removed when its key is uploaded again', async () => {
      await putFile(user, 'take', bytes);

      expect(await listFileIds()).toHaveLength(1);
    });

    it('stays while an idea in the other collection has it as its cover', async () => {
      await putIdea(user, createDocument({ coverKey: 'take' }), '/ideas');

      await deleteBackup();

      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });

    it('stays if it was uploaded again for an idea that has yet to arrive', async () => {
      await putFile(user, 'take', bytes);

      await deleteBackup();

      await putIdea(user, createDocument({ remoteKeys: ['take'] })).expect(200);
    });

    it('outlives an abandoned replacement', async () => {
      await putRange(user, 'take', randomBytes(1000), 0, 400);

      await runMaintenanceAfter({ days: 8 });

      expect(await listFileIds()).toHaveLength(1);
      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });
  });

  it.each([
    [6, 2],
    [8, 0],
  ])('after %i days, keeps %i of two unreferenced uploads', async (days, expectedCount) => {
    await putFile(user, 'complete', bytes);
    await putRange(user, 'partial', bytes, 0, 400);

    await runMaintenanceAfter({ days });

    expect(await listFileIds()).toHaveLength(expectedCount);
  });

  it("counts the retention from an upload's latest range", async () => {
    await putRange(user, 'take', bytes, 0, 400);
    server.advanceClock({ days: 6 });
    await putRange(user, 'take', bytes, 400, 800);

    await runMaintenanceAfter({ days: 6 });

    await putRange(user, 'take', bytes, 800).expect(200);
  });

  it('leaves an upload in progress intact', async () => {
    const upload = await sendFirstBytes(user, 'take', bytes, 400);

    await deleteBackup();
    await runMaintenanceAfter({ hours: 1 });
    upload.stream.end(bytes.subarray(400));

    expect(await upload.status).toBe(200);
  });

  it('removes a file that has no record', async () => {
    await server.mediaStore.createFile({ userId: user.userId, id: randomUUID() });

    await runMaintenance(server.dependencies);

    expect(await listFileIds()).toEqual([]);
  });

  it('keeps the files of a user that this database does not know', async () => {
    const userId = randomUUID();
    await server.mediaStore.createFile({ userId, id: randomUUID() });

    await runMaintenance(server.dependencies);

    expect(await server.mediaStore.listFileIds(userId)).toHaveLength(1);
  });
});
