import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/theme/useTheme';

type Props = {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
};

export function ProgressBar({ accessibilityLabel, progress }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: 'hidden', height: 4, borderRadius: 2, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: 2, backgroundColor: colors.accent },
}));
