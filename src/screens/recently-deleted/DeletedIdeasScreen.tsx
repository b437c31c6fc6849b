import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { deleteIdeasPermanently, restoreDeletedIdea } from '@/src/actions/library/deleteIdeas';
import { ActionMenu } from '@/src/components/ActionMenu';
import { AppText } from '@/src/components/AppText';
import { BackButton } from '@/src/components/BackButton';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { EmptyState } from '@/src/components/EmptyState';
import { ICONS } from '@/src/components/icons';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { Screen } from '@/src/components/Screen';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { TextButton } from '@/src/components/TextButton';
import { RETENTION_DAYS } from '@/src/domain/library/retention';
import { useRemainingIdeaCount } from '@/src/hooks/useEntitlement';
import { usePauseOnBlur } from '@/src/hooks/usePauseOnBlur';
import { useRuntime } from '@/src/hooks/useRuntime';
import { listDeletedIdeas } from '@/src/state/libraryStore';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

import { DeletedIdeaRow } from './DeletedIdeaRow';

const EXPLANATION = `Deleted ideas stay here for ${RETENTION_DAYS} days.`;
const LIMIT_EXPLANATION = 'Nothing expires while the free limit keeps you from restoring it.';

export function DeletedIdeasScreen(): ReactNode {
  const runtime = useRuntime();
  const ideas = listDeletedIdeas(useStore(runtime.libraryStore));
  const canExpire = useRemainingIdeaCount() > 0;
  const hasSignedIn = useStore(runtime.accountStore, (state) => state.lastUserId !== null);
  const deletionScope = hasSignedIn ? 'this phone and your cloud backup' : 'this phone';
  const [menuIdea, setMenuIdea] = useState<Idea | null>(null);
  const [targets, setTargets] = useState<readonly Idea[]>([]);
  const targetIds = targets.map((idea) => idea.id);
  usePauseOnBlur();

  return (
    <Screen>
      <ScreenHeader
        title="Recently Deleted"
        leading={<BackButton style={styles.headerButton} />}
        trailing={
          ideas.length > 0 && (
            <TextButton
              label="Delete all"
              color="destructive"
              onPress={() => setTargets(ideas)}
              style={styles.headerButton}
            />
          )
        }
      />
      {ideas.length > 0 ? (
        <FlashList
          data={ideas}
          keyExtractor={(idea) => idea.id}
          renderItem={({ item }) => (
            <DeletedIdeaRow idea={item} canExpire={canExpire} onPress={() => setMenuIdea(item)} />
          )}
          ListHeaderComponent={
            <AppText variant="caption" color="secondaryText" style={styles.explanation}>
              {canExpire ? EXPLANATION : LIMIT_EXPLANATION}
            </AppText>
          }
        />
      ) : (
        <EmptyState icon={ICONS.delete} title="Nothing deleted" message={EXPLANATION} />
      )}
      {menuIdea && (
        <ActionMenu
          title={menuIdea.name}
          items={[
            {
              title: 'Restore',
              icon: LIBRARY_ICONS.restore,
              onPress: () => restoreDeletedIdea(runtime, menuIdea.id),
            },
            {
              title: 'Delete for Good',
              icon: ICONS.delete,
              isDestructive: true,
              onPress: () => setTargets([menuIdea]),
            },
          ]}
          onClose={() => setMenuIdea(null)}
        />
      )}
      {targets.length > 0 && (
        <ConfirmDialog
          title={`Delete ${targets.length === 1 ? `“${targets[0]!.name}”` : `${targets.length} ideas`} for good?`}
          message={`All takes and lyrics will be deleted from ${deletionScope}. This can't be undone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteIdeasPermanently(runtime, targetIds)}
          onClose={() => setTargets([])}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { marginHorizontal: 6 },
  explanation: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8, textAlign: 'center' },
});
