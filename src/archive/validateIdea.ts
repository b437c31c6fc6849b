import type { Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MIN_CLIP_DURATION_SEC, TIME_EPSILON_SEC } from '@/common/limits';
import { getClipEndSec } from '@/src/domain/arrangement/clips';
import { getAudioFileName } from '@/src/storage/libraryLayout';

import { InvalidArchiveError } from './InvalidArchiveError';
import {
  checkLimit,
  MAX_NOTE_LENGTH,
  MAX_OVERVIEW_PEAK_COUNT,
  MAX_RECORD_COUNT,
  MAX_SIMULTANEOUS_CLIP_COUNT,
  MAX_TAG_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TIMELINE_SEC,
} from './limits';

const RECORD_LISTS = ['lanes', 'clips', 'takes', 'audioFiles', 'sections', 'lyricLines'] as const;
/** Allows for the rounding of edits to whole frames. */
const FILE_END_TOLERANCE_SEC = 0.01;

function checkCondition(isMet: boolean, message: string): void {
  if (!isMet) throw new InvalidArchiveError(message);
}

function checkRecords(idea: Idea): void {
  for (const listName of RECORD_LISTS) {
    const ids = idea[listName].map((record) => record.id);
    checkLimit(`${listName}.length`, ids.length, MAX_RECORD_COUNT);
    // Ids become file names, and some file systems ignore case.
    const distinctIds = new Set(ids.map((id) => id.toLowerCase()));
    checkCondition(distinctIds.size === ids.length, `${listName} has a duplicate id`);
    // Ids also become the keys of plain objects.
    checkCondition(!ids.some((id) => id in Object.prototype), `${listName} has a reserved id`);
  }
  idea.lanes.forEach((lane, index) =>
    checkCondition(lane.index === index, `lanes[${index}].index is ${lane.index}`),
  );
}

/** These names cannot collide with each other, with a peaks file or with a manifest. */
function checkFileNames({ audioFiles, coverUri }: Idea): void {
  for (const { id, localPath } of audioFiles) {
    checkCondition(localPath === getAudioFileName(id), `localPath (${localPath}) is not ${id}.wav`);
  }
  checkCondition(coverUri?.endsWith('.jpg') ?? true, `coverUri (${coverUri}) is not a .jpg name`);
}

function checkFileRanges({ audioFiles, clips, takes }: Idea): void {
  const durationsSec = new Map(audioFiles.map((file) => [file.id, file.durationSec]));
  for (const { id, audioFileId, inSec, outSec } of [...clips, ...takes]) {
    checkCondition(
      outSec - inSec >= MIN_CLIP_DURATION_SEC - TIME_EPSILON_SEC &&
        outSec <= durationsSec.get(audioFileId)! + FILE_END_TOLERANCE_SEC,
      `inSec (${inSec}) and outSec (${outSec}) of ${id} are not a range of its audio file`,
    );
  }
}

function countSimultaneousClips(clips: Clip[]): number {
  const edges = clips.flatMap((clip) => [
    { timeSec: clip.startSec, change: 1 },
    { timeSec: getClipEndSec(clip), change: -1 },
  ]);
  let count = 0;
  let maxCount = 0;
  for (const { change } of edges.sort((first, second) => first.timeSec - second.timeSec)) {
    count += change;
    maxCount = Math.max(maxCount, count);
  }
  return maxCount;
}

function checkTimeline(idea: Idea): void {
  const positionsSec = [
    idea.loopRegion?.endSec,
    ...idea.clips.map(getClipEndSec),
    ...idea.takes.map((take) => take.startSec),
    ...idea.audioFiles.map((file) => file.firstBeatSec),
    ...idea.lyricLines.map((line) => line.stampSec),
  ];
  for (const positionSec of positionsSec) {
    checkLimit('positionSec', positionSec ?? 0, MAX_TIMELINE_SEC);
  }
  checkLimit('simultaneous clips', countSimultaneousClips(idea.clips), MAX_SIMULTANEOUS_CLIP_COUNT);
}

function checkLengths(idea: Idea): void {
  const texts = [
    idea.name,
    idea.placeName,
    idea.weather?.condition,
    ...idea.tags,
    ...idea.lanes.map((lane) => lane.name),
    ...idea.audioFiles.map((file) => file.originalName),
    ...idea.sections.map((section) => section.label),
    ...idea.lyricLines.map((line) => line.text),
  ];
  for (const text of texts) checkLimit('text.length', text?.length ?? 0, MAX_TEXT_LENGTH);
  checkLimit('note.body.length', idea.note.body.length, MAX_NOTE_LENGTH);
  for (const { peaks } of idea.audioFiles) {
    checkLimit('peaks.length', peaks.length, MAX_OVERVIEW_PEAK_COUNT);
  }
  checkLimit('tags.length', idea.tags.length, MAX_TAG_COUNT);
}

/**
 * Checks what `ideaSchema` leaves open because the app's own edits guarantee it. The writers call
 * it too, so that no archive is written that cannot be opened. Throws `InvalidArchiveError`.
 */
export function validateIdea(idea: Idea): void {
  checkRecords(idea);
  checkFileNames(idea);
  checkFileRanges(idea);
  checkTimeline(idea);
  checkLengths(idea);
}
