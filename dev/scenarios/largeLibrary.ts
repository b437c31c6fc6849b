import { MAX_LOOP_COUNT } from '@/common/limits';
import { synthesizeVoice } from '@/dev/music/voice';
import { createClip } from '@/src/domain/arrangement/clips';
import { createLane } from '@/src/domain/arrangement/lanes';
import { toFrames } from '@/src/domain/units';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { IdeaRepository } from '@/src/storage/IdeaRepository';

import { createBaseIdea, writeMonoAudioFile } from './seedIdea';

const IDEA_COUNT = 1000;
/** Each idea loops one syllable, which keeps the library small enough for a browser's memory. */
const SYLLABLE_SEC = 0.2;
const CLIP_INTERVAL_SEC = 4;

const ADJECTIVES = 'Golden,Midnight,Paper,Neon,Quiet,Concrete,Summer,Electric,Empty'.split(',');
const NOUNS = 'hour,planes,skyline,letters,garden,avenue,radio,rooftop,tide,motel,rain'.split(',');
const TAG_LISTS = [['hook'], ['verse'], [], ['hook', 'rnb'], ['demo'], [], ['intro', 'mixtape']];

function createName(feedIndex: number): string {
  const title = `${ADJECTIVES[feedIndex % ADJECTIVES.length]} ${NOUNS[feedIndex % NOUNS.length]}`;
  const version = 1 + Math.floor(feedIndex / (ADJECTIVES.length * NOUNS.length));
  return version === 1 ? title : `${title} v${version}`;
}

export function seedLargeLibrary(services: AudioStorageServices): void {
  const repository = new IdeaRepository(services.fileSystem);
  const phrase = synthesizeVoice({ bpm: 150, rootNote: 57 }, { style: 'adLib', bars: 1, seed: 1 });
  const syllable = phrase.subarray(0, toFrames(SYLLABLE_SEC));

  for (let feedIndex = 0; feedIndex < IDEA_COUNT; feedIndex++) {
    const idea = createBaseIdea({
      feedIndex,
      name: createName(feedIndex),
      ageHours: 1 + feedIndex * 13,
      bpm: 70 + ((feedIndex * 7) % 90),
      details: { tags: TAG_LISTS[feedIndex % TAG_LISTS.length]! },
    });
    const lane = createLane(idea);
    const audioFile = writeMonoAudioFile(services, idea.id, syllable);
    const clips = Array.from({ length: 3 + (feedIndex % 8) }, (_, clipIndex) =>
      createClip({
        laneId: lane.id,
        audioFileId: audioFile.id,
        startSec: clipIndex * CLIP_INTERVAL_SEC,
        outSec: audioFile.durationSec,
        loopCount: MAX_LOOP_COUNT,
        gainDb: -((feedIndex + clipIndex * 5) % 12),
      }),
    );
    repository.saveIdea({ ...idea, lanes: [lane], audioFiles: [audioFile], clips });
  }
}
