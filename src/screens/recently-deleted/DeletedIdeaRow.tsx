import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { restoreDeletedIdea } from '@/src/actions/library/deleteIdeas';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { IdeaCover } from '@/src/components/IdeaCover';
import { THUMBNAIL_BAR_COUNT, useIdeaRowStyles } from '@/src/components/library/ideaRowStyles';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { PlayIdeaButton } from '@/src/components/library/PlayIdeaButton';
import { RoundButton } from '@/src/components/RoundButton';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { countRemainingDays } from '@/src/domain/library/retention';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { formatCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { DeletedIdea } from '@/src/state/libraryStore';

type Props = { idea: DeletedIdea; canExpire: boolean; onPress: () => void };

export function DeletedIdeaRow({ idea, canExpire, onPress }: Props): ReactNode {
  const styles = useIdeaRowStyles();
  const runtime = useRuntime();
  const restoreBlockedAt = useStore(runtime.libraryStore, (library) => library.restoreBlockedAt);
  const dayCount = countRemainingDays(idea.deletedAt, restoreBlockedAt);
  const expiryText = dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Last chance';
  const facts = [
    canExpire ? expiryText : 'Kept for you',
    formatShortTimecode(getIdeaDurationSec(idea)),
  ];

  return (
    <View style={[styles.container, styles.row]}>
      <AppPressable
        accessibilityLabel={[idea.name, ...facts].join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        <IdeaCover idea={idea} barCount={THUMBNAIL_BAR_COUNT} style={styles.thumbnail} />
        <View style={styles.texts}>
          <AppText numberOfLines={1} style={styles.name}>
            {idea.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {facts.join(' · ')}
          </AppText>
        </View>
      </AppPressable>
      <PlayIdeaButton idea={idea} />
      <RoundButton
        accessibilityLabel={`Restore ${idea.name}`}
        icon={LIBRARY_ICONS.restore}
        size="small"
        onPress={() => restoreDeletedIdea(runtime, idea.id)}
      />
    </View>
  );
}
