import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

import { LaneStrip } from './LaneStrip';
import { MasterStrip } from './MasterStrip';
import { useMeterLevels } from './useMeterLevels';

/** Each strip subscribes to its own lane, so a drag renders no other. */
export function MixerScreen(): ReactNode {
  const laneIds = useOpenIdea(useShallow((idea) => idea.lanes.map(({ id }) => id)));
  const levels = useMeterLevels();
  return (
    <>
      <ScrollView alwaysBounceVertical={false}>
        {laneIds.map((laneId) => (
          <LaneStrip key={laneId} laneId={laneId} levels={levels} />
        ))}
      </ScrollView>
      <MasterStrip levels={levels} />
    </>
  );
}
