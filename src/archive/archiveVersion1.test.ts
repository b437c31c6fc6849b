import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getIdeaDirectory } from '@/src/storage/libraryLayout';
import { renderMix } from '@/test/utilities/renderedMix';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';
import { launchPhone, openBytes } from '@/test/utilities/transfers';

// The fixtures are files as version 1 wrote them. Never regenerate them: add a migration instead.

async function openFixture(fileName: string) {
  const phone = await launchPhone();
  await openBytes(phone, readFileSync(path.join(__dirname, '../../test/fixtures', fileName)));
  return { ...phone, idea: readStoredIdeas(phone.services)[0] };
}

describe.each(['pack-v1.sixteens', 'backup-v1.zip'])('%s', (fileName) => {
  it('opens with all its parts', async () => {
    expect((await openFixture(fileName)).idea).toMatchObject({
      name: 'Nachtfahrt München',
      bpm: 92.5,
      coverUri: 'cover-v1.jpg',
      note: { body: 'Eine Oktave höher' },
      lyricLines: [{ text: 'Licht aus im Haus', stampSec: 0.2 }],
      takes: [{ laneId: 'verse' }],
    });
  });

  it('renders the beat at -6 dB, then the reversed take', async () => {
    const { services, idea } = await openFixture(fileName);

    const directory = getIdeaDirectory(services.fileSystem, idea.id);
    const { left } = renderMix({ services, idea, directory }, 0.3);

    expect([left[3528], left[9702]]).toEqual([expect.closeTo(0.2506, 3), expect.closeTo(0.32, 3)]);
  });
});

it('restores the folder of a version 1 backup', async () => {
  const { runtime, idea } = await openFixture('backup-v1.zip');

  expect(runtime.libraryStore.getState().folders).toEqual([{ id: idea.folderId, name: 'Mixtape' }]);
});
