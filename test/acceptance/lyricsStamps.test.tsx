import { screen, within } from 'expo-router/testing-library';

import { openTab, renderLyrics } from '../utilities/editorTabs';
import { listStamps } from '../utilities/lyrics';
import { advanceTime, advanceTimers, pressButton } from '../utilities/renderApp';
import { getTimecode } from '../utilities/timelineInput';

const getHighlightedText = () => screen.queryByLabelText('Lyric line, playing')?.props.value;

it('check 6: highlights a line that was stamped at 0:12 from then on in the next playback', async () => {
  const { services } = await renderLyrics({ Hook: ['Every red light'] });
  await pressButton('Play');
  await advanceTime(services, 12.5);

  await pressButton('Stamp 0:12');
  expect(screen.getByText('0:12')).toBeOnTheScreen();

  await pressButton('Back to start');
  await advanceTime(services, 12);
  expect(getHighlightedText()).toBeUndefined();
  await advanceTime(services, 1);
  expect(getHighlightedText()).toBe('Every red light');
});

it('stamps line after line, across sections and past empty lines', async () => {
  const { services, readIdea } = await renderLyrics({ Verse: ['one', ''], Hook: ['two'] });
  await pressButton('Play');

  for (let count = 0; count < 2; count++) {
    await advanceTime(services, 1);
    await pressButton(/^Stamp/);
  }

  expect(listStamps(readIdea())).toEqual([expect.closeTo(1, 0), null, expect.closeTo(2, 0)]);
});

it('highlights by time, whatever the order of the lines', async () => {
  const { services } = await renderLyrics({
    Hook: [
      ['late', 0.5],
      ['early', 0],
    ],
  });

  await pressButton('Play');
  await advanceTime(services, 1);

  expect(getHighlightedText()).toBe('late');
});

it('seeks to a time that is tapped', async () => {
  await renderLyrics({ Hook: [['one', 5.25]] });

  await pressButton('Go to 0:05');
  await advanceTimers(100);

  expect(getTimecode()).toBe('00:05.25');
});

it('clears the stamp whose time was tapped', async () => {
  const { readIdea } = await renderLyrics({
    Hook: [
      ['one', 5],
      ['two', 7],
    ],
  });

  await pressButton('Go to 0:05');
  await pressButton('Clear stamp');

  expect(listStamps(readIdea())).toEqual([null, 7]);
});

describe('the recording prompt', () => {
  async function recordWithLyrics(lyrics: Parameters<typeof renderLyrics>[0]) {
    const { services } = await renderLyrics(lyrics);
    await openTab('Timeline');
    await pressButton('Record');
    await advanceTime(services, 3.5);
  }

  it('marks the line at the playhead', async () => {
    await recordWithLyrics({
      Hook: [
        ['one', 0],
        ['two', 1],
        ['three', 4],
      ],
    });

    expect(screen.getByTestId('prompt-current-line')).toHaveTextContent('two');
  });

  it('lists unstamped lines', async () => {
    await recordWithLyrics({ Verse: ['one'], Hook: ['two'] });

    expect(within(screen.getByTestId('lyrics-prompt')).getByText('two')).toBeOnTheScreen();
  });

  it('goes when the take ends', async () => {
    await recordWithLyrics({ Hook: ['one'] });

    await pressButton('Stop recording');

    expect(screen.queryByTestId('lyrics-prompt')).not.toBeOnTheScreen();
  });
});
