import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The frequency rank of a word from `wordLists/`, unless the subtitles rank it higher. */
export const LISTED_WORD_RANK = 4000;

export function readPackageFile(specifier: string): string {
  return readFileSync(require.resolve(specifier), 'utf8');
}

/** Reads a package's JSON file at run time, which keeps it out of type checking. */
export function readPackageJson<Content>(specifier: string): Content {
  return JSON.parse(readPackageFile(specifier));
}

/** Returns the entries of a file in `wordLists/`. White space separates them; # starts a comment. */
export function readWordList(fileName: string): string[] {
  const text = readFileSync(path.join(__dirname, 'wordLists', fileName), 'utf8');
  return text.replace(/#.*/g, '').trim().split(/\s+/);
}

/** Reads a list of `word=value,value` entries. */
export function readWordMap(fileName: string): Map<string, string[]> {
  return new Map(
    readWordList(fileName).map((entry) => {
      const [word = '', ...values] = entry.split(/[=,]/);
      return [word, values];
    }),
  );
}

/** Reads a list of regular expressions into one that matches a whole word. */
export function readWordPattern(fileName: string): RegExp {
  return new RegExp(`^(?:${readWordList(fileName).join('|')})$`, 'i');
}

export function getRanks(wordsByFrequency: string[]): Map<string, number> {
  return new Map(wordsByFrequency.map((word, rank) => [word, rank]));
}
