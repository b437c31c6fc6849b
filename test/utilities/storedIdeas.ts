import type { AudioFile, Clip, Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { SAMPLE_RATE } from '@/common/limits';
import { createClip } from '@/src/domain/arrangement/clips';
import { createLane } from '@/src/domain/arrangement/lanes';
import { createEmptyIdea } from '@/src/domain/idea';
import { createLocalId } from '@/src/domain/ids';
import type { Services } from '@/src/services/Services';
import { AudioFileWriter, type AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { readBytes } from '@/src/storage/files';
import { IdeaRepository } from '@/src/storage/IdeaRepository';
import { getAudioUri, getIdeaDirectory } from '@/src/storage/libraryLayout';

/** `samples` is one channel, or a list of channels. */
type ClipDescription = Partial<Clip> & { samples: Float32Array | Float32Array[] };
type LaneDescription = Partial<Lane> & { clips?: ClipDescription[] };
export type IdeaDescription = Partial<Omit<Idea, 'lanes' | 'clips'>> & {
  lanes?: LaneDescription[];
};

function storeAudioFile(services: AudioStorageServices, ideaId: string, channels: Float32Array[]) {
  const writer = new AudioFileWriter(services, getIdeaDirectory(services.fileSystem, ideaId), {
    id: createLocalId(),
    channels: channels.length,
    source: 'import',
  });
  writer.appendSamples(channels, SAMPLE_RATE);
  const audioFile = writer.finalize();
  writer.close();
  return audioFile;
}

/** Writes an idea and its audio to storage. Omitted fields are neutral. Call it before launch. */
export function storeIdea(services: AudioStorageServices, description: IdeaDescription = {}): Idea {
  const { lanes = [{}], ...fields } = description;
  const createdAt = new Date(fields.createdAt ?? Date.now());
  const emptyIdea = createEmptyIdea({
    name: 'Night Drive',
    bpm: 120,
    lyricsLanguage: 'en',
    createdAt,
  });
  const idea: Idea = { ...emptyIdea, ...fields, lanes: [], clips: [], audioFiles: [] };
  for (const { clips = [], ...laneFields } of lanes) {
    const lane = createLane(idea, { index: idea.lanes.length, ...laneFields });
    idea.lanes.push(lane);
    for (const { samples, ...clipFields } of clips) {
      const audioFile = storeAudioFile(services, idea.id, [samples].flat());
      const { id: audioFileId, durationSec: outSec } = audioFile;
      idea.audioFiles.push(audioFile);
      idea.clips.push(createClip({ laneId: lane.id, audioFileId, outSec, ...clipFields }));
    }
  }
  new IdeaRepository(services.fileSystem).saveIdea(idea);
  return idea;
}

/** Returns the readable ideas in storage, newest first. */
export function readStoredIdeas({ fileSystem }: Pick<Services, 'fileSystem'>): Idea[] {
  const repository = new IdeaRepository(fileSystem);
  return repository
    .listIdeaIds()
    .map((ideaId) => repository.loadIdea(ideaId))
    .flatMap((result) => (result.status === 'valid' ? [result.value] : []));
}

/** Decodes the first channel of a stored audio file, independently of the app's code. */
export function readStoredSamples(
  { fileSystem }: Pick<Services, 'fileSystem'>,
  idea: Idea,
  audioFile: AudioFile,
) {
  const uri = getAudioUri(getIdeaDirectory(fileSystem, idea.id), audioFile);
  const bytes = Buffer.from(readBytes(fileSystem, uri));
  const frameBytes = bytes.readUInt16LE(32);
  const samples = new Float32Array(bytes.readUInt32LE(40) / frameBytes);
  return samples.map((_, frame) => bytes.readIntLE(44 + frame * frameBytes, 3) / 2 ** 23);
}

/** Returns the part of its audio file that a clip or a take covers. */
export function readCoveredSamples(
  services: Pick<Services, 'fileSystem'>,
  idea: Idea,
  { audioFileId, inSec, outSec }: Pick<Clip, 'audioFileId' | 'inSec' | 'outSec'>,
) {
  const audioFile = idea.audioFiles.find(({ id }) => id === audioFileId)!;
  const samples = readStoredSamples(services, idea, audioFile);
  return samples.subarray(Math.round(inSec * SAMPLE_RATE), Math.round(outSec * SAMPLE_RATE));
}
