import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildEnglishIndex } from './englishIndex';
import { buildGermanIndex } from './germanIndex';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../common/rhymes/generated');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'en.json'), JSON.stringify(buildEnglishIndex()));
writeFileSync(path.join(OUTPUT_DIRECTORY, 'de.json'), JSON.stringify(buildGermanIndex()));
