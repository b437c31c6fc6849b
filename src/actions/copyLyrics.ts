import type { Idea } from '@/common/ideaSchema';
import { formatLyricsText } from '@/src/lyrics/formatLyrics';
import type { Runtime } from '@/src/state/runtime';

import { reportError, showNotice } from './notices';

export async function copyLyrics(runtime: Runtime, idea: Idea): Promise<void> {
  try {
    await runtime.services.clipboard.copyText(formatLyricsText(idea));
    showNotice(runtime, 'Lyrics copied');
  } catch (error) {
    reportError(runtime, "The lyrics couldn't be copied. Try again.", error);
  }
}
