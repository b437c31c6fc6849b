import type { ViewProps } from 'react-native';

import { formatTimecode } from '@/src/domain/text/formatting';
import { snapPosition } from '@/src/domain/timing/grid';
import { createAdjustableProps } from '@/src/screens/editor/adjustableProps';

/** One screen reader step while snap is off. */
export const UNSNAPPED_STEP_SEC = 0.05;

/** Lets a screen reader move the edge of a range by grid steps. */
export function createEdgeProps(
  label: string,
  positionSec: number,
  snapStepSec: number | null,
  onMove: (positionSec: number) => void,
): ViewProps {
  const stepSec = snapStepSec ?? UNSNAPPED_STEP_SEC;
  return createAdjustableProps({
    label,
    valueText: formatTimecode(positionSec),
    onAdjust: (direction) => onMove(snapPosition(positionSec + direction * stepSec, snapStepSec)),
  });
}
