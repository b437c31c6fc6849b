import type { ReactNode } from 'react';

import type { Idea } from '@/common/ideaSchema';
import { requirePro } from '@/src/actions/billing/entitlementGates';
import { copyLyrics } from '@/src/actions/lyrics/copyLyrics';
import { ProBadge } from '@/src/components/ProBadge';
import { Row } from '@/src/components/Row';
import { SwitchRow } from '@/src/components/SwitchRow';
import { EXPORT_FORMATS, type ExportKind } from '@/src/export/exportFormats';
import type { ExportOptions } from '@/src/export/ExportRequest';
import { useIsProLocked } from '@/src/hooks/useEntitlement';
import { useRuntime } from '@/src/hooks/useRuntime';

import { VideoControls } from './video/VideoControls';

type Props = {
  idea: Idea;
  kind: ExportKind;
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
};

export function FormatOptions({ idea, kind, options, onChange }: Props): ReactNode {
  const runtime = useRuntime();
  const isProLocked = useIsProLocked();
  const { videoShape, hasMix } = EXPORT_FORMATS[kind];

  async function changeMastering(mastered: boolean): Promise<void> {
    if (!mastered || (await requirePro(runtime, 'mastering'))) onChange({ mastered });
  }

  return (
    <>
      {videoShape && (
        <VideoControls
          idea={idea}
          shape={videoShape}
          watermark={isProLocked}
          options={options.video}
          onChange={(changes) => onChange({ video: { ...options.video, ...changes } })}
        />
      )}
      {hasMix && (
        <SwitchRow
          accessibilityLabel={`Master, Streaming loudness${isProLocked ? ', Pro' : ''}`}
          title="Master"
          subtitle="Streaming loudness"
          icon={{ ios: 'speedometer', android: 'speed' }}
          accessory={isProLocked && <ProBadge />}
          isOn={options.mastered}
          onChange={changeMastering}
        />
      )}
      {kind === 'pack' && (
        <SwitchRow
          title="Include notes and unused takes"
          icon={{ ios: 'note.text', android: 'sticky_note_2' }}
          isOn={options.includesExtras}
          onChange={(includesExtras) => onChange({ includesExtras })}
        />
      )}
      {kind === 'lyricsText' && (
        <Row
          title="Copy lyrics"
          icon={{ ios: 'doc.on.doc', android: 'content_copy' }}
          onPress={() => copyLyrics(runtime, idea)}
        />
      )}
    </>
  );
}
