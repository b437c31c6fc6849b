import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { setRhymeLanguage, type RhymeResult } from '@/src/actions/lyrics/lookUpRhymes';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { useRuntime } from '@/src/hooks/useRuntime';
import { getRhymeWord } from '@/src/lyrics/lines';
import { RADII, SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

import { RhymeRow } from './RhymeRow';
import { useLyrics } from './useLyrics';
import { useRhymes } from './useRhymes';

const LANGUAGE_NAMES = { en: 'English', de: 'German' };

/** The text that stands in for the suggestions, or null if there are some. */
function getStatusText(
  word: string | null,
  result: RhymeResult | null,
  isLoading: boolean,
): string | null {
  if (word === null) return 'Write a line to get rhymes for its last word';
  if (result && result.perfect.length + result.near.length > 0) return null;
  if (isLoading) return 'Finding rhymes…';
  return result?.isOffline ? 'Rhymes need a connection' : 'No rhymes found. Try another word.';
}

export function RhymePanel(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const language = useStore(runtime.settingsStore, (state) => state.rhymeLanguage);
  const selectedLineId = useStore(runtime.editorStore, (state) => state.selectedLineId);
  const word = getRhymeWord(useLyrics(), selectedLineId);
  const { result, isLoading } = useRhymes(word, language);
  const statusText = getStatusText(word, result, isLoading);

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="caption" color="secondaryText" isCompact style={styles.title}>
          {word === null ? 'Rhymes' : 'Rhymes with '}
          <AppText variant="caption" isCompact style={styles.bold}>
            {word}
          </AppText>
        </AppText>
        {isLoading && (
          <ActivityIndicator
            accessibilityLabel="Finding rhymes"
            color={colors.secondaryText}
            style={styles.spinner}
          />
        )}
        <AppPressable
          accessibilityLabel={`Rhyme language, ${LANGUAGE_NAMES[language]}`}
          onPress={() => setRhymeLanguage(runtime, language === 'en' ? 'de' : 'en')}
          style={styles.languageButton}
        >
          <AppText
            variant="caption"
            color="accentOnTint"
            isCompact
            style={[styles.language, styles.bold]}
          >
            {language.toUpperCase()}
          </AppText>
        </AppPressable>
      </View>
      <View style={styles.body}>
        {result && statusText === null ? (
          <>
            <RhymeRow label="Perfect" words={result.perfect} />
            <RhymeRow label="Near" words={result.near} />
          </>
        ) : (
          <AppText
            aria-live="polite"
            variant="secondary"
            color="secondaryText"
            style={styles.status}
          >
            {statusText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  spinner: { marginLeft: 4, transform: [{ scale: 0.7 }] },
  languageButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginLeft: 'auto',
  },
  language: {
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.chip,
    backgroundColor: colors.accentTint,
  },
  body: { justifyContent: 'center', minHeight: 2 * SIZES.touchTarget, marginBottom: -4 },
  status: { paddingHorizontal: SCREEN_MARGIN, textAlign: 'center' },
}));
