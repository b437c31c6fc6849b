import * as fc from 'fast-check';

import { MAX_DOCUMENT_BYTES } from '../../common/api/ideas';
import { BACKENDS, setUpServer } from './support/backends';
import { createDocument } from './support/documents';
import { putFile } from './support/uploads';

const id = '01a1e5a0-0000-7000-8000-000000000016';
const ideaPath = `/backup/ideas/${id}`;
const document = createDocument({ id, remoteKeys: ['take'] });

const JSON_ROUTES = [
  ['post', '/auth/request-code'],
  ['post', '/auth/verify'],
  ['put', ideaPath],
  ['put', '/backup/folders'],
  ['put', '/subscription'],
  ['post', '/subscription/apple-notifications'],
];

async function expectRefusal(request, expectedStatus) {
  const { status, body } = await request;
  expect({ status, body }).toEqual({
    status: expectedStatus,
    body: { message: expect.any(String) },
  });
}

describe.each(BACKENDS)('invalid requests on %s', (backend) => {
  const server = setUpServer(backend);
  let user;
  beforeEach(async () => {
    user = await server.createUser();
  });

  describe.each(JSON_ROUTES)('%s %s', (method, path) => {
    const sendJson = (text) => user.api[method](path).type('json').send(text);

    it('refuses malformed JSON and JSON of another shape', async () => {
      const property = fc.asyncProperty(fc.json(), (text) => expectRefusal(sendJson(text), 400));

      await fc.assert(property, { seed: 16, numRuns: 15, examples: [['{"email":'], [''], ['[]']] });
    });

    it('refuses another content type', async () => {
      await expectRefusal(user.api[method](path).type('text').send('hello'), 400);
    });

    it('refuses an oversize body', async () => {
      await expectRefusal(sendJson(' '.repeat(MAX_DOCUMENT_BYTES + 1)), 413);
    });
  });

  it.each([
    ['get', '/account'],
    ['delete', '/account'],
    ['post', '/auth/sign-out'],
    ['get', '/ideas'],
    ['put', ideaPath],
    ['delete', ideaPath],
    ['get', '/backup/folders'],
    ['put', '/backup/folders'],
    ['get', '/media/take'],
    ['put', '/media/take'],
    ['put', '/subscription'],
  ])('refuses %s %s without a valid token', async (method, path) => {
    await expectRefusal(server.guest[method](path), 401);
    await expectRefusal(server.createClient('unknown')[method](path), 401);
  });

  it.each([
    'a',
    'a@example.test\r\nBcc: b@example.test',
    'a@example.test,b@example.test',
    'a\0@example.test',
    7,
  ])('refuses the e-mail address %j', async (email) => {
    await server.guest
      .post('/auth/request-code')
      .send({ email })
      .expect(400, { message: 'Enter a valid e-mail address.' });
  });

  it.each([
    ['/unknown', 404],
    ['/auth/verify', 404],
    ['/media/a/b', 404],
    ['/media/..%2Fsecret', 400],
    ['/media/%E0%A4%A', 400],
    ['/media/a%00', 400],
    ['/backup/ideas/1', 400],
    ['/backup/ideas?limit=0', 400],
    ['/backup/ideas?cursor=%00', 400],
    ['/weather?lat=&lon=', 400],
    ['/weather?lat=91&lon=0', 400],
    ['/weather?lat=1&lat=2&lon=0', 400],
    ['/weather?lat=1&lon=1&at=2001-01-01T00:00:00Z', 400],
    ['/rhymes?word=haus&lang=fr', 400],
    ['/rhymes?lang=de', 400],
  ])('answers GET %s with %i', async (path, expectedStatus) => {
    await expectRefusal(user.api.get(path), expectedStatus);
  });

  it.each([
    ['Content-Range', 'bytes 0-9/*', 400],
    ['Content-Range', 'items 0-9/10', 400],
    ['Content-Range', 'bytes 9-0/10', 400],
    ['Content-Range', 'bytes 0-9/9', 400],
    ['Content-Range', 'bytes 0-8/10', 400],
    ['Content-Range', 'bytes 0-9/99999999999999999999999', 413],
    ['Content-MD5', 'abc', 400],
  ])('answers ten bytes with %s: %s with %i', async (header, value, expectedStatus) => {
    await expectRefusal(putFile(user, 'take', Buffer.alloc(10)).set(header, value), expectedStatus);
  });

  it('refuses an empty file', async () => {
    await expectRefusal(putFile(user, 'take', Buffer.alloc(0)), 400);
  });

  describe('an idea', () => {
    const putChangedIdea = (fields) =>
      user.api.put(ideaPath).send({ ...document, idea: { ...document.idea, ...fields } });

    it.each([
      [/idea\.bpm/, { bpm: '92' }],
      [/idea\.id/, { id: createDocument().idea.id }],
      [/remoteKey/, { audioFiles: [{ ...document.idea.audioFiles[0], remoteKey: '\0' }] }],
    ])('is refused with a message that names %s', async (expectedMessage, fields) => {
      await putChangedIdea(fields).expect(400, expectedMessage);
    });

    it('is refused in a newer format', async () => {
      await user.api
        .put(ideaPath)
        .send({ ...document, formatVersion: 2 })
        .expect(400, /formatVersion/);
    });

    it('is refused without collecting its issues when it is large', async () => {
      await putChangedIdea({ clips: Array(10_000).fill({}) }).expect(400, /does not match/);
    });
  });
});
