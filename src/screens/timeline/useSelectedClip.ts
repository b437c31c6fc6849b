import { useStore } from 'zustand';

import type { Clip } from '@/common/arrangementSchemas';
import { findClip } from '@/src/domain/arrangement/clipEdits';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

export function useSelectedClip(): Clip | undefined {
  const selectedClipId = useStore(useRuntime().editorStore, (state) => state.selectedClipId);
  return useOpenIdea((idea) => findClip(idea, selectedClipId));
}
