import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createZipBackup, type ZipBackupResult } from '@/src/actions/transfer/createZipBackup';
import { pickAndOpenFile } from '@/src/actions/transfer/openFile';
import { AppText } from '@/src/components/AppText';
import { ICONS } from '@/src/components/icons';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import { describeLastBackup } from '@/src/screens/account/describeLastBackup';
import { listStoredIdeas } from '@/src/state/libraryStore';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { ZipBackupBanners } from './ZipBackupBanners';

export function ZipBackupSection(): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const runAction = useExclusiveAction();
  const [result, setResult] = useState<ZipBackupResult | null>(null);
  // The picker copies a large backup for a while, and shows no progress of its own.
  const [isImporting, setIsImporting] = useState(false);
  const hasIdeas = useStore(runtime.libraryStore, (state) => listStoredIdeas(state).length > 0);
  const lastBackupAt = useStore(runtime.settingsStore, (settings) => settings.lastZipBackupAt);

  async function createBackup(): Promise<void> {
    setResult(null);
    setResult(await createZipBackup(runtime));
  }

  async function importBackup(): Promise<void> {
    setIsImporting(true);
    const ideaId = await pickAndOpenFile(runtime, 'backup').finally(() => setIsImporting(false));
    if (ideaId) router.navigate(`/idea/${ideaId}`);
  }

  return (
    <View style={styles.section}>
      <RowGroup title="Zip backup">
        <Row
          title="Create zip"
          subtitle={describeLastBackup(lastBackupAt)}
          icon={{ ios: 'doc.zipper', android: 'folder_zip' }}
          disabled={!hasIdeas}
          onPress={() => runAction(createBackup)}
        />
        <Row
          title="Import zip"
          subtitle="Adds ideas, never replaces them"
          icon={ICONS.import}
          accessory={isImporting && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
          onPress={() => runAction(importBackup)}
        />
      </RowGroup>
      {result && <ZipBackupBanners result={result} />}
      <AppText variant="caption" color="secondaryText" style={styles.footer}>
        A zip has every take, lyric, cover and folder. Keep it somewhere other than this phone.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  footer: { marginHorizontal: SCREEN_MARGIN },
});
