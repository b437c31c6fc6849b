import type { LyricsLanguage } from '@/common/lyricsSchemas';
import { findRhymes } from '@/common/rhymes/findRhymes';
import { groupRhymes, type RhymeGroups } from '@/common/rhymes/groupRhymes';
import { getOpenIdea } from '@/src/actions/editor/editIdea';
import { updateIdea } from '@/src/actions/library/updateIdea';
import type { Runtime } from '@/src/state/runtime';
import { fetchRhymes } from '@/src/sync/publicApi';

export type RhymeResult = RhymeGroups & {
  word: string;
  language: LyricsLanguage;
  /** The server did not answer, so the words come from the bundled search. */
  isOffline: boolean;
};

function storeLyricsLanguage(runtime: Runtime, lyricsLanguage: LyricsLanguage): void {
  const { id, lyricsLanguage: storedLanguage } = getOpenIdea(runtime);
  if (storedLanguage === lyricsLanguage) return;
  updateIdea(runtime, id, (idea) => ({ ...idea, lyricsLanguage }));
}

/** Changes the setting and the open idea's `lyricsLanguage`. */
export function setRhymeLanguage(runtime: Runtime, rhymeLanguage: LyricsLanguage): void {
  runtime.settingsStore.setState({ rhymeLanguage });
  storeLyricsLanguage(runtime, rhymeLanguage);
}

/** Finds rhymes for `word`, and makes `language` the open idea's `lyricsLanguage`. Never rejects. */
export async function lookUpRhymes(
  runtime: Runtime,
  word: string,
  language: LyricsLanguage,
): Promise<RhymeResult> {
  storeLyricsLanguage(runtime, language);
  const serverWords = await fetchRhymes(runtime.services.httpClient, { word, lang: language });
  const words = [...new Set(serverWords ?? findRhymes(word, language))];
  return { ...groupRhymes(word, words, language), word, language, isOffline: serverWords === null };
}
