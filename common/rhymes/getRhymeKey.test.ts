import { getRhymeKey } from './getRhymeKey';

describe('getRhymeKey', () => {
  it.each([
    ['en', 'night', 'polite'],
    ['en', 'runnin’', 'stunning'],
    ['en', 'gone', 'on'],
    ['en', 'here', 'near'],
    ['en', 'tomorrow', 'sorrow'],
    ['en', 'twerked', 'worked'],
    ['de', 'Haus', 'Strauß'],
    ['de', 'Geld', 'fällt'],
    ['de', 'Zeit', 'Leid'],
    ['de', 'Stadt', 'hat'],
    ['de', 'sechs', 'Sex'],
    ['de', 'spürt', 'führt'],
    ['de', 'gesungen', 'Zungen'],
    ['de', 'gewesen', 'lesen'],
    ['de', 'beeilen', 'Zeilen'],
    ['de', 'Station', 'Sohn'],
    ['de', 'Tagebuch', 'Fluch'],
    ['de', 'Problem', 'angenehm'],
  ])('is equal in %s for %s and %s', (language, first, second) => {
    const key = getRhymeKey(first, language);
    expect(key).not.toBeNull();
    expect(getRhymeKey(second, language)).toBe(key);
  });

  it.each([
    ['en', 'time', 'line'],
    ['en', 'love', 'move'],
    ['en', 'running', 'singing'],
    ['de', 'Stadt', 'Staat'],
    ['de', 'Leben', 'sagen'],
    ['de', 'reisen', 'reißen'],
    ['de', 'Hoffnung', 'Zeitung'],
  ])('differs in %s for %s and %s', (language, first, second) => {
    expect(getRhymeKey(first, language)).not.toBe(getRhymeKey(second, language));
  });

  it('is null for text without a word', () => {
    expect(getRhymeKey('🔥', 'en')).toBeNull();
  });
});
