import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { countAudioBytes } from '@/src/archive/mediaFiles';
import { Row } from '@/src/components/Row';
import { formatByteCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { LibraryState } from '@/src/state/libraryStore';

/** From the manifests, so that no file is opened. Everything but audio is small beside it. */
function countLibraryBytes({ ideas }: LibraryState): number {
  return Object.values(ideas).reduce((sum, idea) => sum + countAudioBytes(idea), 0);
}

export function StorageRow(): ReactNode {
  const { libraryStore, services } = useRuntime();
  return (
    <Row
      title="Storage used"
      subtitle={`${formatByteCount(services.fileSystem.getAvailableBytes())} free on this phone`}
      icon={{ ios: 'internaldrive', android: 'hard_drive' }}
      value={formatByteCount(useStore(libraryStore, countLibraryBytes))}
    />
  );
}
