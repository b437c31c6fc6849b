import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { closeIdea, openIdea } from '@/src/actions/editor/openIdea';
import { ImportDialog } from '@/src/components/ImportDialog';
import { Screen } from '@/src/components/Screen';
import { useRuntime } from '@/src/hooks/useRuntime';
import { createThemedStyles } from '@/src/theme/useTheme';

import { EditorFrame } from './EditorFrame';
import { EditorTabBar } from './EditorTabBar';
import { UnavailableIdea } from './UnavailableIdea';

/** Keeps the route's idea open. Its tabs share the header, the undo history and the transport. */
export function EditorShell(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const { id: ideaId } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const isLoaded = useStore(runtime.libraryStore, ({ ideas }) => Object.hasOwn(ideas, ideaId));
  const isOpen = useStore(runtime.editorStore, (state) => state.ideaId === ideaId);

  useEffect(() => {
    if (isFocused && isLoaded && !isOpen) void openIdea(runtime, ideaId);
  }, [runtime, ideaId, isFocused, isLoaded, isOpen]);
  // Unmounting covers the close button, Android's back gesture and a link alike.
  useEffect(() => () => void closeIdea(runtime, ideaId), [runtime, ideaId]);

  if (!isLoaded || !isOpen) return <UnavailableIdea ideaId={ideaId} isOpening={isLoaded} />;
  return (
    <Screen background="surface">
      <EditorFrame>
        <Tabs
          backBehavior="none"
          tabBar={(tabBarProps) => <EditorTabBar {...tabBarProps} />}
          screenOptions={{ headerShown: false, tabBarPosition: 'top', sceneStyle: styles.scene }}
        >
          <Tabs.Screen name="index" options={{ title: 'Timeline' }} />
          <Tabs.Screen name="mixer" options={{ title: 'Mixer', sceneStyle: styles.ruledScene }} />
          <Tabs.Screen name="lyrics" options={{ title: 'Lyrics', sceneStyle: styles.ruledScene }} />
        </Tabs>
      </EditorFrame>
      <ImportDialog />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scene: { backgroundColor: colors.surface },
  ruledScene: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
