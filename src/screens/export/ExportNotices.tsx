import { useMemo, type ReactNode } from 'react';

import type { Idea } from '@/common/ideaSchema';
import { listIntactFileNames } from '@/src/archive/mediaFiles';
import { getMixEndFrame } from '@/src/audio/render/mixEnd';
import { Banner } from '@/src/components/Banner';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { FileSystem } from '@/src/services/FileSystem';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';

type Props = { idea: Idea };

/** Whether the file of a clip is missing or truncated. */
function hasDamagedClip(fileSystem: FileSystem, idea: Idea): boolean {
  const intactNames = listIntactFileNames(fileSystem, getIdeaDirectory(fileSystem, idea.id), idea);
  return idea.audioFiles
    .filter((audioFile) => !intactNames.includes(audioFile.localPath))
    .some((audioFile) => idea.clips.some((clip) => clip.audioFileId === audioFile.id));
}

/** Says why the export would hold less than the idea does. */
export function ExportNotices({ idea }: Props): ReactNode {
  const { fileSystem } = useRuntime().services;
  const isAudioMissing = useMemo(() => hasDamagedClip(fileSystem, idea), [fileSystem, idea]);
  const soloNames = idea.lanes.filter((lane) => lane.solo).map((lane) => lane.name);

  return (
    <>
      {soloNames.length > 0 && (
        <Banner
          tone="warning"
          title={
            soloNames.length === 1
              ? `${soloNames[0]} is soloed`
              : `${soloNames.length} lanes are soloed`
          }
          message="Mixes and videos leave out the other lanes."
        />
      )}
      {soloNames.length === 0 && idea.clips.length > 0 && getMixEndFrame(idea) === 0 && (
        <Banner
          tone="warning"
          title="Everything is muted"
          message="Unmute a lane or a clip to export a mix or a video."
        />
      )}
      {isAudioMissing && (
        <Banner
          tone="warning"
          title="Some audio is missing"
          message="Those clips will be silent in the export."
        />
      )}
    </>
  );
}
