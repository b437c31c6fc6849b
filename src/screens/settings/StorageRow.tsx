import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Row } from '@/src/components/Row';
import { formatByteCount } from '@/src/domain/quantities';
import { toFrames } from '@/src/domain/units';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { LibraryState } from '@/src/state/libraryStore';
import { getFrameByteOffset } from '@/src/storage/wavFormat';

/** From the manifests, so that no file is opened. Everything but audio is small beside it. */
function countAudioBytes({ ideas }: LibraryState): number {
  return Object.values(ideas)
    .flatMap((idea) => idea.audioFiles)
    .reduce((sum, file) => sum + getFrameByteOffset(toFrames(file.durationSec), file.channels), 0);
}

export function StorageRow(): ReactNode {
  const { libraryStore, services } = useRuntime();
  return (
    <Row
      title="Storage used"
      subtitle={`${formatByteCount(services.fileSystem.getAvailableBytes())} free on this phone`}
      icon={{ ios: 'internaldrive', android: 'hard_drive' }}
      value={formatByteCount(useStore(libraryStore, countAudioBytes))}
    />
  );
}
