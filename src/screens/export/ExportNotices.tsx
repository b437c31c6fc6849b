import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { getMixEndFrame } from '@/src/audio/render/mixEnd';
import { Banner } from '@/src/components/Banner';
import { useRuntime } from '@/src/hooks/useRuntime';

type Props = { idea: Idea };

/** Says why the export would hold less than the idea does. */
export function ExportNotices({ idea }: Props): ReactNode {
  const { libraryStore } = useRuntime();
  const missingIds = useStore(libraryStore, (state) => state.missingAudioFileIds[idea.id]);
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
      {idea.clips.some((clip) => missingIds?.includes(clip.audioFileId)) && (
        <Banner
          tone="warning"
          title="Some audio is missing"
          message="Those clips will be silent in the export."
        />
      )}
    </>
  );
}
