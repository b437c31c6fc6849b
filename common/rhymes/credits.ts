import licenceTexts from './generated/licences.json';

type RhymeDataCredit = {
  name: string;
  licence: string;
  url: string;
  /** The attribution that the licence asks for. */
  notice: string;
  /** The full text that ships with the source's package, where a link does not suffice. */
  licenceText?: string;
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
    licenceText: licenceTexts.cmuDictionary,
  },
  {
    name: 'SCOWL',
    licence: 'SCOWL licence',
    url: 'http://wordlist.aspell.net/',
    notice:
      'English word lists. Copyright 2000–2016 by Kevin Atkinson, with parts from WordNet 1.6 ' +
      'by Princeton University and from Ispell by Geoff Kuenning.',
    licenceText: licenceTexts.scowl,
  },
  {
    name: 'OpenSubtitles 2024',
    licence: 'ODC-By-1.0',
    url: 'https://opus.nlpl.eu/',
    notice:
      'English and German word frequencies. Contains information from OpenSubtitles, by its ' +
      'subtitle contributors, provided by OPUS (Helsinki-NLP) and counted by zxcvbn-ts. It is ' +
      'made available under the ODC Attribution License (opendatacommons.org/licenses/by/1-0).',
    licenceText: licenceTexts.openSubtitles,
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
