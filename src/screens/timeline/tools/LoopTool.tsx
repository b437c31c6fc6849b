import type { ReactNode } from 'react';

import type { Clip } from '@/common/arrangementSchemas';
import { MAX_LOOP_COUNT } from '@/common/limits';
import { previewClip } from '@/src/actions/editor/editClips';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ToolSlider } from './ToolSlider';

export function LoopTool({ clip }: { clip: Clip }): ReactNode {
  const runtime = useRuntime();

  function handleChange(loopCount: number): void {
    runtime.services.haptics.playSelection();
    previewClip(runtime, clip.id, { loopCount });
  }

  return (
    <ToolSlider
      accessibilityLabel="Loop count"
      value={clip.loopCount}
      min={1}
      max={MAX_LOOP_COUNT}
      step={1}
      resetValue={1}
      formatValue={(loopCount) => (loopCount === 1 ? 'Once' : `${loopCount} times`)}
      onChange={handleChange}
    />
  );
}
