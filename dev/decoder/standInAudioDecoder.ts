import { ALL_FORMATS, BufferSource, Input, type AudioCodec } from 'mediabunny';

import type { AudioDecoder, AudioFormat, DecodedAudio } from '@/src/services/AudioDecoder';
import type { FileHandle, FileSystem } from '@/src/services/FileSystem';
import { readBytes, withFile } from '@/src/storage/files';

import { decodePcm, readAiffHeader, readWavHeader, type PcmHeader } from './pcmFile';

export type TrackInfo = {
  sampleRate: number;
  channelCount: number;
  durationSec: number;
  codec?: AudioCodec | null;
};

type CompressedAudioDecoder = (bytes: Uint8Array, track: TrackInfo) => Promise<DecodedAudio>;

const PCM_HEADER_READERS: Partial<Record<AudioFormat, (file: FileHandle) => PcmHeader>> = {
  wav: readWavHeader,
  aiff: readAiffHeader,
};

/** Reads headers and uncompressed audio itself, because general decoders scale integers unevenly. */
export function createStandInAudioDecoder(
  fileSystem: FileSystem,
  decodeCompressedAudio: CompressedAudioDecoder,
): AudioDecoder {
  async function readTrackInfo(uri: string, format: AudioFormat): Promise<TrackInfo> {
    const readHeader = PCM_HEADER_READERS[format];
    if (readHeader) return withFile(fileSystem.openFile(uri, 'read'), readHeader);

    const source = new BufferSource(readBytes(fileSystem, uri));
    const track = await new Input({ source, formats: ALL_FORMATS }).getPrimaryAudioTrack();
    if (!track) throw new Error(`the ${format} file has no readable audio track`);
    return {
      sampleRate: await track.getSampleRate(),
      channelCount: await track.getNumberOfChannels(),
      durationSec: await track.computeDuration(),
      codec: await track.getCodec(),
    };
  }

  return {
    getDurationSec: async (uri, format) => (await readTrackInfo(uri, format)).durationSec,

    async decodeFile(uri, format) {
      const readHeader = PCM_HEADER_READERS[format];
      const audio =
        readHeader &&
        withFile(fileSystem.openFile(uri, 'read'), (file) => decodePcm(file, readHeader(file)));
      if (audio) return audio;
      return decodeCompressedAudio(readBytes(fileSystem, uri), await readTrackInfo(uri, format));
    },
  };
}
