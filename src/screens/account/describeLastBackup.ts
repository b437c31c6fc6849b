import { format } from 'date-fns/format';

import { formatRelativeDate } from '@/src/domain/text/formatting';

export function describeLastBackup(lastBackupAt: string | null): string {
  if (lastBackupAt === null) return 'No backup from this phone yet';
  const date = new Date(lastBackupAt);
  return `Last backup: ${formatRelativeDate(date)}, ${format(date, 'HH:mm')}`;
}
