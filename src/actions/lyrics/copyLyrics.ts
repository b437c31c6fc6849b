import type { Idea } from '@/common/ideaSchema';
import { reportError, showNotice } from '@/src/actions/notices';
import { formatLyricsText } from '@/src/lyrics/formatLyrics';
import type { Runtime } from '@/src/state/runtime';

export async function copyLyrics(runtime: Runtime, idea: Idea): Promise<void> {
  try {
    await runtime.services.clipboard.copyText(formatLyricsText(idea));
    showNotice(runtime, 'Lyrics copied');
  } catch (error) {
    reportError(runtime, "The lyrics couldn't be copied. Try again.", error);
  }
}
