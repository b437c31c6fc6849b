import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { ideaPageSchema, missingMediaResponseSchema } from '../../common/api/ideas';
import { setSyncActive } from '../../dev/server/testLogins';
import { BACKENDS, setUpServer } from './support/backends';
import { createDocument, putIdea } from './support/documents';
import { putFile, putRange } from './support/uploads';

const SPECIAL_TEXTS = [
  '\0',
  '\ud83c',
  '\udfa4',
  '🎤',
  '$1',
  '$$',
  ':id',
  '?',
  "'",
  '\\u0000',
  '\r\n',
  'u\u0308',
];
const textArbitrary = fc
  .array(fc.oneof(fc.string({ unit: 'binary', minLength: 1 }), fc.constantFrom(...SPECIAL_TEXTS)), {
    minLength: 1,
  })
  .map((parts) => parts.join(''));

describe.each(BACKENDS)('ideas on %s', (backend) => {
  const server = setUpServer(backend);
  let user;
  beforeEach(async () => {
    user = await server.createUser({ syncActive: true });
  });

  describe.each(['/ideas', '/backup/ideas'])('%s', (path) => {
    const id = randomUUID();
    const createVersion = (second) =>
      createDocument({ id, updatedAt: `2027-01-08T12:00:${second}Z` });

    it('lists a stored idea', async () => {
      const document = createDocument();
      await putIdea(user, document, path).expect(200);

      await user.api.get(path).expect(200, { ideas: [document], nextCursor: null });
    });

    it('replaces an idea with a newer version', async () => {
      await putIdea(user, createVersion('10'), path);

      await putIdea(user, createVersion('10.001'), path).expect(200);

      await user.api.get(`${path}/${id}`).expect(200, createVersion('10.001'));
    });

    it('refuses an older version', async () => {
      await putIdea(user, createVersion('11'), path);

      await putIdea(user, createVersion('10'), path).expect(409);

      await user.api.get(`${path}/${id}`).expect(200, createVersion('11'));
    });

    it('refuses the deletion of an older version', async () => {
      await putIdea(user, createVersion('11'), path);
      const { updatedAt } = createVersion('10').idea;

      await user.api.delete(`${path}/${id}`).query({ updatedAt }).expect(409);

      await user.api.get(`${path}/${id}`).expect(200);
    });

    it('accepts a retry of the stored version', async () => {
      await putIdea(user, createVersion('10'), path);

      await putIdea(user, createVersion('10'), path).expect(200);
    });

    it('keeps the newest of concurrent versions', async () => {
      const seconds = [25, 29, 11, 28, 12, 27, 13, 26, 14, 15, 16, 17];

      await Promise.all(seconds.map((second) => putIdea(user, createVersion(second), path)));

      await user.api
        .get(`${path}/versions`)
        .expect({ versions: [{ id, updatedAt: '2027-01-08T12:00:29Z' }] });
    });

    it('deletes an idea', async () => {
      await putIdea(user, createVersion('10'), path);

      await user.api.delete(`${path}/${id}`).expect(204);

      await user.api.get(`${path}/${id}`).expect(404);
    });
  });

  it('keeps the two collections apart', async () => {
    await putIdea(user, createDocument(), '/backup/ideas');

    await user.api.get('/ideas').expect({ ideas: [], nextCursor: null });
  });

  it.each([
    ['get', '/ideas'],
    ['get', '/ideas/versions'],
    ['get', '/ideas/ID'],
    ['put', '/ideas/ID'],
    ['delete', '/ideas/ID'],
  ])('refuses %s %s without syncActive', async (method, path) => {
    await setSyncActive(server.dependencies, user.email, false);

    await user.api[method](path.replace('ID', randomUUID())).expect(403);
  });

  it('backs up without syncActive', async () => {
    await putIdea(await server.createUser(), createDocument(), '/backup/ideas').expect(200);
  });

  it('names the files that must be uploaded before the idea', async () => {
    await putFile(user, 'complete', Buffer.alloc(10));
    await putRange(user, 'partial', Buffer.alloc(10), 0, 5);
    const document = createDocument({
      remoteKeys: ['complete', 'partial', null],
      coverKey: 'cover',
    });

    const { body } = await putIdea(user, document).expect(422);

    expect(missingMediaResponseSchema.parse(body).missingKeys).toEqual(['partial', 'cover']);
  });

  it('returns any text unchanged', async () => {
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      const document = createDocument({ name: text, placeName: text, tags: [text] });
      await putIdea(user, document).expect(200);
      await user.api.get(`/backup/ideas/${document.idea.id}`).expect(200, document);
    });

    await fc.assert(property, { seed: 16, numRuns: 20, examples: [[SPECIAL_TEXTS.join(' ')]] });
  });

  describe('pages', () => {
    async function readPages(limit) {
      const pages = [];
      let cursor;
      do {
        const { body } = await user.api.get('/backup/ideas').query({ limit, cursor });
        pages.push(ideaPageSchema.parse(body).ideas.map(({ idea }) => idea.id));
        cursor = body.nextCursor;
      } while (cursor !== null);
      return pages;
    }

    it('returns every idea once, in descending order of id', async () => {
      const ids = Array.from({ length: 30 }, () => randomUUID());
      for (const id of ids) await putIdea(user, createDocument({ id }));
      ids.sort().reverse();

      expect(await readPages(10)).toEqual([ids.slice(0, 10), ids.slice(10, 20), ids.slice(20)]);
    });

    it('ends a page of large ideas early', async () => {
      const name = 'x'.repeat(2 ** 20);
      for (let index = 0; index < 3; index++) await putIdea(user, createDocument({ name }));

      expect((await readPages(10)).map((page) => page.length)).toEqual([2, 1]);
    });
  });

  describe('folders', () => {
    const demos = { id: randomUUID(), name: SPECIAL_TEXTS.join(' ') };
    const hooks = { id: randomUUID(), name: 'Hooks' };
    const putFolders = (folders) => user.api.put('/backup/folders').send({ folders }).expect(200);

    it('replaces the list', async () => {
      await putFolders([hooks]);

      await putFolders([demos]);

      await user.api.get('/backup/folders').expect({ folders: [demos] });
    });

    it('keeps an omitted folder that a backed-up idea is in', async () => {
      await putFolders([hooks]);
      await putIdea(user, createDocument({ folderId: hooks.id }));

      await putFolders([demos]);

      await user.api.get('/backup/folders').expect({ folders: [demos, hooks] });
    });
  });
});
