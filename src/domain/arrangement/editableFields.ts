import type { Clip, Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { getAudioFile } from '@/src/domain/idea';
import { toFrames, toSeconds } from '@/src/domain/units';

import { getClipPeriodSec } from './clips';
import { getUntrimmedClip } from './clipTrim';

function getAudioStartSec(idea: Idea, clip: Clip): number {
  return getUntrimmedClip(clip, getAudioFile(idea, clip.audioFileId)).startSec;
}

/** How much later the audio is in `snapshot`, going by a take, or else by an extended clip. */
function getSnapshotOffsetSec(idea: Idea, snapshot: Idea): number {
  for (const take of snapshot.takes) {
    const currentTake = idea.takes.find(({ id }) => id === take.id);
    if (currentTake) return take.startSec - currentTake.startSec;
  }
  for (const clip of snapshot.clips) {
    const currentClip = idea.clips.find(({ id }) => id === clip.id);
    if (currentClip && getClipPeriodSec(currentClip) > getClipPeriodSec(clip)) {
      return getAudioStartSec(snapshot, clip) - getAudioStartSec(idea, currentClip);
    }
  }
  return 0;
}

/**
 * Revealing a pickup moves all takes, so a take newer than the snapshot moves back with the others.
 * It stays if that would put it before 0:00.
 */
function restoreTakePositions(idea: Idea, snapshot: Idea): Take[] {
  const { takes } = idea;
  if (takes === snapshot.takes) return takes;
  const snapshotsById = new Map(snapshot.takes.map((take) => [take.id, take]));
  const offsetSec = getSnapshotOffsetSec(idea, snapshot);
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
    takes: restoreTakePositions(idea, snapshot),
    sections: snapshot.sections,
    lyricLines: snapshot.lyricLines,
    note: snapshot.note,
  };
}
