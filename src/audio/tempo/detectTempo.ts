import type { AudioFile } from '@/common/arrangementSchemas';
import { forEachBlock, type TaskControl } from '@/src/domain/tasks/blockTask';
import { toFrames } from '@/src/domain/units';
import type { BeatAnalysis, SoundRange } from '@/src/services/BeatAnalyzer';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { getAudioUri } from '@/src/storage/libraryLayout';
import { readPcmChunks } from '@/src/storage/wavFormat';

import { roundBpm } from './roundBpm';

/** `bpm` and `firstBeatSec` are null for audio without a steady beat. */
type DetectedTempo = Pick<AudioFile, 'bpm' | 'firstBeatSec'> & { soundRange: SoundRange };

const MIN_SOUND_AFTER_DOWNBEAT_SEC = 0.5;
const MIN_CONFIDENCE = 0.06;
/** Onsets without a beat correlate by chance, and less so with the square root of the duration. */
const CHANCE_CONFIDENCE_AT_ONE_SECOND = 0.3;

function hasSteadyBeat({ confidence, firstBeatSec, soundRange }: BeatAnalysis): boolean {
  if (soundRange.endSec - firstBeatSec < MIN_SOUND_AFTER_DOWNBEAT_SEC) return false;
  const soundSec = soundRange.endSec - soundRange.startSec;
  return confidence > MIN_CONFIDENCE + CHANCE_CONFIDENCE_AT_ONE_SECOND / Math.sqrt(soundSec);
}

async function analyzeBeats(
  { audioDsp, fileSystem }: AudioStorageServices,
  directory: string,
  audioFile: AudioFile,
  control: TaskControl,
): Promise<BeatAnalysis> {
  const file = fileSystem.openFile(getAudioUri(directory, audioFile), 'read');
  const analyzer = audioDsp.createBeatAnalyzer(audioFile.channels);
  try {
    await forEachBlock(toFrames(audioFile.durationSec), control, (start, end) => {
      for (const pcm of readPcmChunks(file, audioFile.channels, start, end)) analyzer.process(pcm);
    });
    return analyzer.finish();
  } finally {
    analyzer.dispose();
    file.close();
  }
}

export async function detectTempo(
  services: AudioStorageServices,
  directory: string,
  audioFile: AudioFile,
  control: TaskControl = {},
): Promise<DetectedTempo> {
  const analysis = await analyzeBeats(services, directory, audioFile, control);
  const { soundRange, firstBeatSec } = analysis;
  if (!hasSteadyBeat(analysis)) return { bpm: null, firstBeatSec: null, soundRange };
  return { bpm: roundBpm(analysis.bpm, audioFile.durationSec), firstBeatSec, soundRange };
}
