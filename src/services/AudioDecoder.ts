export type AudioFormat = 'wav' | 'aiff' | 'mp3' | 'm4a' | 'aac' | 'flac' | 'ogg';

/** One array a channel, at the file's own rate, without encoder delay and padding. */
export type DecodedAudio = { sampleRate: number; channels: Float32Array[] };

/** `format` is the format of the file's content. The extension in `uri` can be wrong or missing. */
export interface AudioDecoder {
  /** Reads the duration without holding the decoded samples. */
  getDurationSec(uri: string, format: AudioFormat): Promise<number>;
  decodeFile(uri: string, format: AudioFormat): Promise<DecodedAudio>;
}
