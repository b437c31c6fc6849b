import { createInterface } from 'node:readline';

import { type LyricsLanguage, lyricsLanguageSchema } from '@/common/lyricsSchemas';
import { findRhymes } from '@/common/rhymes/findRhymes';

import { printJsonLine } from './cliIo';

/** Yields the rhymes for each line of `input` that is not blank. */
export async function* findRhymesPerLine(
  input: NodeJS.ReadableStream,
  language: LyricsLanguage,
): AsyncGenerator<{ word: string; words: string[] }> {
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    // `trim` also removes a byte order mark.
    const word = line.trim().normalize('NFC');
    if (word) yield { word, words: findRhymes(word, language) };
  }
}

export async function runFindRhymes(args: string[]): Promise<void> {
  const { data: language } = lyricsLanguageSchema.safeParse(args[0]);
  if (!language || args.length > 1) {
    throw new Error(`find-rhymes takes one argument, en or de, but received "${args.join(' ')}"`);
  }
  for await (const result of findRhymesPerLine(process.stdin, language)) printJsonLine(result);
}
