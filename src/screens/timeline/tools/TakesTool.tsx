import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Clip } from '@/common/arrangementSchemas';
import { playTakeInClip } from '@/src/actions/editor/editClips';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { findAlternativeTakes } from '@/src/domain/arrangement/takes';
import { getAudioFile } from '@/src/domain/idea';
import { useRuntime } from '@/src/hooks/useRuntime';
import { TakeWaveform } from '@/src/screens/editor/takes/TakeWaveform';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { addAlpha } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

const CARD_WIDTH = 92;
const CARD_GAP = 6;

/** The takes of the clip's part of the song. A tap plays that one in the clip's place. */
export function TakesTool({ clip }: { clip: Clip }): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const { colors } = useTheme();
  const idea = useOpenIdea((openIdea) => openIdea);
  const takes = findAlternativeTakes(idea, clip);
  const { colour } = idea.lanes.find(({ id }) => id === clip.laneId)!;
  const currentStyle = { borderColor: colour, backgroundColor: addAlpha(colour, 0.14) };
  const currentIndex = takes.findIndex((take) => take.audioFileId === clip.audioFileId);
  const scrollRef = useRef<ScrollView>(null);

  function scrollToCurrentTake(): void {
    const x = Math.max(0, currentIndex - 1.5) * (CARD_WIDTH + CARD_GAP);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToCurrentTake}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {takes.map((take, index) => {
        const isCurrent = index === currentIndex;
        return (
          <AppPressable
            key={take.id}
            accessibilityRole="radio"
            accessibilityLabel={`Take ${index + 1}`}
            aria-checked={isCurrent}
            onPress={() => playTakeInClip(runtime, clip, take)}
            style={[styles.card, isCurrent && currentStyle]}
          >
            <View style={styles.title}>
              <AppText variant="caption" isCompact style={styles.name}>
                Take {index + 1}
              </AppText>
              {isCurrent && <Icon icon={ICONS.check} size={16} />}
            </View>
            <TakeWaveform
              take={take}
              audioFile={getAudioFile(idea, take.audioFileId)}
              tintColor={isCurrent ? colour : colors.secondaryText}
            />
          </AppPressable>
        );
      })}
      {takes.length < 2 && (
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          Record over this part to get takes to choose from.
        </AppText>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', gap: CARD_GAP, paddingHorizontal: 10, paddingVertical: 8 },
  card: {
    gap: 2,
    width: CARD_WIDTH,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { fontWeight: '600' },
  hint: { width: 168 },
}));
