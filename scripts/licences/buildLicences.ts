import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Licence } from '@/src/screens/settings/Licence';

import { listPackageLicences, readLicenceText, ROOT_DIRECTORY } from './appPackages';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/screens/settings/generated');
const AUDIO_API_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/react-native-audio-api/common/cpp/audioapi',
);

/** Returns the comment text of a C source file from its first copyright line to `lastWords`. */
function readSourceNotice(filePath: string, lastWords: string): string {
  const source = readFileSync(path.join(AUDIO_API_DIRECTORY, filePath), 'utf8');
  const endIndex = source.indexOf(lastWords);
  if (endIndex < 0) throw new Error(`${filePath} does not contain lastWords (${lastWords})`);
  const notice = source.slice(source.indexOf('Copyright'), endIndex + lastWords.length);
  return notice.replace(/^\/\/|\/\*|\*\//gm, '');
}

/** The C and C++ libraries inside react-native-audio-api. */
const audioLibraries: Licence[] = [
  {
    name: 'FFmpeg',
    licence: 'LGPL-2.1-or-later',
    url: 'https://ffmpeg.org/download.html',
    notice:
      'Sixteens decodes AAC with libavcodec, libavformat, libavutil and libswresample from the ' +
      'FFmpeg project. They are linked dynamically, and you may replace them with your own ' +
      'builds. Their source code is at the address below.',
    licenceText: readLicenceText('lgpl-2.1.txt'),
  },
  {
    name: 'Opus, Ogg and Vorbis',
    licence: 'BSD-3-Clause',
    url: 'https://xiph.org/licenses/bsd/',
    notice:
      'libopus, libopusfile, libogg and libvorbis, by the Xiph.Org Foundation and contributors.',
    licenceText: readSourceNotice('external/include/opus/opus.h', 'SUCH DAMAGE.'),
  },
  { name: 'miniaudio', licence: 'MIT-0', url: 'https://miniaud.io/', notice: 'By David Reid.' },
  {
    name: 'PFFFT',
    licence: 'FFTPACK licence',
    licenceText: readSourceNotice('libs/pffft/pffft.c', 'SOFTWARE.'),
  },
  {
    name: 'ConcurrentQueue',
    licence: 'BSD-2-Clause',
    licenceText: readSourceNotice('libs/concurrentqueue/concurrentqueue.h', 'SUCH DAMAGE.'),
  },
  {
    name: 'cpp-base64',
    licence: 'Zlib',
    licenceText: readSourceNotice('libs/base64/base64.h', 'source distribution.'),
  },
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'licences.json'),
  JSON.stringify({ audioLibraries, packages: listPackageLicences() }),
);
