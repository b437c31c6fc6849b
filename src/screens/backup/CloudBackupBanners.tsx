import type { ReactNode } from 'react';

import type { CloudBackupResult } from '@/src/actions/cloud/cloudBackup';
import { Banner } from '@/src/components/Banner';
import { ICONS } from '@/src/components/icons';
import { formatNameList } from '@/src/domain/text/nameList';
import { formatCount } from '@/src/domain/text/quantities';

type Props = { result: CloudBackupResult };

export function CloudBackupBanners({ result }: Props): ReactNode {
  const { uploadedCount, outdatedNames, failures } = result;
  const [firstFailure] = failures;
  const uploadText = `${formatCount(uploadedCount, 'idea')} uploaded`;
  return (
    <>
      {firstFailure ? (
        <Banner
          tone="error"
          title={`Not backed up: ${formatNameList(failures.map(({ name }) => name))}`}
          message={firstFailure.message}
        />
      ) : (
        <Banner
          icon={ICONS.success}
          title="Backed up"
          message={uploadedCount > 0 ? uploadText : 'Nothing has changed since the last backup'}
        />
      )}
      {outdatedNames.length > 0 && (
        <Banner
          tone="warning"
          title={`Newer in the cloud: ${formatNameList(outdatedNames)}`}
          message="Another phone backed up a later version. Restore to have both here."
        />
      )}
    </>
  );
}
