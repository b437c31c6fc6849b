import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { appendWord } from '@/src/actions/lyrics/editLyrics';
import { AppText } from '@/src/components/AppText';
import { Pill } from '@/src/components/Pill';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';

type Props = { label: string; words: readonly string[] };

export const RhymeRow = memo(function RhymeRow({ label, words }: Props): ReactNode {
  const runtime = useRuntime();
  return (
    <View testID={`${label} rhymes`} style={styles.row}>
      <AppText variant="micro" color="secondaryText" isCompact style={styles.label}>
        {label}
      </AppText>
      {/* The key resets the scroll position for a new list. */}
      <ScrollView
        key={words.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.words}
      >
        {words.map((word) => (
          <Pill
            key={word}
            label={word}
            accessibilityHint="Adds the word to the line"
            onPress={() => appendWord(runtime, word)}
          />
        ))}
        {words.length === 0 && (
          <AppText variant="caption" color="secondaryText" isCompact>
            None
          </AppText>
        )}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: SIZES.touchTarget },
  label: { flexShrink: 0, minWidth: 44, marginLeft: SCREEN_MARGIN, marginRight: 4 },
  words: { alignItems: 'center', gap: 6, paddingRight: SCREEN_MARGIN },
});
