import { screen, within } from 'expo-router/testing-library';

import { editLine, LYRICS_DELAY_MS, openTab, renderLyrics } from '../utilities/editorTabs';
import { listSections } from '../utilities/lyrics';
import { advanceTimers, pressButton, pressControl, restartApp } from '../utilities/renderApp';

// The fake services are offline, so these tests use the bundled search.

async function openRhymes(text: string) {
  const editor = await renderLyrics({ Hook: [text] });
  await pressButton('Rhymes');
  await advanceTimers(LYRICS_DELAY_MS);
  return editor;
}

async function switchToGerman() {
  await pressButton('Rhyme language, English');
  await advanceTimers(LYRICS_DELAY_MS);
}

function listSuggestions(rowLabel: string) {
  const buttons = within(screen.getByTestId(`${rowLabel} rhymes`)).getAllByRole('button');
  return buttons.map(({ props }) => props.accessibilityLabel);
}

it('check 7, offline: suggests German rhymes for a line that ends in "Haus!"', async () => {
  await openRhymes('Ich bau ein Haus!');

  await switchToGerman();

  expect(listSuggestions('Perfect')).toEqual(expect.arrayContaining(['Maus', 'raus', 'Strauß']));
});

it('check 7, offline: asks for a connection when the bundled search finds nothing', async () => {
  await openRhymes('xkcdq');

  expect(screen.getByText('Rhymes need a connection')).toBeOnTheScreen();
});

it.each([
  ['Keep on runnin’', 'stunning'],
  ['All night (yeah)', 'light'],
  ['All night 🔥', 'light'],
])('rhymes "%s" with "%s"', async (text, expectedWord) => {
  await openRhymes(text);

  expect(listSuggestions('Perfect')).toContain(expectedWord);
});

it('lists a near rhyme in its own row', async () => {
  await openRhymes('One more time');

  expect(listSuggestions('Near')).toContain('mine');
});

it('follows the last word as it is typed', async () => {
  await openRhymes('All night');

  await editLine(0, 'All night and day');

  expect(listSuggestions('Perfect')).toContain('way');
});

it('inserts a rhyme for the previous line into a new line', async () => {
  const { readIdea } = await openRhymes('All night');
  await editLine(0, 'All night\n');

  await pressButton('light');

  expect(listSections(readIdea())).toEqual([['Hook', 'All night', 'light']]);
});

it('puts one space before a suggestion that follows a word', async () => {
  const { readIdea } = await openRhymes('All night ');

  await pressButton('light');

  expect(listSections(readIdea())).toEqual([['Hook', 'All night light']]);
});

it('stores the language in the idea', async () => {
  const { readIdea } = await openRhymes('Haus');

  await switchToGerman();

  expect(readIdea().lyricsLanguage).toBe('de');
});

it('keeps the language setting after a restart', async () => {
  const { services, idea } = await openRhymes('Haus');
  await switchToGerman();

  await restartApp(services, `/idea/${idea.id}`);
  await openTab('Lyrics');
  await pressButton('Rhymes');

  expect(screen.getByLabelText('Rhyme language, German')).toBeOnTheScreen();
});

it('uses the language from Settings in an older idea', async () => {
  const { services, idea } = await renderLyrics({ Hook: ['Haus'] });
  await restartApp(services, '/settings');
  await pressButton(/^Rhyme language/);
  await pressControl('radio', 'German');

  await restartApp(services, `/idea/${idea.id}`);
  await openTab('Lyrics');
  await pressButton('Rhymes');
  await advanceTimers(LYRICS_DELAY_MS);

  expect(listSuggestions('Perfect')).toContain('Maus');
});
