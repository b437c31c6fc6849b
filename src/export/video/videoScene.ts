import type { Idea } from '@/common/ideaSchema';
import { getMixEndFrame } from '@/src/audio/render/mixEnd';
import { getBarDurationSec, getBeatDurationSec } from '@/src/domain/timing/tempo';
import type { TimeRange } from '@/src/domain/timing/timeRanges';
import { toSeconds } from '@/src/domain/units';
import { getStampedLines } from '@/src/lyrics/lines';
import type { Bounds } from '@/src/services/MediaEncoder';

import { VIDEO_LAYOUTS, VIDEO_SHAPES, type VideoShape, type VideoStyle } from './videoLayouts';

/** A caption ends at the next stamp, or after the longer of these two times. */
const CAPTION_TIMEOUT = { barCount: 4, durationSec: 8 };
const SMALL_TITLE_HEIGHT = 72;
const CAPTION_OFFSET = 88;

export type VideoOptions = { style: VideoStyle; hasCaptions: boolean; isLoopOnly: boolean };
type SceneOptions = VideoOptions & { shape: VideoShape; watermark: boolean };

/** A part of the video that a view draws, and that is captured once as an image. */
export type Still = { imageName: string; bounds: Bounds } & (
  | { kind: 'background' | 'cover' | 'smallTitle' | 'largeTitle' | 'watermark' }
  | { kind: 'caption'; text: string }
);

/** Times are positions in the song. */
export type VideoScene = {
  style: VideoStyle;
  range: TimeRange;
  beatSec: number;
  /** See `loadMixLevels`. */
  levels: readonly number[];
  bars: Bounds;
  background: Still;
  cover: Still;
  title: Still;
  watermark: Still | null;
  captions: (TimeRange & { still: Still })[];
};

/** Returns the loop region, whether or not looping is on, if it starts within the mix. */
export function getExportableLoop(idea: Idea): TimeRange | undefined {
  const { loopRegion } = idea;
  return loopRegion && loopRegion.startSec < toSeconds(getMixEndFrame(idea))
    ? loopRegion
    : undefined;
}

function getVideoRange(idea: Idea, { isLoopOnly }: VideoOptions): TimeRange {
  const loop = isLoopOnly ? getExportableLoop(idea) : undefined;
  return loop ?? { startSec: 0, endSec: toSeconds(getMixEndFrame(idea)) };
}

/** Returns the captions that overlap `range`. */
export function getCaptions(idea: Idea, range: TimeRange): (TimeRange & { text: string })[] {
  const { barCount, durationSec } = CAPTION_TIMEOUT;
  const timeoutSec = Math.max(durationSec, barCount * getBarDurationSec(idea));
  return getStampedLines(idea)
    .map(({ text, stampSec }, index, lines) => ({
      text: text.trim(),
      startSec: stampSec,
      endSec: Math.min(stampSec + timeoutSec, lines[index + 1]?.stampSec ?? Infinity),
    }))
    .filter(({ startSec, endSec }) => endSec > range.startSec && startSec < range.endSec);
}

function createStill(kind: Exclude<Still['kind'], 'caption'>, bounds: Bounds): Still {
  return { kind, bounds, imageName: `${kind}.png` };
}

export function createVideoScene(
  idea: Idea,
  levels: readonly number[],
  options: SceneOptions,
): VideoScene {
  const { width, height } = VIDEO_SHAPES[options.shape];
  const layout = VIDEO_LAYOUTS[options.shape][options.style];
  const range = getVideoRange(idea, options);
  const captions = options.hasCaptions ? getCaptions(idea, range) : [];
  const captionBounds = {
    ...layout.text,
    y: layout.text.y + CAPTION_OFFSET,
    height: layout.text.height - CAPTION_OFFSET,
  };
  return {
    style: options.style,
    range,
    beatSec: getBeatDurationSec(idea),
    levels,
    bars: layout.bars,
    background: createStill('background', { x: 0, y: 0, width, height }),
    cover: createStill('cover', layout.cover),
    title:
      captions.length > 0
        ? createStill('smallTitle', { ...layout.text, height: SMALL_TITLE_HEIGHT })
        : createStill('largeTitle', layout.text),
    watermark: options.watermark ? createStill('watermark', layout.watermark) : null,
    captions: captions.map(({ text, ...times }, index) => ({
      ...times,
      still: { kind: 'caption', text, bounds: captionBounds, imageName: `caption-${index}.png` },
    })),
  };
}

export function listStills({ background, cover, title, watermark, captions }: VideoScene): Still[] {
  const captionStills = captions.map((caption) => caption.still);
  return [background, cover, title, ...(watermark ? [watermark] : []), ...captionStills];
}
