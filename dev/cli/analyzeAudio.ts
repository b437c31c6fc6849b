import { pathToFileURL } from 'node:url';

import type { AudioFile } from '@/common/arrangementSchemas';
import { withNodeServices } from '@/dev/node/nodeServices';
import { stageAudio } from '@/src/audio/import/stageAudio';
import { measureLoudness, type Loudness } from '@/src/audio/loudness';

import { describeError, printJsonLine, resolveArgumentPath } from './cliIo';

type Measurements = Pick<AudioFile, 'durationSec' | 'bpm' | 'firstBeatSec'> & Loudness;

/** Measures the file as the app stores it: at 44.1 kHz, and scaled down to full scale. */
function measureAudioFile(filePath: string): Promise<Measurements> {
  return withNodeServices(async (services) => {
    const uri = pathToFileURL(resolveArgumentPath(filePath)).href;
    const { directory, audioFile } = await stageAudio(services, { uri, name: filePath });
    const { durationSec, bpm, firstBeatSec } = audioFile;
    return { durationSec, bpm, firstBeatSec, ...measureLoudness(services, directory, audioFile) };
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
