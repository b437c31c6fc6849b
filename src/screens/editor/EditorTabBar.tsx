import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/src/components/SegmentedControl';

import { EditorBanners } from './EditorBanners';
import { HistoryButton } from './HistoryButton';

/** Undo, the tabs and redo, with the banners that every tab shows beneath them. */
export function EditorTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const currentRoute = state.routes[state.index]!;
  const tabs = state.routes.map(({ key, name }) => ({
    value: name,
    label: descriptors[key]?.options.title ?? name,
  }));

  return (
    <View>
      <View style={styles.row}>
        <HistoryButton direction="undo" />
        <SegmentedControl
          accessibilityLabel="Editor view"
          options={tabs}
          value={currentRoute.name}
          onChange={(name) => navigation.navigate(name, currentRoute.params)}
          style={styles.tabs}
        />
        <HistoryButton direction="redo" />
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
