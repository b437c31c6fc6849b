import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { pausePlayback, startPlayback } from '@/src/actions/audio/playback';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ICONS } from '../icons';
import { RoundButton } from '../RoundButton';

type Props = { idea: Idea } & Pick<
  ComponentProps<typeof RoundButton>,
  'variant' | 'color' | 'iconSize'
>;

/** Plays or pauses the idea's mix outside the editor. */
export function PlayIdeaButton({ idea, ...buttonProps }: Props): ReactNode {
  const runtime = useRuntime();
  const isPlaying = useStore(
    runtime.playbackStore,
    (playback) => playback.isPlaying && playback.ideaId === idea.id,
  );
  return (
    <RoundButton
      accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${idea.name}`}
      icon={isPlaying ? ICONS.pause : ICONS.play}
      size="small"
      iconSize={15}
      disabled={idea.clips.length === 0}
      onPress={() => (isPlaying ? pausePlayback(runtime) : startPlayback(runtime, idea.id))}
      {...buttonProps}
    />
  );
}
