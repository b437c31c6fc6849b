import { openIdea } from '@/src/actions/editor/openIdea';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { createLyricsIdea } from '@/test/utilities/lyrics';
import { storeIdea } from '@/test/utilities/storedIdeas';

import { setLineText } from './editLyrics';

it('puts the caret after the keys that follow a return before the next render', async () => {
  const services = createFakeServices();
  const { sections, lyricLines } = createLyricsIdea({ Hook: ['red'] });
  const idea = storeIdea(services, { sections, lyricLines });
  const { runtime } = await launchRuntime(services);
  await openIdea(runtime, idea.id);

  setLineText(runtime, 'line-0', 'red\n');
  setLineText(runtime, 'line-0', 'li');

  expect(runtime.editorStore.getState().caretRequest).toEqual({ lineId: 'line-0', offset: 2 });
});
