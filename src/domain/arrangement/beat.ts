import type { AudioFile, Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { getBarDurationSec, getBeatDurationSec } from '@/src/domain/timing/tempo';
import type { SoundRange } from '@/src/services/BeatAnalyzer';

import { putClip } from './clipRanges';
import { createClip } from './clips';
import { BEAT_COLOUR, canAddLane, createLane, findBeatLane, insertLane } from './lanes';

const BEAT_GAIN_DB = -6;
/** A detected downbeat can be this far from the one at which a loop was cut. */
const DOWNBEAT_TOLERANCE_SEC = 0.025;
/** An encoder's padding can extend a loop's sound by up to this. */
const MAX_PADDING_SEC = 0.08;

type ImportedAudio = { audioFile: AudioFile; soundRange?: SoundRange };

/** Positions in an audio file. `downbeatSec` belongs on a grid line. */
type BeatRange = Pick<Clip, 'inSec' | 'outSec'> & { downbeatSec: number };

/** Trims the silence before audio with a steady beat, and the silence after its last bar. */
function getBeatRange(idea: Idea, audioFile: AudioFile, soundRange?: SoundRange): BeatRange | null {
  const { bpm, firstBeatSec, durationSec } = audioFile;
  if (bpm === null || firstBeatSec === null) return null;
  const { startSec, endSec } = soundRange ?? { startSec: 0, endSec: durationSec };

  const barSec = getBarDurationSec({ ...idea, bpm });
  const barCount = Math.ceil((endSec - MAX_PADDING_SEC - firstBeatSec) / barSec);
  const barsEndSec = firstBeatSec + barCount * barSec;
  // If the last bar only just overruns the file, the file is a loop and its downbeat is earlier.
  const overrunSec = barsEndSec - durationSec;
  const isDownbeatLate = overrunSec > 0 && overrunSec < DOWNBEAT_TOLERANCE_SEC;
  const downbeatSec = isDownbeatLate ? Math.max(0, firstBeatSec - overrunSec) : firstBeatSec;
  const hasOpening = downbeatSec - startSec > DOWNBEAT_TOLERANCE_SEC;
  return {
    inSec: hasOpening ? startSec : downbeatSec,
    outSec: Math.min(durationSec, barsEndSec),
    downbeatSec,
  };
}

/** The downbeat goes on the beat nearest `positionSec`, or whole bars later to fit the opening. */
function createImportedClip(
  idea: Idea,
  { audioFile, soundRange }: ImportedAudio,
  laneId: string,
  positionSec: number,
): Clip {
  const ids = { laneId, audioFileId: audioFile.id };
  const range = getBeatRange(idea, audioFile, soundRange);
  if (!range) return createClip({ ...ids, startSec: positionSec, outSec: audioFile.durationSec });

  const { inSec, outSec, downbeatSec } = range;
  const beatSec = getBeatDurationSec(idea);
  let startSec = Math.round(positionSec / beatSec) * beatSec - (downbeatSec - inSec);
  while (startSec < 0) startSec += getBarDurationSec(idea);
  return createClip({ ...ids, startSec, inSec, outSec });
}

function putImportedAudio(
  idea: Idea,
  audio: ImportedAudio,
  laneId: string,
  positionSec: number,
): Idea {
  return {
    ...putClip(idea, createImportedClip(idea, audio, laneId, positionSec)),
    audioFiles: [...idea.audioFiles, audio.audioFile],
  };
}

/** An idea without clips takes the tempo of imported audio. */
export function adoptTempo(idea: Idea, { bpm }: AudioFile): Idea {
  return idea.clips.length === 0 && bpm !== null ? { ...idea, bpm } : idea;
}

/**
 * Puts a beat on its own lane at the bottom, with its first downbeat on a bar line. At the lane
 * limit, it goes on the last lane.
 */
export function addBeat(idea: Idea, audioFile: AudioFile, soundRange?: SoundRange): Idea {
  const audio = { audioFile, soundRange };
  const beatLane = findBeatLane(idea);
  if (beatLane) return putImportedAudio(idea, audio, beatLane.id, 0);
  if (!canAddLane(idea)) return putImportedAudio(idea, audio, idea.lanes.at(-1)!.id, 0);

  const lane = createLane(idea, {
    index: idea.lanes.length,
    kind: 'beat',
    name: 'Beat',
    colour: BEAT_COLOUR,
    gainDb: BEAT_GAIN_DB,
  });
  return putImportedAudio(insertLane(idea, lane), audio, lane.id, 0);
}

/** Puts audio on a lane, over whatever is there. In an idea without clips, it sets the tempo. */
export function addAudioToLane(
  idea: Idea,
  audio: ImportedAudio,
  laneId: string,
  positionSec: number,
): Idea {
  return putImportedAudio(adoptTempo(idea, audio.audioFile), audio, laneId, positionSec);
}
