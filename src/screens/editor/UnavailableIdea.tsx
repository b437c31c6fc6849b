import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/src/components/EmptyState';
import { ICONS } from '@/src/components/icons';
import { Screen } from '@/src/components/Screen';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useRuntime } from '@/src/hooks/useRuntime';
import { NotFoundScreen } from '@/src/screens/root/NotFoundScreen';

const UNREADABLE_TEXTS = {
  invalid: {
    title: "This idea can't be opened",
    message: 'Its file is damaged. Nothing has been deleted.',
  },
  newerFormat: {
    title: 'Update Sixteens to open this',
    message: 'This idea was saved by a newer version.',
  },
};

type Props = { ideaId: string; isOpening: boolean };

/** Stands in for the editor while its idea is loading, unreadable or unknown. */
export function UnavailableIdea({ ideaId, isOpening }: Props): ReactNode {
  const goBack = useGoBack();
  const { status, unreadableIdeas } = useStore(useRuntime().libraryStore);

  if (Object.hasOwn(unreadableIdeas, ideaId)) {
    return (
      <Screen background="surface">
        <EmptyState
          icon={ICONS.warning}
          {...UNREADABLE_TEXTS[unreadableIdeas[ideaId]!]}
          action={{ label: 'Back to Ideas', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (status === 'complete' && !isOpening) return <NotFoundScreen />;
  return (
    <Screen background="surface">
      <ActivityIndicator accessibilityLabel="Opening idea" style={styles.spinner} />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
