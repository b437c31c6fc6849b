import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Idea } from '@/common/ideaSchema';
import { authorizeExport } from '@/src/actions/billing/entitlementGates';
import { discardExport, startExport } from '@/src/actions/transfer/exportIdea';
import { findRequiredFeature } from '@/src/domain/entitlement';
import { EXPORT_FORMATS, EXPORT_KINDS, type ExportKind } from '@/src/export/exportFormats';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '@/src/export/ExportRequest';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useRuntime } from '@/src/hooks/useRuntime';
import { RADII, READABLE_WIDTH, SCREEN_MARGIN, SHADOWS } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { ExportAction } from './ExportAction';
import { ExportNotices } from './ExportNotices';
import { FormatList } from './FormatList';
import { FormatOptions } from './FormatOptions';
import { StillStage, useStillCapture } from './video/StillStage';

/** In points, at the default text size. */
const AUDIO_GROUP_HEIGHT = 196;

type Props = { idea: Idea };

/** Prefers a format that needs no Pro. */
function getInitialKind(idea: Idea): ExportKind {
  const kinds = EXPORT_KINDS.filter((kind) => EXPORT_FORMATS[kind].hasContent(idea));
  return kinds.find((kind) => findRequiredFeature({ kind, mastered: false }) === null) ?? kinds[0]!;
}

/** The formats, above a panel with the chosen format's options and its job. */
export function ExportForm({ idea }: Props): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const listRef = useRef<ScrollView>(null);
  const [kind, setKind] = useState(() => getInitialKind(idea));
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const isRunning = useStore(runtime.exportStore, (state) => state.controller !== null);
  const { pendingCapture, captureStill } = useStillCapture();

  async function selectKind(nextKind: ExportKind): Promise<void> {
    if (!(await authorizeExport(runtime, { kind: nextKind, mastered: false }))) return;
    // The result of a finished job no longer matches a changed choice.
    discardExport(runtime);
    setKind(nextKind);
  }

  function changeOptions(changes: Partial<ExportOptions>): void {
    discardExport(runtime);
    setOptions((previous) => ({ ...previous, ...changes }));
  }

  /** In a short window, the panel of a video would cover the video formats. */
  function revealVideoFormats(): void {
    if (isShortWindow && EXPORT_FORMATS[kind].videoShape)
      listRef.current?.scrollTo({ y: AUDIO_GROUP_HEIGHT });
  }

  return (
    <View style={styles.form}>
      {pendingCapture && (
        <StillStage key={pendingCapture.still.imageName} idea={idea} {...pendingCapture} />
      )}
      <ScrollView
        ref={listRef}
        onLayout={revealVideoFormats}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        <ExportNotices idea={idea} />
        <FormatList
          idea={idea}
          options={options}
          selectedKind={kind}
          disabled={isRunning}
          onSelect={selectKind}
        />
      </ScrollView>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }]}>
        {!isRunning && (
          <ScrollView alwaysBounceVertical={false}>
            <FormatOptions idea={idea} kind={kind} options={options} onChange={changeOptions} />
          </ScrollView>
        )}
        <View style={styles.action}>
          <ExportAction
            kind={kind}
            onStart={() => startExport(runtime, kind, { ...options, idea, captureStill })}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  form: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH },
  // The list continues under the panel's round corners.
  list: { flex: 1, marginBottom: -RADII.dialog },
  listContent: {
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: RADII.dialog + SCREEN_MARGIN,
  },
  panel: {
    maxHeight: '72%',
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    borderColor: colors.control,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  action: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
}));
