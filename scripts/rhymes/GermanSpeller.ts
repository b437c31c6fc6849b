import type { GermanLexicon } from './germanLexicon';

const ADJECTIVE_ENDINGS = [/$/, /e[mnrs]?$/, /(?:er|e?st)e[mnrs]?$/];
const ADVERB_PATTERN =
  /(?:lich|isch|mals|falls|wärts|einander)$|^irgend|^(?:da?r?|wor?|hier|her|hin|vor)(?:an|auf|aus|bei|durch|ein|für|gegen|her|hin|mit|nach|über|um|unter|von|vor|zu|ab)$/;
const NOUN_SUFFIX_PATTERN = /...(?:ung|heit|keit|schaft|tion|tät)(?:en)?$/;
const PARTICLE_PATTERN = /^(?:(?:he)?r(?:aus|ein|unter|um|über|an)|zurück|weiter|mit|los|weg|weh)/;
const MIN_COMPOUND_PART_LENGTH = 4;

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Restores the capital of nouns in the lower-case frequency lists, and rejects non-words. */
export class GermanSpeller {
  /** For each verb form, the best rank among that verb's forms that cannot be nouns. */
  private readonly verbRanks = new Map<string, number>();

  constructor(
    private readonly lexicon: GermanLexicon,
    private readonly ranks: Map<string, number>,
  ) {
    for (const forms of lexicon.formsByInfinitive.values()) {
      const unambiguousForms = forms.filter((form) => !lexicon.nounForms.has(form));
      const verbRank = Math.min(...unambiguousForms.map((form) => this.getRank(form)));
      for (const form of forms) {
        this.verbRanks.set(form, Math.min(verbRank, this.verbRanks.get(form) ?? Infinity));
      }
    }
  }

  /** Returns the spelling of a word that the dictionaries list, or null. */
  spellListedWord(word: string): string | null {
    if (this.lexicon.nounForms.has(word))
      return this.isMostlyNoun(word) ? capitalizeWord(word) : word;
    return this.verbRanks.has(word) || this.findAdjective(word) ? word : null;
  }

  /** Returns the spelling of a compound, derivation or short form ("hab"), or null. */
  spellDerivedWord(word: string): string | null {
    const isVerb =
      this.lexicon.formsByInfinitive.has(`${word}en`) ||
      this.verbRanks.has(word.replace(PARTICLE_PATTERN, ''));
    if (isVerb || ADVERB_PATTERN.test(word)) return word;
    return NOUN_SUFFIX_PATTERN.test(word) || this.findCompoundHead(word)
      ? capitalizeWord(word)
      : null;
  }

  /** Returns the noun that ends a compound: "haus" for "krankenhaus". */
  findCompoundHead(word: string): string | undefined {
    const { nounForms, adjectives, formsByInfinitive } = this.lexicon;
    for (let index = 3; index <= word.length - MIN_COMPOUND_PART_LENGTH; index++) {
      const modifier = word.slice(0, index);
      const head = word.slice(index);
      if (!nounForms.has(head) || !this.ranks.has(head)) continue;
      const isNoun = nounForms.has(modifier) || nounForms.has(modifier.replace(/[es]$/, ''));
      if (isNoun || adjectives.has(modifier) || formsByInfinitive.has(`${modifier}en`)) return head;
    }
    return undefined;
  }

  private getRank(word: string): number {
    return this.ranks.get(word) ?? Infinity;
  }

  private findAdjective(word: string): string | undefined {
    return ADJECTIVE_ENDINGS.map((ending) => word.replace(ending, '')).find((stem) =>
      this.lexicon.adjectives.has(stem),
    );
  }

  /** "sonne" is far more frequent than "sonnt", so it is the noun; "sage" is not, beside "sagt". */
  private isMostlyNoun(word: string): boolean {
    const adjectiveRank = this.getRank(this.findAdjective(word) ?? '');
    const otherRank = Math.min(adjectiveRank, this.verbRanks.get(word) ?? Infinity);
    return otherRank === Infinity || otherRank > this.getRank(word) * 1.5;
  }
}
