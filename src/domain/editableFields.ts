import type { Idea } from '@/common/ideaSchema';

/**
 * Returns `idea` with the arrangement, mix and lyrics of `snapshot`. Its details and its set of
 * takes and audio files stay as they are, so undo never loses a recording.
 */
export function restoreEditableFields(idea: Idea, snapshot: Idea): Idea {
  const audioFileIds = new Set(idea.audioFiles.map((audioFile) => audioFile.id));
  const snapshotTakes = new Map(snapshot.takes.map((take) => [take.id, take]));
  return {
    ...idea,
    bpm: snapshot.bpm,
    timeSignature: snapshot.timeSignature,
    masterGainDb: snapshot.masterGainDb,
    loopRegion: snapshot.loopRegion,
    lanes: snapshot.lanes,
    // The snapshot can refer to a take that has been deleted since.
    clips:
      idea.audioFiles === snapshot.audioFiles
        ? snapshot.clips
        : snapshot.clips.filter((clip) => audioFileIds.has(clip.audioFileId)),
    takes:
      idea.takes === snapshot.takes
        ? idea.takes
        : idea.takes.map((take) => snapshotTakes.get(take.id) ?? take),
    sections: snapshot.sections,
    lyricLines: snapshot.lyricLines,
    note: snapshot.note,
  };
}
