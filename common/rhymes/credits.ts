export type RhymeDataCredit = {
  name: string;
  licence: string;
  url: string;
  /** The attribution that the licence asks for. */
  notice: string;
};

/** The sources of the generated indexes. Their licences require that the app shows these. */
export const RHYME_DATA_CREDITS: readonly RhymeDataCredit[] = [
  {
    name: 'CMU Pronouncing Dictionary',
    licence: 'BSD-2-Clause',
    url: 'https://github.com/cmusphinx/cmudict',
    notice:
      'English pronunciations. Copyright © 1993–2015 Carnegie Mellon University. Packaged as ' +
      'cmu-pronouncing-dictionary, copyright © 2015 Zeke Sikelianos, under the ISC License.',
  },
  {
    name: 'SCOWL',
    licence: 'SCOWL licence',
    url: 'http://wordlist.aspell.net/',
    notice:
      'English word lists. Copyright 2000-2016 by Kevin Atkinson. Permission to use, copy, ' +
      'modify, distribute and sell these word lists, the associated scripts, the output created ' +
      'from the scripts, and its documentation for any purpose is hereby granted without fee, ' +
      'provided that the above copyright notice appears in all copies and that both that ' +
      'copyright notice and this permission notice appear in supporting documentation. Kevin ' +
      'Atkinson makes no representations about the suitability of this array for any purpose. ' +
      'It is provided "as is" without express or implied warranty.',
  },
  {
    name: 'OpenSubtitles 2024',
    licence: 'ODC-By-1.0',
    url: 'https://opus.nlpl.eu/',
    notice:
      'English and German word frequencies. Contains information from OpenSubtitles, by its ' +
      'subtitle contributors, provided by OPUS (Helsinki-NLP) and counted by zxcvbn-ts. It is ' +
      'made available under the ODC Attribution License (opendatacommons.org/licenses/by/1-0).',
  },
  {
    name: 'German Wikipedia',
    licence: 'CC-BY-SA-4.0',
    url: 'https://de.wikipedia.org/',
    notice:
      'Frequencies of rarer German words, from articles by Wikipedia’s contributors, counted by ' +
      'zxcvbn-ts. Licensed under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0).',
  },
  {
    name: 'German part-of-speech dictionary',
    licence: 'CC-BY-SA-4.0',
    url: 'https://github.com/languagetool-org/german-pos-dict',
    notice:
      'German nouns, verbs and adjectives, by the LanguageTool project, packaged by Ludan ' +
      'Stoecklé. Sixteens selects words from it and adds pronunciations. Both lists are ' +
      'licensed under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0).',
  },
];
