import { useMemo, type ReactNode } from 'react';

import { PeakBars } from '@/src/components/PeakBars';
import { createOverviewPeaks } from '@/src/domain/waveforms/peaks';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { StagedAudio } from '@/src/state/importStore';
import { loadPeaks } from '@/src/storage/loadPeaks';
import { useTheme } from '@/src/theme/useTheme';

/** Several for each bar. The overview in the manifest has fewer peaks than there are bars. */
const PEAK_COUNT = 1024;

type Props = { staged: StagedAudio; height: number };

export function BeatWaveform({ staged, height }: Props): ReactNode {
  const { services } = useRuntime();
  const { colors } = useTheme();
  const peaks = useMemo(() => {
    const detailedPeaks = loadPeaks(services, staged.directory, staged.audioFile);
    return createOverviewPeaks(detailedPeaks, PEAK_COUNT);
  }, [services, staged]);
  return <PeakBars peaks={peaks} height={height} tintColor={colors.accent} shouldNormalize />;
}
