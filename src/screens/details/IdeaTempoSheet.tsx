import { useState, type ReactNode } from 'react';

import type { Idea } from '@/common/ideaSchema';
import { setIdeaTempo } from '@/src/actions/library/ideaDetails';
import { Sheet } from '@/src/components/Sheet';
import { TempoControl } from '@/src/components/TempoControl';
import { formatBpmValue } from '@/src/domain/text/formatting';
import { parseBpm } from '@/src/domain/timing/tempo';
import { useRuntime } from '@/src/hooks/useRuntime';

type Props = { idea: Idea; onClose: () => void };

/** A valid new tempo is saved when the sheet closes. */
export function IdeaTempoSheet({ idea, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const storedText = formatBpmValue(idea.bpm);
  const [bpmText, setBpmText] = useState(storedText);

  function handleClose(): void {
    const bpm = parseBpm(bpmText);
    if (bpm !== null && bpmText !== storedText) setIdeaTempo(runtime, idea.id, bpm);
    onClose();
  }

  return (
    <Sheet title="Tempo" subtitle="Your audio stays as it is" onClose={handleClose}>
      <TempoControl bpmText={bpmText} onChange={setBpmText} />
    </Sheet>
  );
}
