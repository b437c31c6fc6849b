import { rhymesResponseSchema } from '../../common/api/rhymes';
import { setUpServer } from './support/backends';

const server = setUpServer('memory');

it.each([
  ['haus', 'de', 'Maus'],
  ['night', 'en', 'light'],
])('rhymes %s (%s) with %s for a guest', async (word, lang, expectedWord) => {
  const { body } = await server.guest.get('/rhymes').query({ word, lang }).expect(200);

  expect(rhymesResponseSchema.parse(body).words).toContain(expectedWord);
});

it.each(['🎤', '\0', '__proto__', 'constructor', '9'.repeat(100)])(
  'answers %j with a list',
  async (word) => {
    const { body } = await server.guest.get('/rhymes').query({ word, lang: 'en' }).expect(200);

    expect(body).toEqual({ words: expect.any(Array) });
  },
);
