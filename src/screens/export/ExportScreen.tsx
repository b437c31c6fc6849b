import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { pausePlayback } from '@/src/actions/audio/playback';
import { discardExport, interruptVideoExport } from '@/src/actions/transfer/exportIdea';
import { EmptyState } from '@/src/components/EmptyState';
import { ICONS } from '@/src/components/icons';
import { RoundButton } from '@/src/components/RoundButton';
import { Screen } from '@/src/components/Screen';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { EXPORT_FORMATS } from '@/src/export/exportFormats';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useRuntime } from '@/src/hooks/useRuntime';
import { UnavailableIdea } from '@/src/screens/editor/UnavailableIdea';

import { ExportForm } from './ExportForm';

function canExportIdea(idea: Idea): boolean {
  return Object.values(EXPORT_FORMATS).some((format) => format.hasContent(idea));
}

/** The idea does not have to be open in the editor. */
export function ExportScreen(): ReactNode {
  const runtime = useRuntime();
  const goBack = useGoBack();
  const { id: ideaId } = useLocalSearchParams<{ id: string }>();
  const idea = useStore(runtime.libraryStore, ({ ideas }) =>
    Object.hasOwn(ideas, ideaId) ? ideas[ideaId] : undefined,
  );

  useEffect(() => {
    // This screen has no transport, and rendering would starve playback.
    pausePlayback(runtime);
    return () => discardExport(runtime);
  }, [runtime]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') interruptVideoExport(runtime);
    });
    return () => subscription.remove();
  }, [runtime]);

  if (!idea) return <UnavailableIdea ideaId={ideaId} isOpening={false} />;
  return (
    <Screen background="groupedBackground" hasBottomInset={false}>
      <ScreenHeader
        title="Export"
        subtitle={idea.name}
        leading={
          <RoundButton
            accessibilityLabel="Close"
            icon={ICONS.close}
            size="small"
            onPress={goBack}
          />
        }
      />
      {canExportIdea(idea) ? (
        <ExportForm idea={idea} />
      ) : (
        <EmptyState
          icon={ICONS.share}
          title="Nothing to export yet"
          message="Record a take, add a beat or write a few lines, then come back to share it."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
