/** In pixels of the video, from its top left corner. */
export type Bounds = { x: number; y: number; width: number; height: number };

export type DrawOperation = Bounds & { opacity: number } &
  /** A PNG file in `imageDirectory`, stretched to the bounds. */
  (
    | { kind: 'image'; imageName: string }
    /** Filled with white. `cornerRadius` is at most half of the shorter side. */
    | { kind: 'rectangle'; cornerRadius: number }
  );

/** One frame from back to front. Its first operation is opaque and covers the frame. */
export type DrawList = DrawOperation[];

export type VideoTrackSettings = {
  width: number;
  height: number;
  frameRate: number;
  bitRate: number;
  imageDirectory: string;
};

export type EncoderSettings = {
  /** Does not exist yet, and its directory does. */
  outputUri: string;
  sampleRate: number;
  audioBitRate: number;
  /** Null for an M4A file. */
  video: VideoTrackSettings | null;
};

/** Writes one file of AAC, or of H.264 and AAC, at a time. Calls must not overlap. */
export interface MediaEncoder {
  startFile(settings: EncoderSettings): Promise<void>;
  /** `pcm` is stereo, signed, 24-bit and little-endian. `frames` cover the same time. */
  appendBatch(pcm: Uint8Array, frames: DrawList[]): Promise<void>;
  finishFile(): Promise<void>;
  /** Frees the codecs. Follows every `startFile`, whether or not the file was finished. */
  releaseFile(): Promise<void>;
}
