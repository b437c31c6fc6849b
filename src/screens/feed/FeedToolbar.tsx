import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { RoundButton } from '@/src/components/RoundButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

const LAYOUT_ICONS = {
  grid: { ios: 'square.grid.2x2', android: 'grid_view' },
  list: { ios: 'list.bullet', android: 'format_list_bulleted' },
} as const;

type Props = { isGrid: boolean; canSelect: boolean; onSelect: () => void };

export function FeedToolbar({ isGrid, canSelect, onSelect }: Props): ReactNode {
  const { settingsStore } = useRuntime();
  const nextLayout = isGrid ? 'list' : 'grid';
  return (
    <View style={styles.toolbar}>
      <RoundButton
        accessibilityLabel="Settings"
        icon={{ ios: 'gearshape', android: 'settings' }}
        onPress={() => router.navigate('/settings')}
        style={styles.leadingButton}
      />
      {canSelect && (
        <RoundButton
          accessibilityLabel="Select ideas"
          icon={LIBRARY_ICONS.select}
          onPress={onSelect}
        />
      )}
      <RoundButton
        accessibilityLabel="Folders"
        icon={LIBRARY_ICONS.folder}
        onPress={() => router.navigate('/folders')}
      />
      <RoundButton
        accessibilityLabel={`Show as ${nextLayout}`}
        icon={LAYOUT_ICONS[nextLayout]}
        onPress={() => settingsStore.setState({ feedLayout: nextLayout })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: 52,
    paddingHorizontal: SCREEN_MARGIN,
  },
  leadingButton: { marginRight: 'auto' },
});
