import type { AudioFile, Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { getClipEndSec, getClipFileSec } from '@/src/domain/arrangement/clips';
import { isLaneAudible } from '@/src/domain/arrangement/lanes';
import { getAudioFile, getIdeaDurationSec } from '@/src/domain/idea';
import { toLinearGain } from '@/src/domain/units';

/** Each result is the mean of this many points, so that a looped clip does not alias. */
const POINTS_PER_PEAK = 3;

function getOverviewPeak(clip: Clip, { peaks, durationSec }: AudioFile, timeSec: number): number {
  const fileSec = getClipFileSec(clip, Math.max(0, timeSec - clip.startSec));
  return peaks[Math.floor((fileSec / durationSec) * peaks.length)] ?? 0;
}

/** Scales `peaks` so that the highest is 1. Silence stays at 0. */
export function normalizePeaks(peaks: readonly number[]): number[] {
  const maxPeak = Math.max(...peaks);
  return peaks.map((peak) => (maxPeak > 0 ? peak / maxPeak : 0));
}

/** Approximates the waveform of the audible mix from the manifest alone, normalized to 1. */
export function computeIdeaWaveform(idea: Idea, peakCount: number): number[] {
  const peaks = new Array<number>(peakCount).fill(0);
  const lanes = idea.lanes.filter((lane) => isLaneAudible(idea, lane));
  const laneGainsDb = new Map(lanes.map((lane) => [lane.id, lane.gainDb]));
  const clips = idea.clips.filter((clip) => !clip.muted && laneGainsDb.has(clip.laneId));
  const stepSec = getIdeaDurationSec({ clips }) / (peakCount * POINTS_PER_PEAK);

  for (const clip of clips) {
    const audioFile = getAudioFile(idea, clip.audioFileId);
    const gain = toLinearGain(clip.gainDb + laneGainsDb.get(clip.laneId)!);
    const endIndex = Math.round(getClipEndSec(clip) / stepSec);
    for (let index = Math.round(clip.startSec / stepSec); index < endIndex; index++) {
      const peak = getOverviewPeak(clip, audioFile, (index + 0.5) * stepSec);
      peaks[Math.floor(index / POINTS_PER_PEAK)]! += gain * peak;
    }
  }
  return normalizePeaks(peaks);
}
