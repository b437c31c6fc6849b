import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { discardImport } from '@/src/actions/transfer/audioImport';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Banner } from '@/src/components/Banner';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { ImportProgress } from '@/src/components/ImportProgress';
import { RoundButton } from '@/src/components/RoundButton';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { ImportState, StagedAudio } from '@/src/state/importStore';
import { SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AuditionButton } from './AuditionButton';
import { BeatWaveform } from './BeatWaveform';

type Props = { onChoose: () => void };
type PickedBeatProps = { state: Extract<ImportState, { status: 'importing' | 'ready' }> };

function describeBeat({ audioFile, detectedBpm }: StagedAudio): string {
  const tempoStatus = detectedBpm === null ? 'no steady tempo' : 'tempo detected';
  return `${formatShortTimecode(audioFile.durationSec)} · ${tempoStatus}`;
}

function PickedBeat({ state }: PickedBeatProps): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles();
  const waveformHeight = useIsShortWindow() ? 32 : 44;
  const isReady = state.status === 'ready';

  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <AuditionButton file={state.file} />
        <View style={styles.titles}>
          <AppText numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
            {state.file.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {isReady ? describeBeat(state.staged) : 'Listen while it imports'}
          </AppText>
        </View>
        <RoundButton
          accessibilityLabel={isReady ? 'Remove the beat' : 'Cancel import'}
          icon={{ ios: 'xmark.circle', android: 'cancel' }}
          variant="plain"
          color="secondaryText"
          onPress={() => discardImport(runtime)}
          style={styles.removeButton}
        />
      </View>
      <View style={[styles.waveform, { minHeight: waveformHeight }]}>
        {isReady ? (
          <BeatWaveform staged={state.staged} height={waveformHeight} />
        ) : (
          <ImportProgress progress={state.progress} />
        )}
      </View>
    </View>
  );
}

export function BeatCard({ onChoose }: Props): ReactNode {
  const styles = useStyles();
  const state = useStore(useRuntime().importStore);

  return (
    <Card title="Beat">
      {state.status === 'failed' && (
        <Banner tone="error" title="Import failed" message={state.message} style={styles.failure} />
      )}
      {state.status === 'importing' || state.status === 'ready' ? (
        <PickedBeat state={state} />
      ) : (
        <AppPressable
          accessibilityLabel="Choose a beat"
          onPress={onChoose}
          style={[styles.content, styles.row]}
        >
          <View style={styles.iconCircle}>
            <Icon icon={{ ios: 'music.note', android: 'music_note' }} color="accent" />
          </View>
          <View style={styles.titles}>
            <AppText style={styles.title}>Choose a beat</AppText>
            <AppText variant="caption" color="secondaryText">
              Or skip it and go a cappella
            </AppText>
          </View>
          <Icon icon={ICONS.chevronRight} size={20} color="secondaryText" />
        </AppPressable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  title: { fontWeight: '500' },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.accentTint,
  },
  removeButton: { marginHorizontal: -10 },
  waveform: { justifyContent: 'center' },
  failure: { marginHorizontal: 8, marginTop: 8 },
}));
