import type { Idea } from '@/common/ideaSchema';

/** Returns the idea under another `id`, as one that has never been uploaded. */
export function copyIdeaWithId(idea: Idea, id: string): Idea {
  const setIdeaId = <Part>(part: Part): Part => ({ ...part, ideaId: id });
  return {
    ...idea,
    id,
    syncState: 'local',
    lanes: idea.lanes.map(setIdeaId),
    audioFiles: idea.audioFiles.map((audioFile) => ({ ...audioFile, remoteKey: null })),
    sections: idea.sections.map(setIdeaId),
    lyricLines: idea.lyricLines.map(setIdeaId),
    note: setIdeaId(idea.note),
  };
}
