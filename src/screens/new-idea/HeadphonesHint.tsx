import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { hasHeadphones } from '@/src/domain/audioRoutes';
import { useRuntime } from '@/src/hooks/useRuntime';

export function HeadphonesHint(): ReactNode {
  const isConnected = useStore(useRuntime().deviceStore, (state) => hasHeadphones(state.route));
  return (
    <View style={styles.hint}>
      <Icon icon={ICONS.headphones} size={16} color="secondaryText" />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {isConnected ? 'Headphones connected' : 'Use headphones for a cleaner take'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
