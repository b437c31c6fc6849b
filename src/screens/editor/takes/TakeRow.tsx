import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { auditionTake, pausePlayback } from '@/src/actions/audio/playback';
import { AppText } from '@/src/components/AppText';
import { ICONS } from '@/src/components/icons';
import { Pill } from '@/src/components/Pill';
import { RoundButton } from '@/src/components/RoundButton';
import { getTakeEndSec, isTakeUsed } from '@/src/domain/arrangement/takes';
import { getAudioFile } from '@/src/domain/idea';
import { formatRelativeDate, formatShortTimecode } from '@/src/domain/text/formatting';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SIZES } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

import { getTakeName } from './takeName';
import { TakeWaveform } from './TakeWaveform';

type Props = { idea: Idea; take: Take; onRestore: () => void; onDelete: () => void };

export function TakeRow({ idea, take, onRestore, onDelete }: Props): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const { colors } = useTheme();
  const isPlaying = useStore(runtime.playbackStore, (state) => state.auditionedTakeId === take.id);
  const lane = idea.lanes.find(({ id }) => id === take.laneId);
  const name = getTakeName(idea, take);
  const recordedAt = new Date(take.recordedAt);

  return (
    <View style={styles.row}>
      <RoundButton
        accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
        icon={isPlaying ? ICONS.stop : ICONS.play}
        size="small"
        iconSize={16}
        onPress={() =>
          isPlaying ? pausePlayback(runtime) : void auditionTake(runtime, idea.id, take)
        }
      />
      <View style={styles.details}>
        <AppText variant="label" isCompact ellipsizeMode="middle">
          {name}
        </AppText>
        <TakeWaveform
          take={take}
          audioFile={getAudioFile(idea, take.audioFileId)}
          tintColor={lane?.colour ?? colors.secondaryText}
        />
        <AppText variant="micro" color="secondaryText">
          {formatShortTimecode(take.startSec)} to {formatShortTimecode(getTakeEndSec(take))} ·{' '}
          {formatRelativeDate(recordedAt)} {format(recordedAt, 'HH:mm')}
        </AppText>
      </View>
      <Pill label="Put back" accessibilityLabel={`Put back ${name}`} onPress={onRestore} />
      {isTakeUsed(idea, take) ? (
        <AppText variant="micro" color="secondaryText" isCompact style={styles.usage}>
          In use
        </AppText>
      ) : (
        <RoundButton
          accessibilityLabel={`Delete ${name}`}
          icon={ICONS.delete}
          iconSize={22}
          variant="plain"
          color="destructive"
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  details: { flex: 1, gap: 1, marginRight: 6 },
  usage: { minWidth: SIZES.touchTarget, textAlign: 'center' },
}));
