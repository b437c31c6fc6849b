import type { ReactNode } from 'react';

import type { Clip } from '@/common/arrangementSchemas';
import { trimClipToPlayhead } from '@/src/actions/editor/editClips';
import { Pill } from '@/src/components/Pill';
import { getClipPeriodSec } from '@/src/domain/arrangement/clips';
import { formatTimecode } from '@/src/domain/text/formatting';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ToolRow } from './ToolRow';

/** Accompanies the trim handles. Its buttons reach a handle that is off screen. */
export function TrimTool({ clip }: { clip: Clip }): ReactNode {
  const runtime = useRuntime();
  return (
    <ToolRow label="Length" value={formatTimecode(getClipPeriodSec(clip))}>
      <Pill
        label="Start here"
        accessibilityHint="Trims the start to the playhead"
        isStretched
        onPress={() => trimClipToPlayhead(runtime, clip, 'start')}
      />
      <Pill
        label="End here"
        accessibilityHint="Trims the end to the playhead"
        isStretched
        onPress={() => trimClipToPlayhead(runtime, clip, 'end')}
      />
    </ToolRow>
  );
}
