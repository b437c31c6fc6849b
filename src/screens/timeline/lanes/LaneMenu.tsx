import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Lane } from '@/common/arrangementSchemas';
import { removeLane, reorderLane, updateLane } from '@/src/actions/editor/editLanes';
import { importAudioOntoLane } from '@/src/actions/transfer/audioImport';
import { ICONS } from '@/src/components/icons';
import { PromptDialog } from '@/src/components/PromptDialog';
import { Row } from '@/src/components/Row';
import { Sheet } from '@/src/components/Sheet';
import { useRuntime } from '@/src/hooks/useRuntime';
import { EDITOR_ICONS } from '@/src/screens/editor/editorIcons';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

import { LaneColourSelector } from './LaneColourSelector';
import { LaneNameSuggestions } from './LaneNameSuggestions';

const MAX_NAME_LENGTH = 40;

type Props = { lane: Lane; onClose: () => void };

/** Stays open for colour and order, which are often changed several times in a row. */
export function LaneMenu({ lane, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const laneCount = useOpenIdea((idea) => idea.lanes.length);
  const [isRenaming, setIsRenaming] = useState(false);

  function handleSuggestion(name: string): void {
    onClose();
    updateLane(runtime, lane.id, { name });
  }

  function handleImport(): void {
    onClose();
    void importAudioOntoLane(runtime, lane.id);
  }

  function handleDelete(): void {
    onClose();
    removeLane(runtime, lane.id);
  }

  if (isRenaming) {
    return (
      <PromptDialog
        title="Rename Lane"
        fieldLabel="Lane name"
        initialText={lane.name}
        inputProps={{ maxLength: MAX_NAME_LENGTH }}
        confirmLabel="Save"
        onSubmit={(name) => updateLane(runtime, lane.id, { name })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={lane.name}
      subtitle={`Lane ${lane.index + 1} of ${laneCount}`}
      onClose={onClose}
      contentStyle={styles.content}
    >
      {lane.kind === 'vocal' && (
        <LaneNameSuggestions laneId={lane.id} onSelect={handleSuggestion} />
      )}
      <LaneColourSelector
        value={lane.colour}
        onChange={(colour) => updateLane(runtime, lane.id, { colour })}
      />
      <Row title="Rename" icon={ICONS.rename} onPress={() => setIsRenaming(true)} />
      <Row title="Import at Playhead" icon={ICONS.import} onPress={handleImport} />
      <Row
        title="Move Up"
        icon={EDITOR_ICONS.moveUp}
        disabled={lane.index === 0}
        onPress={() => reorderLane(runtime, lane.id, lane.index - 1)}
      />
      <Row
        title="Move Down"
        icon={EDITOR_ICONS.moveDown}
        disabled={lane.index === laneCount - 1}
        onPress={() => reorderLane(runtime, lane.id, lane.index + 1)}
      />
      <Row
        title="Delete Lane"
        subtitle="Its recordings stay in All Takes"
        icon={ICONS.delete}
        isDestructive
        onPress={handleDelete}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
