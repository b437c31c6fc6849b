import type { AudioFile } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { getClipEndSec } from '@/src/domain/arrangement/clips';
import { createLane } from '@/src/domain/arrangement/lanes';

import { createUuid } from './ids';

type NewIdeaFields = Pick<Idea, 'name' | 'bpm' | 'lyricsLanguage'> & { createdAt: Date };

/** Creates an idea with one empty lane. */
export function createEmptyIdea({ createdAt, ...fields }: NewIdeaFields): Idea {
  const id = createUuid(createdAt);
  return {
    ...fields,
    id,
    createdAt: createdAt.toISOString(),
    updatedAt: createdAt.toISOString(),
    timeSignature: '4/4',
    coverUri: null,
    folderId: null,
    tags: [],
    lat: null,
    lon: null,
    placeName: null,
    weather: null,
    syncState: 'local',
    deletedAt: null,
    masterGainDb: 0,
    loopRegion: null,
    lanes: [createLane({ id, lanes: [] })],
    clips: [],
    takes: [],
    audioFiles: [],
    sections: [],
    lyricLines: [],
    note: { ideaId: id, body: '' },
  };
}

export function hasContent(idea: Idea): boolean {
  return (
    idea.audioFiles.length > 0 ||
    idea.lyricLines.some((line) => line.text.trim() !== '') ||
    idea.note.body.trim() !== ''
  );
}

/** The end of the last clip, audible or not. */
export function getIdeaDurationSec(idea: Pick<Idea, 'clips'>): number {
  return idea.clips.reduce((endSec, clip) => Math.max(endSec, getClipEndSec(clip)), 0);
}

export function getAudioFile(
  idea: Pick<Idea, 'id' | 'audioFiles'>,
  audioFileId: string,
): AudioFile {
  const audioFile = idea.audioFiles.find((candidate) => candidate.id === audioFileId);
  if (!audioFile) throw new Error(`idea ${idea.id} has no audio file with id ${audioFileId}`);
  return audioFile;
}
