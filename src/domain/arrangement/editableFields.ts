import type { Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { toFrames, toSeconds } from '@/src/domain/units';

/**
 * Revealing a pickup moves all takes, so a take newer than the snapshot moves back with the others.
 * It stays if that would put it before 0:00.
 */
function restoreTakePositions(takes: Take[], snapshotTakes: Take[]): Take[] {
  if (takes === snapshotTakes) return takes;
  const snapshotsById = new Map(snapshotTakes.map((take) => [take.id, take]));
  const olderTake = takes.find(({ id }) => snapshotsById.has(id));
  const offsetSec = olderTake ? snapshotsById.get(olderTake.id)!.startSec - olderTake.startSec : 0;
  return takes.map((take) => {
    const startSec = toSeconds(toFrames(take.startSec) + toFrames(offsetSec));
    return snapshotsById.get(take.id) ?? (startSec < 0 ? take : { ...take, startSec });
  });
}

/**
 * Returns `idea` with the arrangement, mix and lyrics of `snapshot`. Its details and its set of
 * takes and audio files stay as they are, so undo never loses a recording.
 */
export function restoreEditableFields(idea: Idea, snapshot: Idea): Idea {
  const audioFileIds = new Set(idea.audioFiles.map((audioFile) => audioFile.id));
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
    takes: restoreTakePositions(idea.takes, snapshot.takes),
    sections: snapshot.sections,
    lyricLines: snapshot.lyricLines,
    note: snapshot.note,
  };
}
