import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import type { AudioFile } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { SAMPLE_RATE } from '@/common/limits';
import { synthesizeBeat } from '@/dev/music/beat';
import type { Song } from '@/dev/music/synthesis';
import { synthesizeVoice } from '@/dev/music/voice';
import { createClip } from '@/src/domain/arrangement/clips';
import { BEAT_COLOUR, createLane, insertLane } from '@/src/domain/arrangement/lanes';
import { createTakeClip } from '@/src/domain/arrangement/takes';
import { createEmptyIdea } from '@/src/domain/idea';
import { createLocalId } from '@/src/domain/ids';
import { getBarDurationSec } from '@/src/domain/timing/tempo';
import { toFrames, toSeconds } from '@/src/domain/units';
import { AudioFileWriter, type AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { IdeaRepository } from '@/src/storage/IdeaRepository';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

import {
  getSeededIdeaId,
  type IdeaDescription,
  type SectionDescription,
  type VocalDescription,
} from './IdeaDescription';

export function writeMonoAudioFile(
  services: AudioStorageServices,
  ideaId: string,
  samples: Float32Array,
  source: AudioFile['source'] = 'recording',
): AudioFile {
  const directory = getIdeaDirectory(services.fileSystem, ideaId);
  const identity = { id: createLocalId(), channels: 1, source };
  const writer = new AudioFileWriter(services, directory, identity);
  try {
    writer.appendSamples([samples], SAMPLE_RATE);
    return writer.finalize();
  } finally {
    writer.close();
  }
}

function getBarStartSec(idea: Idea, barIndex: number): number {
  return toSeconds(toFrames(barIndex * getBarDurationSec(idea)));
}

function addVocalLane(
  services: AudioStorageServices,
  idea: Idea,
  song: Song,
  vocal: VocalDescription,
): Idea {
  const lane = createLane(idea, vocal.lane);
  const audioFiles = Array.from({ length: vocal.takeCount ?? 1 }, (_, takeIndex) =>
    writeMonoAudioFile(services, idea.id, synthesizeVoice(song, vocal.phrase, takeIndex)),
  );
  const takes = audioFiles.map((audioFile, takeIndex) => ({
    id: createLocalId(),
    laneId: lane.id,
    audioFileId: audioFile.id,
    startSec: getBarStartSec(idea, vocal.startBars[0]!),
    inSec: 0,
    outSec: audioFile.durationSec,
    gainDb: 0,
    recordedAt: addMinutes(idea.createdAt, idea.takes.length + takeIndex).toISOString(),
  }));
  const clips = vocal.startBars.map((barIndex) => ({
    ...createTakeClip(takes.at(-1)!),
    ...vocal.clip,
    startSec: getBarStartSec(idea, barIndex),
  }));
  return {
    ...insertLane(idea, lane),
    audioFiles: [...idea.audioFiles, ...audioFiles],
    takes: [...idea.takes, ...takes],
    clips: [...idea.clips, ...clips],
  };
}

function addBeatLane(
  services: AudioStorageServices,
  idea: Idea,
  loop: Float32Array,
  loopCount: number,
): Idea {
  const lane = createLane(idea, { kind: 'beat', name: 'Beat', colour: BEAT_COLOUR, gainDb: -6 });
  const audioFile = {
    ...writeMonoAudioFile(services, idea.id, loop, 'import'),
    originalName: `${idea.name.toLowerCase()}.mp3`,
    firstBeatSec: 0,
  };
  const clip = createClip({
    laneId: lane.id,
    audioFileId: audioFile.id,
    outSec: audioFile.durationSec,
    fadeOutSec: getBarDurationSec(idea),
    loopCount,
  });
  return {
    ...insertLane(idea, lane),
    audioFiles: [...idea.audioFiles, audioFile],
    clips: [...idea.clips, clip],
  };
}

function addSection(idea: Idea, { lines, ...fields }: SectionDescription): Idea {
  const section = { ...fields, id: createLocalId(), ideaId: idea.id, order: idea.sections.length };
  const lyricLines = lines.map(([text, stampBar], order) => ({
    id: createLocalId(),
    ideaId: idea.id,
    sectionId: section.id,
    order,
    text,
    stampSec: stampBar === null ? null : getBarStartSec(idea, stampBar),
  }));
  return {
    ...idea,
    sections: [...idea.sections, section],
    lyricLines: [...idea.lyricLines, ...lyricLines],
  };
}

/** Creates the described idea without lanes, audio or lyrics. */
export function createBaseIdea(description: Omit<IdeaDescription, 'vocals' | 'rootNote'>): Idea {
  const { name, bpm, loopBars } = description;
  const id = getSeededIdeaId(description.feedIndex);
  const createdAt = subHours(new Date(), description.ageHours);
  const idea = createEmptyIdea({ name, bpm, createdAt, lyricsLanguage: 'en' });
  const loopRegion = loopBars && {
    startSec: getBarStartSec(idea, loopBars[0]),
    endSec: getBarStartSec(idea, loopBars[1]),
    enabled: false,
  };
  return {
    ...idea,
    ...description.details,
    id,
    lanes: [],
    loopRegion: loopRegion ?? null,
    note: { ideaId: id, body: description.note ?? '' },
  };
}

/** Synthesizes the described idea's audio, and stores the idea. */
export function seedIdea(services: AudioStorageServices, description: IdeaDescription): Idea {
  const { beat, vocals, lyrics = [] } = description;
  let idea = createBaseIdea(description);
  for (const vocal of vocals) idea = addVocalLane(services, idea, description, vocal);
  for (const section of lyrics) idea = addSection(idea, section);
  if (beat) {
    idea = addBeatLane(services, idea, synthesizeBeat(description, beat.groove), beat.loopCount);
  }
  new IdeaRepository(services.fileSystem).saveIdea(idea);
  return idea;
}
