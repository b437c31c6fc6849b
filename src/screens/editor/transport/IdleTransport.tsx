import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { seekTo } from '@/src/actions/audio/playback';
import { toggleLoop, togglePunchIn } from '@/src/actions/editor/editLoopRegion';
import { clearClipSelection } from '@/src/actions/editor/editorSelection';
import { startRecording } from '@/src/actions/recording/startRecording';
import { ICONS } from '@/src/components/icons';
import { RecordDisc } from '@/src/components/RecordDisc';
import { RoundButton } from '@/src/components/RoundButton';
import { useRuntime } from '@/src/hooks/useRuntime';

import { EDITOR_ICONS } from '../editorIcons';
import { useOpenIdea } from '../useOpenIdea';
import { PlayButton } from './PlayButton';
import { TransportToggle } from './TransportToggle';

/** The transport's buttons while nothing is being recorded. */
export function IdleTransport(): ReactNode {
  const runtime = useRuntime();
  const loopRegion = useOpenIdea((idea) => idea.loopRegion);
  const isPunchInOn = useStore(runtime.editorStore, (state) => state.isPunchInOn);
  const permission = useStore(runtime.deviceStore, (state) => state.microphonePermission);
  const isLoopOn = loopRegion?.enabled ?? false;

  function handleRecord(): void {
    runtime.services.haptics.playImpact();
    clearClipSelection(runtime);
    void startRecording(runtime);
  }

  return (
    <>
      <RoundButton
        accessibilityLabel="Back to start"
        icon={ICONS.backToStart}
        iconSize={26}
        variant="plain"
        color="text"
        onPress={() => seekTo(runtime, 0)}
      />
      <TransportToggle
        accessibilityLabel="Loop region"
        icon={EDITOR_ICONS.loop}
        isOn={isLoopOn}
        onPress={() => toggleLoop(runtime)}
      />
      <PlayButton iconSize={40} />
      <RecordDisc
        accessibilityLabel="Record"
        glyph="dot"
        size={46}
        disabled={permission === 'denied'}
        onPress={handleRecord}
      />
      <TransportToggle
        accessibilityLabel="Punch-in"
        icon={EDITOR_ICONS.punchIn}
        isOn={isPunchInOn && loopRegion !== null}
        onPress={() => togglePunchIn(runtime)}
      />
    </>
  );
}
