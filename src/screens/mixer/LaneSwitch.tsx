import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lane } from '@/common/arrangementSchemas';
import { updateLane } from '@/src/actions/editor/editLanes';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { useRuntime } from '@/src/hooks/useRuntime';
import { RADII, SIZES } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

const SWITCHES = {
  muted: { label: 'Mute', background: 'secondaryText', content: 'surface' },
  solo: { label: 'Solo', background: 'highlight', content: 'onHighlight' },
} as const;

type Props = { lane: Lane; field: keyof typeof SWITCHES };

export function LaneSwitch({ lane, field }: Props): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const { label, background, content } = SWITCHES[field];
  const isOn = lane[field];
  return (
    <AppPressable
      accessibilityRole="switch"
      accessibilityLabel={`${label} ${lane.name}`}
      aria-checked={isOn}
      onPress={() => updateLane(runtime, lane.id, { [field]: !isOn })}
      style={styles.target}
    >
      <View style={[styles.key, { backgroundColor: colors[isOn ? background : 'control'] }]}>
        <AppText
          variant="caption"
          color={isOn ? content : 'text'}
          isCompact
          style={[styles.letter, !isOn && styles.offLetter]}
        >
          {label[0]}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 28,
    borderRadius: RADII.pill,
  },
  letter: { fontWeight: '700' },
  offLetter: { opacity: 0.64 },
});
