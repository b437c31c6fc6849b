import type { ReactNode } from 'react';

import { ImportDialog } from '@/src/components/ImportDialog';
import { LargeTitleScreen } from '@/src/components/LargeTitleScreen';

import { CloudBackupSection } from './CloudBackupSection';
import { LibraryOverview } from './LibraryOverview';
import { ZipBackupSection } from './ZipBackupSection';

export function BackupScreen(): ReactNode {
  return (
    <>
      <LargeTitleScreen title="Backup">
        <LibraryOverview />
        <CloudBackupSection />
        <ZipBackupSection />
      </LargeTitleScreen>
      <ImportDialog />
    </>
  );
}
