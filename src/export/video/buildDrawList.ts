import type { Bounds, DrawList, DrawOperation } from '@/src/services/MediaEncoder';

import { drawMirroredBars, drawScrollingBars } from './drawBars';
import { VIDEO_FRAME_RATE } from './videoLayouts';
import type { Still, VideoScene } from './videoScene';

/** As a fraction of the cover's side. */
export const COVER_CORNER_RADIUS = 0.07;

/** The pulse falls to e to the power of minus this within one beat. */
const PULSE_DECAY = 4.5;
/** `scale` is relative to the cover, and `pulseScale` is added on a beat. */
const COVER_MOTION = { scale: 0.96, pulseScale: 0.04 };
const HALOS = [
  { scale: 1.1, pulseScale: 0.12, opacity: 0.05 },
  { scale: 1.03, pulseScale: 0.08, opacity: 0.1 },
];
const CAPTION_ENTRANCE_SEC = 0.15;
const CAPTION_RISE_PIXELS = 14;

/** Is 1 in the frame nearest to each beat. It uses the song's time, so no error accumulates. */
function getPulse(timeSec: number, beatSec: number): number {
  const sinceBeatSec = (timeSec + 0.5 / VIDEO_FRAME_RATE) % beatSec;
  const sinceBeatFrames = Math.floor(sinceBeatSec * VIDEO_FRAME_RATE);
  return Math.exp((-PULSE_DECAY * sinceBeatFrames) / (beatSec * VIDEO_FRAME_RATE));
}

function scaleBounds({ x, y, width, height }: Bounds, scale: number): Bounds {
  return {
    x: x + (width * (1 - scale)) / 2,
    y: y + (height * (1 - scale)) / 2,
    width: width * scale,
    height: height * scale,
  };
}

function drawStill(still: Still, bounds = still.bounds, opacity = 1): DrawOperation {
  return { kind: 'image', imageName: still.imageName, ...bounds, opacity };
}

function drawCover(cover: Still, pulse: number): DrawList {
  const getBounds = ({ scale, pulseScale }: typeof COVER_MOTION): Bounds =>
    scaleBounds(cover.bounds, scale + pulse * pulseScale);
  const coverBounds = getBounds(COVER_MOTION);
  const halos = HALOS.map((halo): DrawOperation => {
    const bounds = getBounds(halo);
    const cornerRadius = COVER_CORNER_RADIUS * coverBounds.width + (coverBounds.x - bounds.x);
    return { kind: 'rectangle', ...bounds, cornerRadius, opacity: halo.opacity * (0.6 + pulse) };
  });
  return [...halos, drawStill(cover, coverBounds)];
}

/** A caption is readable from its first frame, and rises into its bounds. */
function drawCaption({ captions }: VideoScene, timeSec: number): DrawList {
  const caption = captions.find(({ startSec, endSec }) => startSec <= timeSec && timeSec < endSec);
  if (!caption) return [];
  const { still, startSec } = caption;
  const remaining = Math.max(0, 1 - (timeSec - startSec) / CAPTION_ENTRANCE_SEC) ** 2;
  const y = still.bounds.y + Math.round(remaining * CAPTION_RISE_PIXELS);
  return [drawStill(still, { ...still.bounds, y }, 1 - remaining / 2)];
}

/** The only description of a frame. The encoders and the Export screen's preview execute it. */
export function buildDrawList(scene: VideoScene, frameIndex: number): DrawList {
  const timeSec = scene.range.startSec + frameIndex / VIDEO_FRAME_RATE;
  const pulse = getPulse(timeSec, scene.beatSec);
  return [
    drawStill(scene.background),
    ...drawCover(scene.cover, pulse),
    ...(scene.style === 'cover'
      ? drawScrollingBars(scene, timeSec)
      : drawMirroredBars(scene, timeSec, pulse)),
    drawStill(scene.title),
    ...drawCaption(scene, timeSec),
    ...(scene.watermark ? [drawStill(scene.watermark)] : []),
  ];
}
