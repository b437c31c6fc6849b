import type { Clip, Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MIN_CLIP_DURATION_SEC, TIME_EPSILON_SEC } from '@/common/limits';
import { getAudioFile } from '@/src/domain/idea';

import { assignIdAndFades, putClip } from './clipRanges';
import { clampClipGain, createClip, getClipPeriodSec } from './clips';
import { canAddLane, createLane, insertLane } from './lanes';

export function getTakeEndSec(take: Take): number {
  return take.startSec + take.outSec - take.inSec;
}

/** The timeline position at which the take's file began. It is negative for pre-roll before 0:00. */
function getFileStartSec(take: Take): number {
  return take.startSec - take.inSec;
}

/** Creates the clip that plays a take where it was performed. */
export function createTakeClip(take: Take): Clip {
  const { laneId, audioFileId, startSec, inSec, outSec, gainDb } = take;
  return createClip({ laneId, audioFileId, startSec, inSec, outSec, gainDb });
}

/** Returns the take that `clip` plays, or undefined for imported audio. */
export function findClipTake(idea: Pick<Idea, 'takes'>, clip: Clip): Take | undefined {
  return idea.takes.find((take) => take.audioFileId === clip.audioFileId);
}

export function isTakeUsed(idea: Pick<Idea, 'clips'>, take: Take): boolean {
  return idea.clips.some((clip) => clip.audioFileId === take.audioFileId);
}

/**
 * Returns the clip's own take and the others from that take's lane and part of the song, oldest
 * first. The part is where the clip's audio was performed, so moving the clip does not change it.
 */
export function findAlternativeTakes(idea: Pick<Idea, 'takes'>, clip: Clip): Take[] {
  const clipTake = findClipTake(idea, clip);
  if (!clipTake) return [];
  const startSec = getFileStartSec(clipTake) + clip.inSec;
  const endSec = getFileStartSec(clipTake) + clip.outSec;
  return idea.takes.filter((take) => {
    const overlapSec = Math.min(endSec, getTakeEndSec(take)) - Math.max(startSec, take.startSec);
    const isAlternative = take.laneId === clipTake.laneId && overlapSec >= MIN_CLIP_DURATION_SEC;
    return take === clipTake || isAlternative;
  });
}

/** A looped clip that has shrunk would repeat early, so each repetition becomes a clip. */
function keepRepetitionTimes(clip: Clip, periodSec: number): Clip[] {
  if (periodSec - getClipPeriodSec(clip) < TIME_EPSILON_SEC) return [clip];
  return Array.from({ length: clip.loopCount }, (_, index) => ({
    ...clip,
    startSec: clip.startSec + index * periodSec,
    loopCount: 1,
  }));
}

/** Makes `clip` play the same part from an alternative take. It shrinks to a shorter take. */
export function switchClipTake(idea: Idea, clip: Clip, take: Take): Idea {
  const clipTake = findClipTake(idea, clip);
  if (!clipTake || !findAlternativeTakes(idea, clip).includes(take)) return idea;
  const offsetSec = getFileStartSec(clipTake) - getFileStartSec(take);
  const inSec = Math.max(0, clip.inSec + offsetSec);
  const outSec = Math.min(
    getAudioFile(idea, take.audioFileId).durationSec,
    clip.outSec + offsetSec,
  );
  const missingStartSec = clip.reversed
    ? clip.outSec + offsetSec - outSec
    : inSec - (clip.inSec + offsetSec);
  const switchedClip = {
    ...clip,
    audioFileId: take.audioFileId,
    startSec: clip.startSec + missingStartSec,
    inSec,
    outSec,
    // A louder take has less gain, so that it does not clip. The user's own change carries over.
    gainDb: clampClipGain(take.gainDb + (clip.gainDb - clipTake.gainDb)),
  };
  const parts = assignIdAndFades(clip, keepRepetitionTimes(switchedClip, getClipPeriodSec(clip)));
  return parts.reduce(putClip, idea);
}

/** Puts a take back where it was performed: on its lane, a new one, or else `fallbackLaneId`. */
export function putTakeBack(idea: Idea, take: Take, fallbackLaneId: string): Idea {
  const clip = createTakeClip(take);
  if (idea.lanes.some((lane) => lane.id === take.laneId)) return putClip(idea, clip);
  if (!canAddLane(idea)) return putClip(idea, { ...clip, laneId: fallbackLaneId });
  return putClip(insertLane(idea, createLane(idea, { id: take.laneId })), clip);
}

export function removeTake(idea: Idea, take: Take): Idea {
  if (isTakeUsed(idea, take)) throw new Error(`take ${take.id} is still used by a clip`);
  return {
    ...idea,
    takes: idea.takes.filter(({ id }) => id !== take.id),
    audioFiles: idea.audioFiles.filter(({ id }) => id !== take.audioFileId),
  };
}

/** Returns an idea that plays only `take`, dry and from 0:00. */
export function isolateTake(idea: Idea, take: Take): Idea {
  return {
    ...idea,
    masterGainDb: 0,
    loopRegion: null,
    lanes: [createLane({ id: idea.id, lanes: [] }, { id: take.laneId })],
    clips: [{ ...createTakeClip(take), startSec: 0 }],
  };
}
