import { BACKENDS, setUpServer } from './support/backends';
import { createDocument, putIdea } from './support/documents';
import { openUpload, putFile, putRange } from './support/uploads';

describe.each(BACKENDS)('a quota of 1,000 bytes on %s', (backend) => {
  const server = setUpServer(backend);
  let user;
  beforeEach(async () => {
    await server.restartApp({ settings: { quotaBytes: 1000 } });
    user = await server.createUser();
  });

  it('appears in the account with the usage', async () => {
    await putFile(user, 'take', Buffer.alloc(300));

    const { body } = await user.api.get('/account');

    expect(body).toMatchObject({ usedBytes: 300, quotaBytes: 1000 });
  });

  it('refuses the first range of a file that would not fit', async () => {
    await putRange(user, 'take', Buffer.alloc(1001), 0, 10).expect(413);
  });

  it('admits only the concurrent uploads that fit', async () => {
    const keys = ['a', 'b', 'c', 'd', 'e', 'f'];

    const responses = await Promise.all(keys.map((key) => putFile(user, key, Buffer.alloc(500))));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 413, 413, 413, 413]);
  });

  it('admits a retry of a file that fills it', async () => {
    await putFile(user, 'take', Buffer.alloc(1000));

    await putFile(user, 'take', Buffer.alloc(1000)).expect(200);
  });

  it('does not grow through repeated replacement', async () => {
    await putFile(user, 'take', Buffer.alloc(1000));
    await putRange(user, 'take', Buffer.alloc(1000), 0, 10);

    await putFile(user, 'take', Buffer.alloc(2000)).expect(413);
  });

  it.each([
    [1000, 200],
    [1001, 413],
  ])('answers %i bytes without Content-Length with %i', async (byteCount, expectedStatus) => {
    const upload = openUpload(user, 'take');
    upload.stream.write(Buffer.alloc(byteCount));
    upload.stream.end();

    expect(await upload.status).toBe(expectedStatus);
  });

  it('counts ideas', async () => {
    await putIdea(user, createDocument({ name: 'x'.repeat(1000) })).expect(413);
  });

  it('applies to each user separately', async () => {
    await putFile(user, 'take', Buffer.alloc(1000));

    await putFile(await server.createUser(), 'take', Buffer.alloc(1000)).expect(200);
  });
});
