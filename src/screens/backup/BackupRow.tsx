import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/src/components/Row';

export const BACKUP_ICON = { ios: 'archivebox', android: 'inventory_2' } as const;

/** The row in Settings that leads to the Backup screen. */
export function BackupRow(): ReactNode {
  return (
    <Row title="Backup" icon={BACKUP_ICON} hasChevron onPress={() => router.navigate('/backup')} />
  );
}
