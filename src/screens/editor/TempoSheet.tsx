import { useId, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { editIdea } from '@/src/actions/editor/editIdea';
import { setCountInBars } from '@/src/actions/editor/openIdea';
import { AppText } from '@/src/components/AppText';
import { CountInSelector } from '@/src/components/CountInSelector';
import { Sheet } from '@/src/components/Sheet';
import { TempoControl } from '@/src/components/TempoControl';
import { formatBpmValue } from '@/src/domain/text/formatting';
import { parseBpm } from '@/src/domain/timing/tempo';
import { useRuntime } from '@/src/hooks/useRuntime';

import { useOpenIdea } from './useOpenIdea';

type Props = { onClose: () => void };

/** Each valid tempo applies at once. All changes while the sheet is open are one undo step. */
export function TempoSheet({ onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const mergeKey = useId();
  const countInBars = useStore(runtime.editorStore, (state) => state.countInBars);
  const [bpmText, setBpmText] = useState(useOpenIdea((idea) => formatBpmValue(idea.bpm)));

  function handleBpmChange(text: string): void {
    setBpmText(text);
    const bpm = parseBpm(text);
    if (bpm === null) return;
    editIdea(runtime, (idea) => (idea.bpm === bpm ? idea : { ...idea, bpm }), mergeKey);
  }

  return (
    <Sheet title="Tempo and Count-in" onClose={onClose}>
      <TempoControl bpmText={bpmText} onChange={handleBpmChange} />
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        Moves the grid and the click, not your audio.
      </AppText>
      <AppText accessibilityRole="header" variant="label" style={styles.heading}>
        Count-in
      </AppText>
      <CountInSelector value={countInBars} onChange={(bars) => setCountInBars(runtime, bars)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 10, textAlign: 'center' },
  heading: { marginTop: 18, marginBottom: 2 },
});
