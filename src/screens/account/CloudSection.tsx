import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { setSyncEnabled } from '@/src/actions/cloud/syncStates';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { SwitchRow } from '@/src/components/SwitchRow';
import { formatCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { LibraryState } from '@/src/state/libraryStore';
import { listFailedIdeas, listQueuedIdeas } from '@/src/state/syncStore';

import { ACCOUNT_ICONS } from './accountIcons';
import { describeLastBackup } from './describeLastBackup';

function describeQueue(library: LibraryState, isOffline: boolean): string {
  const queuedCount = listQueuedIdeas(library).length;
  const queuedIdeas = formatCount(queuedCount, 'idea');
  if (queuedCount > 0 && isOffline) return `Offline · ${queuedIdeas} waiting`;
  if (queuedCount > 0) return `Uploading ${queuedIdeas}…`;
  return listFailedIdeas(library).length > 0 ? 'Not up to date' : 'Up to date';
}

function openPaywall(): void {
  router.navigate('/paywall?reason=sync');
}

export function CloudSection(): ReactNode {
  const runtime = useRuntime();
  const { account, syncChoice, lastBackupAt } = useStore(runtime.accountStore);
  const isOffline = useStore(runtime.syncStore, (state) => state.isOffline);
  const queueText = useStore(runtime.libraryStore, (library) => describeQueue(library, isOffline));
  const isOn = syncChoice === 'on';

  return (
    <RowGroup title="Cloud">
      {account?.syncActive ? (
        <SwitchRow
          icon={ACCOUNT_ICONS.sync}
          title="Cloud Sync"
          subtitle={isOn ? queueText : 'Off on this phone'}
          isOn={isOn}
          onChange={(isEnabled) => setSyncEnabled(runtime, isEnabled)}
        />
      ) : (
        <Row
          icon={ACCOUNT_ICONS.sync}
          title="Cloud Sync"
          subtitle="Uploads ideas as you work"
          value="Off"
          hasChevron
          onPress={openPaywall}
        />
      )}
      <Row
        icon={ACCOUNT_ICONS.upload}
        title="Cloud backup"
        subtitle={describeLastBackup(lastBackupAt)}
        hasChevron
        onPress={() => router.navigate('/backup')}
      />
      {account?.syncActive && (
        <Row
          icon={{ ios: 'creditcard', android: 'credit_card' }}
          title="Subscription"
          value="Active"
          hasChevron
          onPress={openPaywall}
        />
      )}
    </RowGroup>
  );
}
