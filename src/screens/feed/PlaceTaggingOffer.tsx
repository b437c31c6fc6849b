import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { disablePlaceTagging, enablePlaceTagging } from '@/src/actions/library/placeTagging';
import { Banner } from '@/src/components/Banner';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';

/** Renders nothing once the user has turned place and weather on or off. */
export function PlaceTaggingOffer(): ReactNode {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const placeTagging = useStore(runtime.settingsStore, (settings) => settings.placeTagging);
  if (placeTagging !== 'undecided') return null;

  async function acceptOffer(): Promise<void> {
    await enablePlaceTagging(runtime);
  }

  return (
    <Banner
      icon={LIBRARY_ICONS.place}
      title="Remember where?"
      message="Add the place and weather to new ideas."
      action={{ label: 'Turn on', onPress: () => runAction(acceptOffer) }}
      onDismiss={() => disablePlaceTagging(runtime)}
    />
  );
}
