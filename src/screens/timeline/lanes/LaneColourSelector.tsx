import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/src/components/AppPressable';
import { LANE_COLOURS } from '@/src/domain/arrangement/lanes';
import { SIZES } from '@/src/theme/metrics';

const COLOUR_NAMES: Record<(typeof LANE_COLOURS)[number], string> = {
  '#00C7BE': 'Mint',
  '#FF2D55': 'Pink',
  '#FF9500': 'Orange',
  '#BF5AF2': 'Purple',
  '#34C759': 'Green',
  '#64D2FF': 'Sky blue',
  '#5856D6': 'Indigo',
  '#AC8E68': 'Brown',
};

type Props = { value: string; onChange: (colour: string) => void };

export function LaneColourSelector({ value, onChange }: Props): ReactNode {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Lane colour" style={styles.row}>
      {LANE_COLOURS.map((colour) => (
        <AppPressable
          key={colour}
          accessibilityRole="radio"
          accessibilityLabel={COLOUR_NAMES[colour]}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.ring, colour === value && { borderColor: colour }]}
        >
          <View style={[styles.swatch, { backgroundColor: colour }]} />
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginHorizontal: 4,
    marginBottom: 8,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  swatch: { width: 32, height: 32, borderRadius: 16 },
});
