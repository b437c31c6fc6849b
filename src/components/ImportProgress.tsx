import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatPercent } from '@/src/domain/formatting';
import { useTheme } from '@/src/theme/useTheme';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

type Props = {
  /** Null while the file is decoded, then from 0 to 1. */
  progress: number | null;
};

export function ImportProgress({ progress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <AppText variant="caption" color="secondaryText">
          {progress === null ? 'Reading the file…' : 'Importing…'}
        </AppText>
        {progress === null ? (
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
        ) : (
          <AppText variant="caption" color="secondaryText" style={styles.percent}>
            {formatPercent(progress)}
          </AppText>
        )}
      </View>
      <ProgressBar accessibilityLabel="Import progress" progress={progress ?? 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 20,
  },
  percent: { fontVariant: ['tabular-nums'] },
});
