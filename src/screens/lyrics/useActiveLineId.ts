import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useShallow } from 'zustand/shallow';

import { TIME_EPSILON_SEC } from '@/common/limits';
import { getStampedLines, type StampedLine } from '@/src/lyrics/lines';
import type { Lyrics } from '@/src/lyrics/sectionBlocks';
import { usePlayhead } from '@/src/screens/editor/usePlayhead';

/** The line with the latest stamp at or before the playhead. Null while the transport is stopped. */
export function useActiveLineId(lyrics: Lyrics): string | null {
  const { positionSec, audibleSec } = usePlayhead();
  const stampedLines = useMemo(() => getStampedLines(lyrics), [lyrics]);
  // The array keeps its identity while text is typed, so the worklet is not sent again.
  const selectStamps = useShallow((lines: StampedLine[]) => lines.map((line) => line.stampSec));
  const stampsSec = selectStamps(stampedLines);
  const [activeIndex, setActiveIndex] = useState(-1);

  useAnimatedReaction(
    () => {
      if (audibleSec.get() === null) return -1;
      const limitSec = positionSec.get() + TIME_EPSILON_SEC;
      return stampsSec.findLastIndex((stampSec) => stampSec <= limitSec);
    },
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setActiveIndex, index);
    },
  );
  return stampedLines[activeIndex]?.id ?? null;
}
