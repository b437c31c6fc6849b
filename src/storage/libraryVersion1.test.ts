import { startPlayback } from '@/src/actions/audio/playback';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { loadFixture } from '@/test/utilities/loadFixture';
import { advanceStream } from '@/test/utilities/recordTake';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';

// The fixture is a library as version 1 wrote it. Never regenerate it: add a migration instead.

async function launchOnFixture() {
  const services = createFakeServices();
  loadFixture(services.fileSystem, 'library-v1', services.fileSystem.documentDirectory);
  const { runtime } = await launchRuntime(services);
  const [recoveredIdea, savedIdea] = readStoredIdeas(services);
  return { runtime, services, recoveredIdea, savedIdea };
}

it('opens a version 1 idea with all its parts', async () => {
  const { savedIdea } = await launchOnFixture();

  expect(savedIdea).toMatchObject({
    name: 'Nachtfahrt München',
    bpm: 92.5,
    tags: ['hook'],
    placeName: 'München',
    weather: { tempC: 4, condition: 'drizzle' },
    loopRegion: { startSec: 0, endSec: 0.2, enabled: false },
    lanes: [{ name: 'Verse' }, { name: 'Beat', gainDb: -6 }],
    takes: [{ laneId: 'verse', startSec: 0.2 }],
    sections: [{ kind: 'hook' }],
    lyricLines: [{ text: 'Licht aus im Haus', stampSec: 0.2 }],
    note: { body: 'Eine Oktave höher' },
  });
});

it('plays a version 1 idea', async () => {
  const { runtime, services, savedIdea } = await launchOnFixture();

  await startPlayback(runtime, savedIdea.id);
  advanceStream(services, 0.3);

  const { left, right } = services.audioOutput.getLatestStreamAudio();
  // The second repetition of the stereo beat at -6 dB, then the reversed ramp of the take.
  expect([left[3528], right[3528], left[9702]]).toEqual(
    [0.2506, 0.1253, 0.32].map((sample) => expect.closeTo(sample, 3)),
  );
});

it('recovers a take from a version 1 journal', async () => {
  const { recoveredIdea } = await launchOnFixture();

  expect(recoveredIdea.clips).toMatchObject([{ startSec: 0, inSec: 0.02, outSec: 0.12 }]);
});
