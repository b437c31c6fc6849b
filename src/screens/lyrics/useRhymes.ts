import { useEffect, useState } from 'react';

import type { LyricsLanguage } from '@/common/lyricsSchemas';
import { lookUpRhymes, type RhymeResult } from '@/src/actions/lyrics/lookUpRhymes';
import { useRuntime } from '@/src/hooks/useRuntime';

/** A word that is still being typed is not looked up. */
const DEBOUNCE_MS = 200;

/** While `isLoading`, `result` is that of the previous look-up, so the rows do not flicker. */
type Rhymes = { result: RhymeResult | null; isLoading: boolean };

export function useRhymes(word: string | null, language: LyricsLanguage): Rhymes {
  const runtime = useRuntime();
  const [result, setResult] = useState<RhymeResult | null>(null);

  useEffect(() => {
    if (word === null) return;
    let isCancelled = false;
    const timer = setTimeout(async () => {
      const latestResult = await lookUpRhymes(runtime, word, language);
      if (!isCancelled) setResult(latestResult);
    }, DEBOUNCE_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [language, runtime, word]);

  if (word === null) return { result: null, isLoading: false };
  return { result, isLoading: result?.word !== word || result.language !== language };
}
