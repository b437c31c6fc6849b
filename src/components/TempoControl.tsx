import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_BPM, MIN_BPM } from '@/common/limits';
import { formatBpmValue } from '@/src/domain/text/formatting';
import { clampBpm, parseBpm } from '@/src/domain/timing/tempo';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { createThemedStyles } from '@/src/theme/useTheme';

import type { ButtonProps } from './AppPressable';
import { AppText } from './AppText';
import { ICONS } from './icons';
import { Pill } from './Pill';
import { RoundButton } from './RoundButton';
import { TapTempoPad } from './TapTempoPad';
import { TextField } from './TextField';

type Props = {
  /** The text of the BPM field. `parseBpm` gives its value, or null while it is invalid. */
  bpmText: string;
  onChange: (bpmText: string) => void;
};

/** Sets a tempo by typing, stepping, halving, doubling or tapping. */
export function TempoControl({ bpmText, onChange }: Props): ReactNode {
  const styles = useStyles();
  const padHeight = useIsShortWindow() ? 68 : 116;
  const bpm = parseBpm(bpmText);
  const setBpm = (nextBpm: number): void => onChange(formatBpmValue(nextBpm));

  /** Disables a button whose result would be outside the BPM range. */
  function getButtonProps(adjustBpm: (bpm: number) => number): ButtonProps {
    const nextBpm = bpm === null ? null : adjustBpm(bpm);
    if (nextBpm === null || nextBpm !== clampBpm(nextBpm)) return { disabled: true };
    return { onPress: () => setBpm(nextBpm) };
  }

  return (
    <View>
      <View style={styles.row}>
        <Pill
          label="÷2"
          accessibilityLabel="Halve the tempo"
          {...getButtonProps((value) => value / 2)}
        />
        <RoundButton
          accessibilityLabel="Slower"
          icon={ICONS.subtract}
          {...getButtonProps((value) => Math.ceil(value) - 1)}
        />
        <TextField
          accessibilityLabel="BPM"
          value={bpmText}
          onChangeText={onChange}
          inputMode="decimal"
          returnKeyType="done"
          maxLength={6}
          selectTextOnFocus
          allowFontScaling={false}
          style={[
            styles.field,
            bpmText.length > 3 && styles.longField,
            bpm === null && styles.invalidField,
          ]}
        />
        <RoundButton
          accessibilityLabel="Faster"
          icon={ICONS.add}
          {...getButtonProps((value) => Math.floor(value) + 1)}
        />
        <Pill
          label="×2"
          accessibilityLabel="Double the tempo"
          {...getButtonProps((value) => value * 2)}
        />
      </View>
      <AppText
        aria-live="polite"
        variant="caption"
        color={bpm === null ? 'destructive' : 'secondaryText'}
        style={styles.caption}
      >
        {bpm === null ? `Enter a tempo from ${MIN_BPM} to ${MAX_BPM} BPM` : 'BPM'}
      </AppText>
      <TapTempoPad height={padHeight} onTempo={setBpm} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: {
    flex: 1,
    minWidth: 0,
    height: 54,
    paddingHorizontal: 0,
    paddingVertical: 0,
    backgroundColor: 'transparent',
    fontSize: 44,
    fontWeight: '300',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  longField: { fontSize: 26 },
  invalidField: { color: colors.destructive },
  caption: { marginTop: -2, marginBottom: 10, textAlign: 'center' },
}));
