import { InvalidArchiveError } from './InvalidArchiveError';

// These limits bound the memory and the work that a pack or a backup can demand.

export const MAX_CENTRAL_DIRECTORY_BYTES = 16 * 2 ** 20;
export const MAX_MANIFEST_BYTES = 8 * 2 ** 20;
/** An audio file with its take and its clip has about 100 JSON values. */
export const MAX_MANIFEST_VALUE_COUNT = 200_000;
export const MAX_COVER_BYTES = 10 * 2 ** 20;

export const MAX_TIMELINE_SEC = 24 * 60 * 60;
/** Applies to each of clips, takes, audio files, sections and lyric lines. */
export const MAX_RECORD_COUNT = 5000;
/** The app's own edits never overlap two clips of a lane. */
export const MAX_SIMULTANEOUS_CLIP_COUNT = 64;
export const MAX_OVERVIEW_PEAK_COUNT = 256;
export const MAX_TAG_COUNT = 500;
/** Applies to each name, label, tag and lyric line. */
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_NOTE_LENGTH = 500_000;

export function checkLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new InvalidArchiveError(`${name} (${value}) exceeds ${limit}`, 'overLimit');
  }
}
