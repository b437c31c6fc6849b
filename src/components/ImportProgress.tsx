import type { ReactNode } from 'react';

import { ProgressStatus } from './ProgressStatus';

type Props = {
  /** Null while the file is decoded, then from 0 to 1. */
  progress: number | null;
};

export function ImportProgress({ progress }: Props): ReactNode {
  const status = progress === null ? 'Reading the file…' : 'Importing…';
  return (
    <ProgressStatus accessibilityLabel="Import progress" status={status} progress={progress} />
  );
}
