import { pathToFileURL } from 'node:url';

import type { AudioFile } from '@/common/arrangementSchemas';
import { withNodeServices } from '@/dev/node/nodeServices';
import { stageAudio } from '@/src/audio/import/stageAudio';
import { measureLoudness } from '@/src/audio/loudness';
import type { Loudness } from '@/src/domain/Loudness';
import { toDecibels } from '@/src/domain/units';

import { describeError, printJsonLine, resolveArgumentPath } from './cliIo';

type Measurements = Pick<AudioFile, 'durationSec' | 'bpm' | 'firstBeatSec'> & Loudness;

function removeGain(levelDb: number | null, gain: number): number | null {
  return levelDb === null ? null : levelDb - toDecibels(gain);
}

/** The levels are the file's own, also where the app stores it scaled down. */
function measureAudioFile(filePath: string): Promise<Measurements> {
  return withNodeServices(async (services) => {
    const uri = pathToFileURL(resolveArgumentPath(filePath)).href;
    const { directory, audioFile, gain } = await stageAudio(services, { uri, name: filePath });
    const { durationSec, bpm, firstBeatSec } = audioFile;
    const { loudnessLufs, truePeakDbtp } = measureLoudness(services, directory, audioFile);
    return {
      durationSec,
      bpm,
      firstBeatSec,
      loudnessLufs: removeGain(loudnessLufs, gain),
      truePeakDbtp: removeGain(truePeakDbtp, gain),
    };
  });
}

export async function runAnalyzeAudio(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('Usage: analyze-audio FILE...');
  for (const filePath of filePaths) {
    try {
      printJsonLine({ filePath, ...(await measureAudioFile(filePath)) });
    } catch (error) {
      printJsonLine({ filePath, error: describeError(error) });
    }
  }
}
