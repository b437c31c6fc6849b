import { PixelRatio } from 'react-native';

/** A view of this many points is captured with `videoPixels` pixels. */
export function toPoints(videoPixels: number): number {
  return videoPixels / PixelRatio.get();
}
