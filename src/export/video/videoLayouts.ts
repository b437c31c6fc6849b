import type { Bounds } from '@/src/services/MediaEncoder';

export const VIDEO_FRAME_RATE = 30;

export const VIDEO_SHAPES = {
  portrait: { width: 1080, height: 1920, bitRate: 6_000_000 },
  square: { width: 1080, height: 1080, bitRate: 4_000_000 },
} as const;

export type VideoShape = keyof typeof VIDEO_SHAPES;
export type VideoStyle = 'cover' | 'waveform';

/** `text` holds the title above a caption, or a large title in a video without captions. */
export type VideoLayout = Record<'cover' | 'text' | 'bars' | 'watermark', Bounds>;

function centerBounds(y: number, width: number, height: number): Bounds {
  return { x: (VIDEO_SHAPES.portrait.width - width) / 2, y, width, height };
}

/** Social apps cover the top 220, the bottom 380 and the right 140 pixels of a portrait video. */
export const VIDEO_LAYOUTS: Record<VideoShape, Record<VideoStyle, VideoLayout>> = {
  portrait: {
    cover: {
      cover: centerBounds(280, 600, 600),
      text: centerBounds(970, 800, 330),
      bars: centerBounds(1330, 800, 110),
      watermark: centerBounds(1484, 520, 56),
    },
    waveform: {
      cover: centerBounds(290, 220, 220),
      bars: centerBounds(570, 900, 520),
      text: centerBounds(1130, 800, 330),
      watermark: centerBounds(1484, 520, 56),
    },
  },
  square: {
    cover: {
      cover: centerBounds(90, 420, 420),
      text: centerBounds(578, 920, 280),
      bars: centerBounds(872, 800, 84),
      watermark: centerBounds(982, 520, 56),
    },
    waveform: {
      cover: centerBounds(70, 150, 150),
      bars: centerBounds(262, 900, 390),
      text: centerBounds(684, 920, 280),
      watermark: centerBounds(982, 520, 56),
    },
  },
};
