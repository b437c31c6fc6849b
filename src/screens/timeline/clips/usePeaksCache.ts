import { useMemo } from 'react';

import type { AudioFile } from '@/common/arrangementSchemas';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';
import { loadPeaks } from '@/src/storage/loadPeaks';

export type PeaksGetter = (audioFile: AudioFile) => Uint8Array;

function createPeaksCache(services: AudioStorageServices, ideaId: string): PeaksGetter {
  const directory = getIdeaDirectory(services.fileSystem, ideaId);
  const peaksById = new Map<string, Uint8Array>();
  return (audioFile) => {
    const peaks = peaksById.get(audioFile.id) ?? loadPeaks(services, directory, audioFile);
    peaksById.set(audioFile.id, peaks);
    return peaks;
  };
}

/** Reads each file's peaks when it is first drawn, and keeps them until the caller unmounts. */
export function usePeaksCache(): PeaksGetter {
  const { services } = useRuntime();
  const ideaId = useOpenIdea((idea) => idea.id);
  return useMemo(() => createPeaksCache(services, ideaId), [services, ideaId]);
}
