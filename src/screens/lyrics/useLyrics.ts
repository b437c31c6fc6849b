import { useShallow } from 'zustand/shallow';

import type { Lyrics } from '@/src/lyrics/sectionBlocks';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

/** The open idea's lyrics. The object keeps its identity while they do not change. */
export function useLyrics(): Lyrics {
  return useOpenIdea(useShallow(({ sections, lyricLines }) => ({ sections, lyricLines })));
}
