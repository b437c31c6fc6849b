import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/createFakeServices';
import { createLyricsIdea, type LyricsDescription } from './lyrics';
import { advanceTimers, pressControl } from './renderApp';
import { renderEditor } from './timelineInput';

/** Covers the rhyme look-up's debounce and the delays around focus. */
export const LYRICS_DELAY_MS = 250;

export async function openTab(name: 'Timeline' | 'Mixer' | 'Lyrics') {
  await pressControl('tab', name);
}

/** Opens the Lyrics tab of an idea with 16 seconds of audio. */
export async function renderLyrics(
  description: LyricsDescription,
  services = createFakeServices(),
) {
  const { sections, lyricLines } = createLyricsIdea(description);
  const lanes = [{ clips: [{ samples: new Float32Array(44_100), loopCount: 16 }] }];
  const editor = await renderEditor({ sections, lyricLines, lanes }, services);
  await openTab('Lyrics');
  return editor;
}

export function getLineInputs() {
  // The check for hidden elements takes quadratic time in a long list.
  return screen.getAllByLabelText(/^Lyric line/, { includeHiddenElements: true });
}

/** Focuses a line, and reports each text as the native input does after an edit. */
export async function editLine(index: number, ...texts: string[]) {
  const input = getLineInputs()[index];
  fireEvent(input, 'focus');
  for (const text of texts) fireEvent.changeText(input, text);
  await advanceTimers(LYRICS_DELAY_MS);
  return input;
}

/** Runs `action`, and returns the indexes of the elements that React gave new props. */
export async function findRenderedIndexes(elements: { props: object }[], action: () => unknown) {
  const previousProps = elements.map(({ props }) => props);
  await action();
  return elements.flatMap(({ props }, index) => (props === previousProps[index] ? [] : [index]));
}
