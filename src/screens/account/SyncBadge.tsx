import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { useRuntime } from '@/src/hooks/useRuntime';
import { isSyncRunning } from '@/src/state/accountStore';

import { ACCOUNT_ICONS } from './accountIcons';

const QUEUED_BADGE = {
  label: 'Waiting to sync',
  icon: ACCOUNT_ICONS.sync,
  color: 'secondaryText',
} as const;
const FAILED_BADGE = { label: 'Sync failed', icon: ICONS.error, color: 'destructive' } as const;

type Props = { idea: Pick<Idea, 'syncState'> };

/** Marks an idea that Cloud Sync has not uploaded yet. */
export function SyncBadge({ idea }: Props): ReactNode {
  const isRunning = useStore(useRuntime().accountStore, isSyncRunning);
  if (!isRunning || idea.syncState === 'synced') return null;
  const { label, icon, color } = idea.syncState === 'error' ? FAILED_BADGE : QUEUED_BADGE;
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
