import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { ICONS } from '@/src/components/icons';
import { RecordDisc } from '@/src/components/RecordDisc';
import { RoundButton } from '@/src/components/RoundButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useTheme } from '@/src/theme/useTheme';

/** The height that the buttons and their fade cover, above the bottom safe area inset. */
export const FEED_ACTIONS_HEIGHT = 112;

type Props = { onImport: () => void; onNewIdea: () => void; onRecord: () => void };

/** The floating buttons, over a fade that keeps them distinct from the cards beneath. */
export function FeedActions({ onImport, onNewIdea, onRecord }: Props): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const gradientId = useId();
  const { deviceStore } = useRuntime();
  const isDenied = useStore(deviceStore, (state) => state.microphonePermission === 'denied');

  return (
    <>
      <View style={[styles.fade, { height: FEED_ACTIONS_HEIGHT + bottom }]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.3" stopColor={colors.background} stopOpacity={0.7} />
              <Stop offset="0.6" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={[styles.buttons, { bottom: bottom + 6 }]}>
        <RoundButton accessibilityLabel="Import audio" icon={ICONS.import} onPress={onImport} />
        <RecordDisc accessibilityLabel="New idea" glyph="plus" onPress={onNewIdea} />
        <RoundButton
          accessibilityLabel="Record now"
          icon={isDenied ? ICONS.microphoneOff : ICONS.microphone}
          color={isDenied ? 'secondaryText' : 'accent'}
          onPress={onRecord}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 22,
  },
});
