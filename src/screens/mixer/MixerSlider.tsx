import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commitGesture } from '@/src/actions/editor/editIdea';
import { AppText } from '@/src/components/AppText';
import { Slider } from '@/src/components/Slider';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SIZES } from '@/src/theme/metrics';

type Props = Omit<ComponentProps<typeof Slider>, 'onCommit'> & { caption?: string };

/** A slider with its value, whose `onChange` previews an edit. Each drag is one undo step. */
export function MixerSlider({ caption, ...sliderProps }: Props): ReactNode {
  const runtime = useRuntime();
  return (
    <View style={styles.row}>
      {caption !== undefined && (
        <AppText
          aria-hidden
          variant="caption"
          color="secondaryText"
          isCompact
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      <Slider {...sliderProps} onCommit={() => commitGesture(runtime)} style={styles.slider} />
      <AppText
        aria-hidden
        variant="caption"
        color="secondaryText"
        isCompact
        adjustsFontSizeToFit
        style={styles.value}
      >
        {sliderProps.formatValue(sliderProps.value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  caption: { marginRight: 16 },
  // Aligns the start of the track, not of the thumb's travel, with the text above it.
  slider: { flex: 1, marginLeft: -SIZES.sliderThumb / 2 },
  value: { width: 62, fontVariant: ['tabular-nums'], textAlign: 'right' },
});
