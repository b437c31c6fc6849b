export type AudioFormat = 'wav' | 'aiff' | 'mp3' | 'm4a' | 'aac' | 'flac' | 'ogg';

/**
 * One array a channel in WAV order, at the file's own rate. The encoder's delay and padding are
 * removed where the file records them, except for the padding at the end of AAC.
 */
export type DecodedAudio = { sampleRate: number; channels: Float32Array[] };

/**
 * Reads files that `copyAudioStream` wrote: `uri` has `format` as its extension, the file has no
 * ID3 tags, and the sizes in its header are right.
 */
export interface AudioDecoder {
  /** Reads the duration without holding the decoded samples. It can be an estimate, or 0. */
  getDurationSec(uri: string, format: AudioFormat): Promise<number>;
  decodeFile(uri: string, format: AudioFormat): Promise<DecodedAudio>;
}
