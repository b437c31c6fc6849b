describe('loading the index', () => {
  let loadedLanguages;
  let findRhymes;

  beforeEach(() => {
    jest.resetModules();
    loadedLanguages = [];
    for (const language of ['en', 'de']) {
      jest.doMock(`./generated/${language}.json`, () => {
        loadedLanguages.push(language);
        return { words: {}, suffixes: {}, buckets: {} };
      });
    }
    ({ findRhymes } = jest.requireActual('./findRhymes'));
  });

  it('loads nothing on import', () => {
    expect(loadedLanguages).toEqual([]);
  });

  it('loads only the language of the look-up', () => {
    findRhymes('Haus', 'de');
    expect(loadedLanguages).toEqual(['de']);
  });
});
