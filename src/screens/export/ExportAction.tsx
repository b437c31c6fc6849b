import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { shareExport } from '@/src/actions/transfer/exportIdea';
import { Banner } from '@/src/components/Banner';
import { ICONS } from '@/src/components/icons';
import { PrimaryButton } from '@/src/components/PrimaryButton';
import { formatByteCount } from '@/src/domain/text/quantities';
import { EXPORT_FORMATS, type ExportKind } from '@/src/export/exportFormats';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ExportProgress } from './ExportProgress';
import { describeExportFailure } from './failureTexts';

type Props = { kind: ExportKind; onStart: () => void };

/** The Export button, and in its position the progress and the result of the job. */
export function ExportAction({ kind, onStart }: Props): ReactNode {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const isRunning = useStore(runtime.exportStore, (state) => state.controller !== null);
  const failure = useStore(runtime.exportStore, (state) => state.failure);
  const output = useStore(runtime.exportStore, (state) => state.output);
  const { noun } = EXPORT_FORMATS[kind];

  if (isRunning) return <ExportProgress title={`Making your ${noun}`} />;
  if (output) {
    return (
      <>
        <Banner
          icon={ICONS.success}
          title="Ready to share"
          message={`${output.fileName} · ${formatByteCount(output.byteCount)}`}
        />
        <PrimaryButton
          label="Share"
          icon={ICONS.share}
          onPress={() => runAction(() => shareExport(runtime))}
        />
      </>
    );
  }
  const canRetry = failure !== null && failure.reason !== 'cancelled';
  return (
    <>
      {failure && <Banner {...describeExportFailure(failure)} />}
      <PrimaryButton label={canRetry ? 'Try again' : `Export ${noun}`} onPress={onStart} />
    </>
  );
}
