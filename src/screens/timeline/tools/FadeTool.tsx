import type { ReactNode } from 'react';

import type { Clip } from '@/common/arrangementSchemas';
import { previewClip } from '@/src/actions/editor/editClips';
import { getClipDurationSec } from '@/src/domain/arrangement/clips';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ToolSlider } from './ToolSlider';

const FADES = [
  { field: 'fadeInSec', label: 'Fade in' },
  { field: 'fadeOutSec', label: 'Fade out' },
] as const;

/** A fade grows with the square of its slider's position, so short fades can be set precisely. */
export function FadeTool({ clip }: { clip: Clip }): ReactNode {
  const runtime = useRuntime();
  const maxFadeSec = getClipDurationSec(clip) / 2;
  const toFadeSec = (position: number): number => position ** 2 * maxFadeSec;

  return FADES.map(({ field, label }) => (
    <ToolSlider
      key={field}
      accessibilityLabel={label}
      value={Math.sqrt(clip[field] / maxFadeSec)}
      min={0}
      max={1}
      step={0.01}
      accessibilityStep={0.1}
      formatValue={(position) => `${toFadeSec(position).toFixed(2)} s`}
      onChange={(position) => previewClip(runtime, clip.id, { [field]: toFadeSec(position) })}
      resetValue={0}
    />
  ));
}
