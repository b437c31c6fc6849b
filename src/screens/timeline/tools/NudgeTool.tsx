import type { ReactNode } from 'react';

import type { Clip } from '@/common/arrangementSchemas';
import { nudgeClip } from '@/src/actions/editor/editClips';
import { Pill } from '@/src/components/Pill';
import { formatTimecode } from '@/src/domain/text/formatting';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ToolRow } from './ToolRow';

const NUDGE_MS = 10;

export function NudgeTool({ clip }: { clip: Clip }): ReactNode {
  const runtime = useRuntime();
  return (
    <ToolRow label="Starts at" value={formatTimecode(clip.startSec)}>
      <Pill
        label={`−${NUDGE_MS} ms`}
        accessibilityLabel="Nudge earlier"
        isStretched
        disabled={clip.startSec === 0}
        onPress={() => nudgeClip(runtime, clip.id, -NUDGE_MS / 1000)}
      />
      <Pill
        label={`+${NUDGE_MS} ms`}
        accessibilityLabel="Nudge later"
        isStretched
        onPress={() => nudgeClip(runtime, clip.id, NUDGE_MS / 1000)}
      />
    </ToolRow>
  );
}
