import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/src/components/Pill';
import { createUniqueName } from '@/src/domain/library/naming';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

const SUGGESTED_NAMES = ['Verse', 'Hook', 'Ad-libs', 'Harmony'];

type Props = {
  laneId: string;
  /** Receives a name that no other lane has. */
  onSelect: (name: string) => void;
};

export function LaneNameSuggestions({ laneId, onSelect }: Props): ReactNode {
  const lanes = useOpenIdea((idea) => idea.lanes);
  const otherNames = lanes.filter(({ id }) => id !== laneId).map(({ name }) => name);
  return (
    <View style={styles.row}>
      {SUGGESTED_NAMES.map((name) => (
        <Pill
          key={name}
          label={name}
          accessibilityLabel={`Rename to ${name}`}
          isStretched
          onPress={() => onSelect(createUniqueName(name, otherNames))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, marginBottom: 4, paddingHorizontal: SCREEN_MARGIN },
});
