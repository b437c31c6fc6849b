import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon, type IconSource } from '@/src/components/Icon';
import type { ColorName } from '@/src/theme/colors';

export type Badge = { label: string; icon: IconSource; color: ColorName };

export function BadgeLabel({ label, icon, color }: Badge): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon icon={icon} size={14} color={color} />
      <AppText variant="caption" color={color} isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
