import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { dismissRecoveredTakes } from '@/src/actions/recording/recoverTakes';
import { Banner } from '@/src/components/Banner';
import { ICONS } from '@/src/components/icons';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { LibraryState } from '@/src/state/libraryStore';

function describeRecovery({ recoveredIdeaIds, ideas }: LibraryState): string | null {
  const names = recoveredIdeaIds.flatMap((ideaId) => ideas[ideaId]?.name ?? []);
  if (names.length === 0) return null;
  const location = names.length === 1 ? `“${names[0]}”` : `${names.length} ideas`;
  return `Sixteens closed while recording. The audio is back in ${location}.`;
}

/** Renders nothing unless a take was recovered at this launch. */
export function RecoveredTakeBanner(): ReactNode {
  const runtime = useRuntime();
  const message = useStore(runtime.libraryStore, describeRecovery);
  if (message === null) return null;
  return (
    <Banner
      icon={ICONS.success}
      title="Take recovered"
      message={message}
      onDismiss={() => dismissRecoveredTakes(runtime)}
    />
  );
}
