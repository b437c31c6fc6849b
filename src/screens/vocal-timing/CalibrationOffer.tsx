import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { pausePlayback } from '@/src/actions/audio/playback';
import { dismissCalibrationOffer } from '@/src/actions/recording/vocalTiming';
import { Banner, type BannerProps } from '@/src/components/Banner';
import { ICONS } from '@/src/components/icons';
import { useRuntime } from '@/src/hooks/useRuntime';

/** Renders nothing, except after the first take on a route that reports no reliable latency. */
export function CalibrationOffer({ style }: Pick<BannerProps, 'style'>): ReactNode {
  const runtime = useRuntime();
  const offerIdeaId = useStore(runtime.calibrationStore, (state) => state.offerIdeaId);
  const openIdeaId = useStore(runtime.editorStore, (state) => state.ideaId);
  if (offerIdeaId === null || offerIdeaId !== openIdeaId) return null;

  function acceptOffer(): void {
    dismissCalibrationOffer(runtime);
    pausePlayback(runtime);
    router.push('/settings/vocal-timing');
  }

  return (
    <Banner
      icon={ICONS.headphones}
      title="Vocals off the beat?"
      message="Fix it for new takes."
      action={{ label: 'Calibrate', onPress: acceptOffer }}
      onDismiss={() => dismissCalibrationOffer(runtime)}
      style={style}
    />
  );
}
