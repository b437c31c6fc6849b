export type AudioFormat = 'wav' | 'aiff' | 'mp3' | 'm4a' | 'aac' | 'flac' | 'ogg';

/** The encoded audio in a file. The extension in `uri` can be wrong or missing. */
export type AudioStream = {
  uri: string;
  format: AudioFormat;
  /** Start of the format's own bytes, after any ID3 tags and padding. */
  byteOffset: number;
};

/**
 * One array a channel, at the file's own rate, without encoder delay and padding. More than two
 * channels are in Vorbis order for `ogg`, and in WAV order for every other format.
 */
export type DecodedAudio = { sampleRate: number; channels: Float32Array[] };

export interface AudioDecoder {
  /** Reads the duration without holding the decoded samples. It can be an estimate, or 0. */
  getDurationSec(stream: AudioStream): Promise<number>;
  decodeStream(stream: AudioStream): Promise<DecodedAudio>;
}
