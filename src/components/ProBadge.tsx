import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppText } from './AppText';

/** A control with its own accessibility label hides this text, so add "Pro" to that label. */
export function ProBadge(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="micro" color="onHighlight" isCompact style={styles.label}>
        PRO
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.chip,
    backgroundColor: colors.highlight,
  },
  label: { fontWeight: '700', letterSpacing: 0.3 },
}));
