import type { ReactNode } from 'react';

import { shareBackupPart, type ZipBackupResult } from '@/src/actions/transfer/createZipBackup';
import { Banner } from '@/src/components/Banner';
import { ICONS } from '@/src/components/icons';
import { formatNameList } from '@/src/domain/text/nameList';
import { formatByteCount, formatCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';

type Props = { result: ZipBackupResult };

export function ZipBackupBanners({ result }: Props): ReactNode {
  const runtime = useRuntime();
  const { ideaCount, byteCount, partCount, lastPartUri, incompleteNames, omittedNames } = result;
  return (
    <>
      <Banner
        icon={ICONS.success}
        title={partCount > 1 ? `Last of ${partCount} parts ready` : 'Backup ready'}
        message={`${formatCount(ideaCount, 'idea')} · ${formatByteCount(byteCount)}`}
        action={{ label: 'Share again', onPress: () => void shareBackupPart(runtime, lastPartUri) }}
      />
      {incompleteNames.length > 0 && (
        <Banner
          tone="warning"
          title="Backed up with files missing"
          message={formatNameList(incompleteNames)}
        />
      )}
      {omittedNames.length > 0 && (
        <Banner
          tone="error"
          title={`${formatCount(omittedNames.length, 'idea')} left out`}
          message={formatNameList(omittedNames)}
        />
      )}
    </>
  );
}
