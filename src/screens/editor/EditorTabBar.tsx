import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { redoEdit, undoEdit } from '@/src/actions/editIdea';
import { RoundButton } from '@/src/components/RoundButton';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useRuntime } from '@/src/hooks/useRuntime';

import { EditorBanners } from './EditorBanners';
import { EDITOR_ICONS } from './editorIcons';
import { useIsRecorderBusy } from './useIsRecorderBusy';

/** Undo, the tabs and redo, with the banners that every tab shows beneath them. */
export function EditorTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const runtime = useRuntime();
  const isIdle = !useIsRecorderBusy();
  const canUndo = useStore(runtime.editorStore, ({ undoStack }) => undoStack.length > 0) && isIdle;
  const canRedo = useStore(runtime.editorStore, ({ redoStack }) => redoStack.length > 0) && isIdle;
  const currentRoute = state.routes[state.index]!;
  const tabs = state.routes.map(({ key, name }) => ({
    value: name,
    label: descriptors[key]?.options.title ?? name,
  }));

  return (
    <View>
      <View style={styles.row}>
        <RoundButton
          accessibilityLabel="Undo"
          icon={EDITOR_ICONS.undo}
          iconSize={22}
          variant="plain"
          color={canUndo ? 'accent' : 'secondaryText'}
          disabled={!canUndo}
          onPress={() => undoEdit(runtime)}
        />
        {tabs.length > 1 && (
          <SegmentedControl
            accessibilityLabel="Editor view"
            options={tabs}
            value={currentRoute.name}
            onChange={(name) => navigation.navigate(name, currentRoute.params)}
            style={styles.tabs}
          />
        )}
        <RoundButton
          accessibilityLabel="Redo"
          icon={EDITOR_ICONS.redo}
          iconSize={22}
          variant="plain"
          color={canRedo ? 'accent' : 'secondaryText'}
          disabled={!canRedo}
          onPress={() => redoEdit(runtime)}
        />
      </View>
      <EditorBanners />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 5,
    marginTop: -4,
    paddingHorizontal: 10,
    paddingBottom: 4,
  },
  tabs: { flex: 1, maxWidth: 420 },
});
