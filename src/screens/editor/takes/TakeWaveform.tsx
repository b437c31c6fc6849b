import type { ReactNode } from 'react';

import type { AudioFile, Take } from '@/common/arrangementSchemas';
import { PeakBars } from '@/src/components/PeakBars';

const HEIGHT = 24;
/** A quieter take is not scaled up further, so that noise does not look like a performance. */
const MIN_FULL_SCALE_PEAK = 0.05;

type Props = { take: Take; audioFile: AudioFile; tintColor: string };

/** A thumbnail of a take without its pre-roll, scaled to its own loudest peak. */
export function TakeWaveform({ take, audioFile, tintColor }: Props): ReactNode {
  const peaksPerSecond = audioFile.peaks.length / audioFile.durationSec;
  const peaks = audioFile.peaks.slice(
    Math.floor(take.inSec * peaksPerSecond),
    Math.ceil(take.outSec * peaksPerSecond),
  );
  const fullScalePeak = Math.max(MIN_FULL_SCALE_PEAK, ...peaks);
  const scaledPeaks = peaks.map((peak) => peak / fullScalePeak);
  return <PeakBars peaks={scaledPeaks} height={HEIGHT} tintColor={tintColor} />;
}
