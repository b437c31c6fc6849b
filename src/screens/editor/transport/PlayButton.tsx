import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { pausePlayback, startPlayback } from '@/src/actions/audio/playback';
import { ICONS } from '@/src/components/icons';
import { RoundButton } from '@/src/components/RoundButton';
import { useRuntime } from '@/src/hooks/useRuntime';

import { useOpenIdea } from '../useOpenIdea';

type Props = { iconSize: number };

export function PlayButton({ iconSize }: Props): ReactNode {
  const runtime = useRuntime();
  const ideaId = useOpenIdea((idea) => idea.id);
  const canPlay = useOpenIdea((idea) => idea.clips.length > 0 || idea.loopRegion?.enabled);
  const isPlaying = useStore(runtime.playbackStore, (state) => state.isPlaying);
  return (
    <RoundButton
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      icon={isPlaying ? ICONS.pause : ICONS.play}
      iconSize={iconSize}
      variant="plain"
      color="text"
      disabled={!isPlaying && !canPlay}
      onPress={() => (isPlaying ? pausePlayback(runtime) : void startPlayback(runtime, ideaId))}
    />
  );
}
