import { useStore } from 'zustand';

import type { Clip } from '@/common/arrangementSchemas';
import {
  duplicateClip,
  removeClip,
  splitClipAtPlayhead,
  updateClip,
} from '@/src/actions/editor/editClips';
import { setActiveTool } from '@/src/actions/editor/editorSelection';
import { recordDouble } from '@/src/actions/editor/takes';
import type { IconSource } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { canAddLane } from '@/src/domain/arrangement/lanes';
import { findClipTake } from '@/src/domain/arrangement/takes';
import { formatDecibels } from '@/src/domain/text/formatting';
import { useRuntime } from '@/src/hooks/useRuntime';
import { EDITOR_ICONS } from '@/src/screens/editor/editorIcons';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import type { ClipTool } from '@/src/state/editorStore';

export type ClipAction = {
  title: string;
  icon: IconSource;
  /** The clip's setting, if it is not the neutral one. */
  value?: string;
  disabled?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
};

/** The actions that the clip toolbar and the long-press menu both offer, most used first. */
export function useClipActions(clip: Clip): ClipAction[] {
  const runtime = useRuntime();
  const isTake = useOpenIdea((idea) => findClipTake(idea, clip) !== undefined);
  const hasRoomForLane = useOpenIdea(canAddLane);
  const permission = useStore(runtime.deviceStore, (state) => state.microphonePermission);

  function createToolAction(title: string, tool: ClipTool, value?: string | false): ClipAction {
    const onPress = (): void => setActiveTool(runtime, tool);
    return { title, icon: EDITOR_ICONS[tool], value: value || undefined, onPress };
  }

  return [
    createToolAction('Trim', 'trim'),
    { title: 'Split', icon: EDITOR_ICONS.split, onPress: () => splitClipAtPlayhead(runtime, clip) },
    {
      title: 'Double',
      icon: EDITOR_ICONS.double,
      disabled: !hasRoomForLane || permission === 'denied',
      onPress: () => void recordDouble(runtime, clip.id),
    },
    ...(isTake ? [createToolAction('Takes', 'takes')] : []),
    createToolAction('Fade', 'fade', clip.fadeInSec + clip.fadeOutSec > 0 && 'On'),
    {
      title: 'Reverse',
      icon: EDITOR_ICONS.reverse,
      value: clip.reversed ? 'On' : undefined,
      onPress: () => updateClip(runtime, clip.id, { reversed: !clip.reversed }),
    },
    createToolAction('Loop', 'loop', clip.loopCount > 1 && `${clip.loopCount}×`),
    {
      title: 'Mute',
      icon: EDITOR_ICONS.mute,
      value: clip.muted ? 'On' : undefined,
      onPress: () => updateClip(runtime, clip.id, { muted: !clip.muted }),
    },
    createToolAction('Gain', 'gain', clip.gainDb !== 0 && formatDecibels(clip.gainDb)),
    createToolAction('Nudge', 'nudge'),
    {
      title: 'Duplicate',
      icon: ICONS.duplicate,
      onPress: () => duplicateClip(runtime, clip),
    },
    {
      title: 'Delete',
      icon: ICONS.delete,
      isDestructive: true,
      onPress: () => removeClip(runtime, clip.id),
    },
  ];
}
