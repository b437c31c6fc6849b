import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { cancelExport } from '@/src/actions/transfer/exportIdea';
import { AppText } from '@/src/components/AppText';
import { ProgressBar } from '@/src/components/ProgressBar';
import { TextButton } from '@/src/components/TextButton';
import { formatPercent } from '@/src/domain/text/formatting';
import { useRuntime } from '@/src/hooks/useRuntime';

type Props = { title: string };

export function ExportProgress({ title }: Props): ReactNode {
  const runtime = useRuntime();
  const progress = useStore(runtime.exportStore, (state) => state.progress);
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <AppText variant="headline" style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.percent}>
          {formatPercent(progress)}
        </AppText>
        <TextButton label="Cancel" onPress={() => cancelExport(runtime)} />
      </View>
      <ProgressBar accessibilityLabel="Export progress" progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingBottom: 14 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  percent: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});
