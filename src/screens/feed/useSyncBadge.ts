import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { ICONS } from '@/src/components/icons';
import { useRuntime } from '@/src/hooks/useRuntime';
import { ACCOUNT_ICONS } from '@/src/screens/account/accountIcons';
import { isSyncRunning } from '@/src/state/accountStore';

import type { Badge } from './BadgeLabel';

const QUEUED_BADGE: Badge = {
  label: 'Waiting to sync',
  icon: ACCOUNT_ICONS.sync,
  color: 'secondaryText',
};
const FAILED_BADGE: Badge = { label: 'Sync failed', icon: ICONS.error, color: 'destructive' };

/** Null unless Cloud Sync is running and has not uploaded the idea yet. */
export function useSyncBadge({ syncState }: Idea): Badge | null {
  const isRunning = useStore(useRuntime().accountStore, isSyncRunning);
  if (!isRunning || syncState === 'synced') return null;
  return syncState === 'error' ? FAILED_BADGE : QUEUED_BADGE;
}
