import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

type Props = { label: string; value: string; children: ReactNode };

/** A setting's name and value, followed by its controls. */
export function ToolRow({ label, value, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="micro" color="secondaryText" isCompact>
          {label}
        </AppText>
        <AppText variant="label" isCompact style={styles.value}>
          {value}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 10,
  },
  texts: { minWidth: 70 },
  value: { fontVariant: ['tabular-nums'] },
});
