import type { ReactNode } from 'react';

import type { Clip } from '@/common/arrangementSchemas';
import { MAX_CLIP_GAIN_DB, MIN_CLIP_GAIN_DB } from '@/common/limits';
import { previewClip } from '@/src/actions/editor/editClips';
import { formatDecibels } from '@/src/domain/text/formatting';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ToolSlider } from './ToolSlider';

export function GainTool({ clip }: { clip: Clip }): ReactNode {
  const runtime = useRuntime();
  return (
    <ToolSlider
      accessibilityLabel="Clip gain"
      value={clip.gainDb}
      min={MIN_CLIP_GAIN_DB}
      max={MAX_CLIP_GAIN_DB}
      step={0.5}
      accessibilityStep={1}
      detentValue={0}
      originValue={0}
      resetValue={0}
      formatValue={formatDecibels}
      onChange={(gainDb) => previewClip(runtime, clip.id, { gainDb })}
    />
  );
}
