import { randomBytes, randomUUID } from 'node:crypto';

import { BACKENDS, setUpServer } from './support/backends';
import { createDocument, putIdea } from './support/documents';
import { downloadFile, putFile, putRange } from './support/uploads';

const bytes = randomBytes(1000);
const folders = [{ id: randomUUID(), name: 'Demos' }];
const id = '01a1e5a0-0000-7000-8000-000000000016';
const document = createDocument({ id, remoteKeys: ['take'] });

describe.each(BACKENDS)('isolation between users on %s', (backend) => {
  const server = setUpServer(backend);
  let owner;
  let otherUser;
  beforeEach(async () => {
    owner = await server.createUser({ syncActive: true });
    otherUser = await server.createUser({ syncActive: true });
    await putFile(owner, 'take', bytes).expect(200);
    await putIdea(owner, document, '/ideas').expect(200);
    await putIdea(owner, document, '/backup/ideas').expect(200);
    await owner.api.put('/backup/folders').send({ folders }).expect(200);
  });

  async function expectOwnerDataUnchanged() {
    await owner.api.get(`/ideas/${id}`).expect(document);
    await owner.api.get(`/backup/ideas/${id}`).expect(document);
    await owner.api.get('/backup/folders').expect({ folders });
    expect(await downloadFile(owner, 'take')).toEqual(bytes);
  }

  it.each([
    ['get', `/ideas/${id}`],
    ['get', `/backup/ideas/${id}`],
    ['get', '/media/take'],
    ['head', '/media/take'],
  ])("answers another user's %s %s with 404", async (method, path) => {
    await otherUser.api[method](path).expect(404);
  });

  it.each([
    ['/ideas', { ideas: [], nextCursor: null }],
    ['/backup/ideas/versions', { versions: [] }],
    ['/backup/folders', { folders: [] }],
  ])('lists nothing to another user at %s', async (path, expectedBody) => {
    await otherUser.api.get(path).expect(200, expectedBody);
  });

  it('keeps writes under the same ids and keys apart', async () => {
    await putFile(otherUser, 'take', randomBytes(1000)).expect(200);
    await putIdea(otherUser, createDocument({ id }), '/ideas').expect(200);
    await putIdea(otherUser, createDocument({ id }), '/backup/ideas').expect(200);
    await otherUser.api.put('/backup/folders').send({ folders: [] }).expect(200);

    await expectOwnerDataUnchanged();
  });

  it('keeps deletions apart', async () => {
    await otherUser.api.delete(`/ideas/${id}`).expect(204);
    await otherUser.api.delete(`/backup/ideas/${id}`).expect(204);
    await otherUser.api.delete('/account').expect(204);

    await expectOwnerDataUnchanged();
  });

  it("refuses an idea that refers to another user's file", async () => {
    await putIdea(otherUser, document).expect(422);
  });

  it("refuses to continue another user's upload", async () => {
    await putRange(owner, 'partial', bytes, 0, 400);

    await putRange(otherUser, 'partial', bytes, 400).expect(409);
  });
});
