import type { Idea } from '@/common/ideaSchema';
import { createEmptyIdea } from '@/src/domain/idea';
import { copyIdeaWithId } from '@/src/domain/library/ideaCopy';

/**
 * Returns a new idea with the parts of `idea` that a pack carries. The extras are the note and the
 * unused takes. Each part is named here, so that a field added to `Idea` stays private by default.
 */
export function createPackIdea(idea: Idea, includesExtras: boolean): Idea {
  const { name, bpm, lyricsLanguage } = idea;
  const emptyIdea = createEmptyIdea({ name, bpm, lyricsLanguage, createdAt: new Date() });
  const audioReferences = includesExtras ? [...idea.clips, ...idea.takes] : idea.clips;
  const audioFileIds = new Set(audioReferences.map(({ audioFileId }) => audioFileId));
  const packedParts = {
    timeSignature: idea.timeSignature,
    coverUri: idea.coverUri,
    masterGainDb: idea.masterGainDb,
    lanes: idea.lanes,
    clips: idea.clips,
    takes: idea.takes.filter((take) => audioFileIds.has(take.audioFileId)),
    audioFiles: idea.audioFiles.filter((audioFile) => audioFileIds.has(audioFile.id)),
    sections: idea.sections,
    lyricLines: idea.lyricLines,
    note: includesExtras ? idea.note : emptyIdea.note,
  };
  return copyIdeaWithId({ ...emptyIdea, ...packedParts }, emptyIdea.id);
}
