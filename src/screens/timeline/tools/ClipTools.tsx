import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Clip } from '@/common/arrangementSchemas';
import { setActiveTool } from '@/src/actions/editor/editorSelection';
import { TextButton } from '@/src/components/TextButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { ClipTool } from '@/src/state/editorStore';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { ClipToolbar, TOOLBAR_HEIGHT } from './ClipToolbar';
import { FadeTool } from './FadeTool';
import { GainTool } from './GainTool';
import { LoopTool } from './LoopTool';
import { NudgeTool } from './NudgeTool';
import { TakesTool } from './TakesTool';
import { TrimTool } from './TrimTool';

type Props = { clip: Clip };

const TOOLS: Record<ClipTool | 'none', ComponentType<Props>> = {
  none: ClipToolbar,
  trim: TrimTool,
  fade: FadeTool,
  loop: LoopTool,
  gain: GainTool,
  nudge: NudgeTool,
  takes: TakesTool,
};

/** The clip toolbar, or the open tool in its place. */
export function ClipTools({ clip }: Props): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const activeTool = useStore(runtime.editorStore, (state) => state.activeTool);
  const Tool = TOOLS[activeTool ?? 'none'];

  return (
    <View style={styles.bar}>
      <View style={styles.tool}>
        <Tool clip={clip} />
      </View>
      {activeTool && (
        <TextButton label="Done" onPress={() => setActiveTool(runtime, null)} style={styles.done} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  tool: { flex: 1, justifyContent: 'center', minHeight: TOOLBAR_HEIGHT },
  done: {
    paddingHorizontal: SCREEN_MARGIN,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.separator,
  },
}));
