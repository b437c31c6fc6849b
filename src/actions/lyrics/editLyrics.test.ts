import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { createLyricsIdea } from '@/test/utilities/lyrics';

import { setLineText } from './editLyrics';

it('puts the caret after the keys that follow a return before the next render', async () => {
  const { sections, lyricLines } = createLyricsIdea({ Hook: ['red'] });
  const { runtime } = await launchWithOpenIdea({ sections, lyricLines });

  setLineText(runtime, 'line-0', 'red\n');
  setLineText(runtime, 'line-0', 'li');

  expect(runtime.editorStore.getState().caretRequest).toEqual({ lineId: 'line-0', offset: 2 });
});
