import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { retryFailedSaves } from '@/src/actions/library/updateIdea';
import { useRuntime } from '@/src/hooks/useRuntime';

import { Banner, type BannerProps } from './Banner';

/** Renders nothing unless an idea has changes that are only in memory. */
export function SaveFailedBanner({ style }: Pick<BannerProps, 'style'>): ReactNode {
  const runtime = useRuntime();
  const unsavedCount = useStore(runtime.libraryStore, (state) => state.unsavedIdeaIds.length);
  if (unsavedCount === 0) return null;
  return (
    <Banner
      tone="error"
      title="Changes aren't saved yet"
      message="Free up some space on your phone, then try again."
      action={{ label: 'Retry', onPress: () => retryFailedSaves(runtime) }}
      style={style}
    />
  );
}
