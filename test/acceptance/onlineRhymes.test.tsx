import { screen } from 'expo-router/testing-library';

import { RHYMES_TIMEOUT_MS } from '@/src/sync/publicApi';

import { LYRICS_DELAY_MS, renderLyrics } from '../utilities/editorTabs';
import { advanceTimers, pressButton } from '../utilities/renderApp';
import { setUpTestServer } from '../utilities/testServer';

const api = setUpTestServer();

async function openGermanRhymes(line: string) {
  await renderLyrics({ Hook: [line] }, api.createPhone());
  await pressButton('Rhymes');
  await pressButton('Rhyme language, English');
  await advanceTimers(LYRICS_DELAY_MS);
}

it('check 7, online: sends only the last word, and shows suggestions', async () => {
  await openGermanRhymes('Ich bau ein Haus');
  await api.waitUntilIdle();

  expect(api.takeRequests().at(-1)).toMatch(/^GET \/rhymes\?word=haus&lang=de$/i);
  expect(screen.getByRole('button', { name: 'Maus' })).toBeOnTheScreen();
});

it('does not ask for a connection when the server finds no rhyme', async () => {
  await openGermanRhymes('xkcdq');
  await api.waitUntilIdle();

  expect(screen.getByText('No rhymes found. Try another word.')).toBeOnTheScreen();
});

it('uses the bundled search when the server is slow', async () => {
  api.server.switches.delayMs = 60_000;
  await openGermanRhymes('Ich bau ein Haus');

  await advanceTimers(RHYMES_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Maus' })).toBeOnTheScreen();
});
