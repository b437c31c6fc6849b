import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { openAppSettings } from '@/src/actions/audio/deviceStatus';
import { disablePlaceTagging, enablePlaceTagging } from '@/src/actions/library/placeTagging';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { SwitchRow } from '@/src/components/SwitchRow';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';

export function PlaceTaggingRow(): ReactNode {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const isOn = useStore(runtime.settingsStore, (settings) => settings.placeTagging === 'on');
  const [isDenied, setIsDenied] = useState(false);

  async function toggleTagging(): Promise<void> {
    if (isOn) disablePlaceTagging(runtime);
    else setIsDenied(!(await enablePlaceTagging(runtime)));
  }

  return (
    <>
      <SwitchRow
        title="Place and weather"
        subtitle="Added to new ideas"
        icon={LIBRARY_ICONS.place}
        isOn={isOn}
        onChange={() => runAction(toggleTagging)}
      />
      {isDenied && (
        <ConfirmDialog
          title="Location is off"
          message="Allow it for Sixteens in your phone's settings, then turn this on again."
          confirmLabel="Open Settings"
          onConfirm={() => openAppSettings(runtime)}
          onClose={() => setIsDenied(false)}
        />
      )}
    </>
  );
}
