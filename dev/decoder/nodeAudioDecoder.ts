import { execFileSync } from 'node:child_process';

import decodeFlac from '@audio/decode-flac';
import decodeMp3 from '@audio/decode-mp3';
import decodeVorbis from '@audio/decode-vorbis';
import type { AudioCodec } from 'mediabunny';

import type { AudioDecoder, DecodedAudio } from '@/src/services/AudioDecoder';
import type { FileSystem } from '@/src/services/FileSystem';

import { createStandInAudioDecoder, type TrackInfo } from './standInAudioDecoder';

const WASM_DECODERS: Partial<Record<AudioCodec, typeof decodeMp3>> = {
  flac: decodeFlac,
  mp3: decodeMp3,
  vorbis: decodeVorbis,
};

/** For AAC and the rarer codecs. Only the CLI gets here, so tests do not need `ffmpeg`. */
function decodeWithFfmpeg(
  bytes: Uint8Array,
  { sampleRate, channelCount }: TrackInfo,
): DecodedAudio {
  // The `cache` protocol makes the pipe seekable, which MP4 needs.
  const inputOptions = ['-v', 'error', '-read_ahead_limit', '-1', '-i', 'cache:pipe:0'];
  const outputOptions = ['-ar', `${sampleRate}`, '-ac', `${channelCount}`, '-f', 'f32le', '-'];
  const pcm = execFileSync('ffmpeg', [...inputOptions, ...outputOptions], {
    input: bytes,
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
  const frameBytes = channelCount * Float32Array.BYTES_PER_ELEMENT;
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    new Float32Array(pcm.length / frameBytes).map((_sample, frame) =>
      pcm.readFloatLE(frame * frameBytes + channelIndex * Float32Array.BYTES_PER_ELEMENT),
    ),
  );
  return { sampleRate, channels };
}

export function createNodeAudioDecoder(fileSystem: FileSystem): AudioDecoder {
  return createStandInAudioDecoder(fileSystem, async (bytes, track) => {
    const decode = track.codec && WASM_DECODERS[track.codec];
    if (!decode) return decodeWithFfmpeg(bytes, track);
    const { sampleRate, channelData } = await decode(bytes);
    // The MP3 decoder returns a mono file as two equal channels.
    return { sampleRate, channels: channelData.slice(0, track.channelCount) };
  });
}
