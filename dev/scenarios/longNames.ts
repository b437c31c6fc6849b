import type { Folder } from '@/common/ideaSchema';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { writeFolderFile } from '@/src/storage/folderFile';

import { DEMO_FOLDERS, DEMO_IDEAS } from './demoIdeas';
import { seedIdea } from './seedIdea';

const FOLDER: Folder = {
  id: '01970000-0000-7000-9000-000000000004',
  name: 'Album two, songs that need a verse',
};

export function seedLongNames(services: AudioStorageServices): void {
  const { nightDrive, lastTrainHome } = DEMO_IDEAS;
  writeFolderFile(services.fileSystem, [FOLDER, ...DEMO_FOLDERS]);
  seedIdea(services, lastTrainHome);
  seedIdea(services, {
    ...nightDrive,
    name: 'Night drive down the Kurfürstendamm with all the windows open',
    details: {
      ...nightDrive.details,
      tags: ['needsasecondverseandabridge', 'hook', 'rnb'],
      folderId: FOLDER.id,
      placeName: 'Charlottenburg-Wilmersdorf, Berlin, Germany',
    },
    vocals: nightDrive.vocals.map((vocal) => ({
      ...vocal,
      lane: { ...vocal.lane, name: `${vocal.lane.name}, whispered an octave higher` },
    })),
    lyrics: [
      {
        kind: 'custom',
        label: 'The part after the beat switches up',
        lines: [
          ['Left the studio at a quarter to four with the melody still stuck in the door', 0],
          ['Half a tank and a point to prove', null],
        ],
      },
    ],
  });
}
