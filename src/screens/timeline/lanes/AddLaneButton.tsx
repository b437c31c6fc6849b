import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LANE_COUNT } from '@/common/limits';
import { addLane } from '@/src/actions/editor/editLanes';
import { AppText } from '@/src/components/AppText';
import { ICONS } from '@/src/components/icons';
import { TextButton } from '@/src/components/TextButton';
import { canAddLane } from '@/src/domain/arrangement/lanes';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

export function AddLaneButton(): ReactNode {
  const runtime = useRuntime();
  const hasRoom = useOpenIdea(canAddLane);
  if (useIsRecorderBusy()) return null;

  return (
    <View style={styles.row}>
      <TextButton
        label="Add lane"
        icon={ICONS.add}
        disabled={!hasRoom}
        onPress={() => addLane(runtime)}
      />
      {!hasRoom && (
        <AppText variant="caption" color="secondaryText" isCompact>
          All {MAX_LANE_COUNT} lanes in use
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 2,
  },
});
