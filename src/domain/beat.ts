import type { AudioFile } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MAX_LOOP_COUNT } from '@/common/limits';

import { putClip } from './clipRanges';
import { createClip, getClipPeriodSec } from './clips';
import { createLocalId } from './ids';
import { BEAT_COLOUR, createLane, insertLane } from './lanes';

const BEAT_GAIN_DB = -6;
const MAX_REPEATED_BEAT_SEC = 30;

/** Puts a beat on its own lane at the bottom. */
export function addBeat(idea: Idea, audioFile: AudioFile): Idea {
  const lane = createLane(idea, {
    index: idea.lanes.length,
    kind: 'beat',
    name: 'Beat',
    colour: BEAT_COLOUR,
    gainDb: BEAT_GAIN_DB,
  });
  const clip = createClip({
    laneId: lane.id,
    audioFileId: audioFile.id,
    outSec: audioFile.durationSec,
  });
  return {
    ...insertLane(idea, lane),
    audioFiles: [...idea.audioFiles, audioFile],
    clips: [...idea.clips, clip],
  };
}

/** Puts imported audio on a lane, where it trims whatever is beneath it. */
export function addAudioToLane(
  idea: Idea,
  audioFile: AudioFile,
  laneId: string,
  startSec: number,
): Idea {
  const outSec = audioFile.durationSec;
  const clip = createClip({ laneId, audioFileId: audioFile.id, startSec, outSec });
  return { ...putClip(idea, clip), audioFiles: [...idea.audioFiles, audioFile] };
}

/** Repeats a short beat until `endSec`, if the idea has no take yet and the beat is one clip. */
export function repeatBeatForFirstTake(idea: Idea, endSec: number): Idea {
  const beatLane = idea.lanes.find((lane) => lane.kind === 'beat');
  const [clip, ...otherBeatClips] = idea.clips.filter(({ laneId }) => laneId === beatLane?.id);
  if (idea.takes.length > 0 || !clip || otherBeatClips.length > 0) return idea;

  const periodSec = getClipPeriodSec(clip);
  const repetitionCount = Math.ceil((endSec - clip.startSec) / periodSec);
  if (periodSec >= MAX_REPEATED_BEAT_SEC || repetitionCount <= clip.loopCount) return idea;

  // One clip holds at most MAX_LOOP_COUNT repetitions, so further clips follow it.
  const clipCount = Math.ceil(repetitionCount / MAX_LOOP_COUNT);
  const beatClips = Array.from({ length: clipCount }, (_, index) => ({
    ...clip,
    id: index === 0 ? clip.id : createLocalId(),
    startSec: clip.startSec + index * MAX_LOOP_COUNT * periodSec,
    loopCount: Math.min(MAX_LOOP_COUNT, repetitionCount - index * MAX_LOOP_COUNT),
    fadeInSec: index === 0 ? clip.fadeInSec : 0,
    fadeOutSec: index === clipCount - 1 ? Math.min(clip.fadeOutSec, periodSec / 2) : 0,
  }));
  return { ...idea, clips: [...idea.clips.filter((other) => other !== clip), ...beatClips] };
}
