import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  createCloudBackup,
  restoreCloudBackup,
  type CloudBackupResult,
} from '@/src/actions/cloud/cloudBackup';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import { listStoredIdeas } from '@/src/state/libraryStore';

import { ACCOUNT_ICONS } from '../account/accountIcons';
import { describeLastBackup } from '../account/describeLastBackup';
import { CloudBackupBanners } from './CloudBackupBanners';

const TITLE = 'Cloud backup';

export function CloudBackupSection(): ReactNode {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const { account, lastBackupAt } = useStore(runtime.accountStore);
  const isEmpty = useStore(runtime.libraryStore, (state) => listStoredIdeas(state).length === 0);
  const [result, setResult] = useState<CloudBackupResult | null>(null);

  async function createBackup(): Promise<void> {
    setResult(null);
    setResult(await createCloudBackup(runtime));
  }

  async function restoreBackup(): Promise<void> {
    setResult(null);
    await restoreCloudBackup(runtime);
  }

  if (!account) {
    return (
      <RowGroup title={TITLE}>
        <Row
          icon={ACCOUNT_ICONS.upload}
          title="Sign in to back up"
          subtitle="Get every idea back on a new phone"
          hasChevron
          onPress={() => router.navigate('/account?next=back')}
        />
      </RowGroup>
    );
  }

  return (
    <View style={styles.section}>
      <RowGroup title={TITLE}>
        <Row
          icon={ACCOUNT_ICONS.upload}
          title="Back up now"
          subtitle={describeLastBackup(lastBackupAt)}
          disabled={isEmpty}
          onPress={() => runAction(createBackup)}
        />
        <Row
          icon={ACCOUNT_ICONS.download}
          title="Restore"
          subtitle={`From ${account.email}`}
          onPress={() => runAction(restoreBackup)}
        />
      </RowGroup>
      {result && <CloudBackupBanners result={result} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
