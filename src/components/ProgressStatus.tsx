import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatPercent } from '@/src/domain/text/formatting';
import { useTheme } from '@/src/theme/useTheme';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

type Props = {
  accessibilityLabel: string;
  status: string;
  /** From 0 to 1, or null while it is unknown. */
  progress: number | null;
};

/** A progress bar under a line of status, with a percentage or a spinner. */
export function ProgressStatus({ accessibilityLabel, status, progress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <AppText variant="caption" color="secondaryText">
          {status}
        </AppText>
        {progress === null ? (
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
        ) : (
          <AppText variant="caption" color="secondaryText" style={styles.percent}>
            {formatPercent(progress)}
          </AppText>
        )}
      </View>
      <ProgressBar accessibilityLabel={accessibilityLabel} progress={progress ?? 0} />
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
