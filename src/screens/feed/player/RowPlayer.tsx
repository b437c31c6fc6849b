import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { getPlayheadSec, seekTo } from '@/src/actions/audio/playback';
import { ICONS } from '@/src/components/icons';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { PlayIdeaButton } from '@/src/components/library/PlayIdeaButton';
import { RoundButton } from '@/src/components/RoundButton';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { useEntranceProgress } from '@/src/hooks/useEntranceProgress';
import { useRuntime } from '@/src/hooks/useRuntime';
import { createAdjustableProps } from '@/src/screens/editor/adjustableProps';
import { useTransportPlayhead } from '@/src/screens/editor/useTransportPlayhead';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { TYPOGRAPHY } from '@/src/theme/typography';
import { createThemedStyles } from '@/src/theme/useTheme';

import { ScrubWaveform } from './ScrubWaveform';

const SKIP_SEC = 5;

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type Props = { idea: Idea; onOpen: () => void };

/** The open part of a list row. Its playhead and its time move on the UI thread. */
export function RowPlayer({ idea, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const playhead = useTransportPlayhead();
  const { positionSec } = playhead;
  const storedSec = useStore(runtime.playbackStore, (playback) => playback.positionSec);
  const durationSec = getIdeaDurationSec(idea);
  const entranceProgress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({ opacity: entranceProgress.get() }));
  const timeProps = useAnimatedProps(() => {
    const elapsedSec = Math.min(positionSec.get(), durationSec);
    const text = `${formatShortTimecode(elapsedSec)} / ${formatShortTimecode(durationSec)}`;
    return { text, defaultValue: text };
  });

  function skipPlayhead(direction: 1 | -1): void {
    seekTo(runtime, Math.min(durationSec, getPlayheadSec(runtime) + direction * SKIP_SEC));
  }

  const adjustableProps = createAdjustableProps({
    label: 'Position',
    valueText: formatShortTimecode(storedSec),
    onAdjust: skipPlayhead,
  });

  return (
    <Animated.View style={[styles.player, entranceStyle]}>
      <View {...adjustableProps}>
        <ScrubWaveform idea={idea} playhead={playhead} />
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          <AnimatedTextInput
            aria-hidden
            tabIndex={-1}
            readOnly
            allowFontScaling={false}
            animatedProps={timeProps}
            style={styles.time}
          />
        </View>
        <RoundButton
          accessibilityLabel={`Back ${SKIP_SEC} seconds`}
          icon={{ ios: 'gobackward.5', android: 'replay_5' }}
          variant="plain"
          color="text"
          iconSize={28}
          onPress={() => skipPlayhead(-1)}
        />
        <PlayIdeaButton idea={idea} variant="plain" color="text" iconSize={28} />
        <RoundButton
          accessibilityLabel={`Forward ${SKIP_SEC} seconds`}
          icon={{ ios: 'goforward.5', android: 'forward_5' }}
          variant="plain"
          color="text"
          iconSize={28}
          onPress={() => skipPlayhead(1)}
        />
        <View style={[styles.side, styles.links]}>
          <RoundButton
            accessibilityLabel="Export"
            icon={ICONS.share}
            variant="plain"
            onPress={() => router.navigate(`/export/${idea.id}`)}
          />
          <RoundButton
            accessibilityLabel="Open timeline"
            icon={LIBRARY_ICONS.waveform}
            variant="plain"
            onPress={onOpen}
            style={styles.lastButton}
          />
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 3, paddingBottom: 6 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 6 },
  side: { flex: 1 },
  links: { flexDirection: 'row', justifyContent: 'flex-end' },
  lastButton: { marginRight: -6 },
  time: {
    padding: 0,
    color: colors.secondaryText,
    fontSize: TYPOGRAPHY.caption.fontSize,
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
}));
