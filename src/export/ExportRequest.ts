import type { MixSource } from './audio/renderRange';
import type { Still, VideoOptions } from './video/videoScene';

/** What the user chose. Each format reads the fields that apply to it. */
export type ExportOptions = {
  mastered: boolean;
  /** Whether a pack holds the notes and the unused takes. */
  includesExtras: boolean;
  video: VideoOptions;
};

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  mastered: false,
  includesExtras: false,
  video: { style: 'cover', hasCaptions: true, isLoopOnly: false },
};

/** Writes a still part of a video as a PNG file. Only a mounted screen can do that. */
export type StillCapturer = (still: Still, outputUri: string) => Promise<void>;

export type ExportRequest = MixSource &
  ExportOptions & {
    watermark: boolean;
    captureStill: StillCapturer;
    outputUri: string;
    /** An empty directory for intermediate files, which is removed after the export. */
    workDirectory: string;
  };
