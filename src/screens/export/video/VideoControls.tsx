import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { PillSelector } from '@/src/components/PillSelector';
import { SwitchRow } from '@/src/components/SwitchRow';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { formatByteCount } from '@/src/domain/text/quantities';
import { toFrames } from '@/src/domain/units';
import { getEncodedByteCount } from '@/src/export/encodeMedia';
import { loadMixLevels } from '@/src/export/video/mixLevels';
import { VIDEO_SHAPES, type VideoShape } from '@/src/export/video/videoLayouts';
import {
  createVideoScene,
  getCaptions,
  getExportableLoop,
  type VideoOptions,
} from '@/src/export/video/videoScene';
import { useRuntime } from '@/src/hooks/useRuntime';
import { getIdeaDirectory } from '@/src/storage/libraryLayout';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

import { VideoPreview } from './VideoPreview';
import { VideoPreviewSheet } from './VideoPreviewSheet';

const STYLE_OPTIONS = [
  { value: 'cover', label: 'Cover' },
  { value: 'waveform', label: 'Waveform' },
] as const;
const RANGE_OPTIONS = [
  { value: false, label: 'Whole' },
  { value: true, label: 'Loop' },
];

type Props = {
  idea: Idea;
  shape: VideoShape;
  watermark: boolean;
  options: VideoOptions;
  onChange: (changes: Partial<VideoOptions>) => void;
};

export function VideoControls({ idea, shape, watermark, options, onChange }: Props): ReactNode {
  const { services } = useRuntime();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const levels = useMemo(() => {
    const directory = getIdeaDirectory(services.fileSystem, idea.id);
    return loadMixLevels(services, { idea, directory });
  }, [services, idea]);
  const scene = createVideoScene(idea, levels, { ...options, shape, watermark });
  const hasStamps = getCaptions(idea, scene.range).length > 0;
  const durationSec = scene.range.endSec - scene.range.startSec;
  const byteCount = getEncodedByteCount(toFrames(durationSec), VIDEO_SHAPES[shape].bitRate);
  const summary = `${formatShortTimecode(durationSec)} · about ${formatByteCount(byteCount)}`;

  return (
    <View style={styles.row}>
      <AppPressable accessibilityLabel="Enlarge the preview" onPress={() => setIsEnlarged(true)}>
        <VideoPreview
          idea={idea}
          scene={scene}
          maxWidth={116}
          maxHeight={160}
          isPaused={isEnlarged}
        />
      </AppPressable>
      <View style={styles.controls}>
        <AppText variant="caption" color="secondaryText">
          {summary}
        </AppText>
        <PillSelector
          accessibilityLabel="Style"
          options={STYLE_OPTIONS}
          value={options.style}
          onChange={(style) => onChange({ style })}
        />
        {getExportableLoop(idea) && (
          <PillSelector
            accessibilityLabel="Part of the idea"
            options={RANGE_OPTIONS}
            value={options.isLoopOnly}
            onChange={(isLoopOnly) => onChange({ isLoopOnly })}
          />
        )}
        <View style={styles.switchRow}>
          <SwitchRow
            title="Captions"
            subtitle={hasStamps ? undefined : 'Stamp lyrics first'}
            disabled={!hasStamps}
            isOn={hasStamps && options.hasCaptions}
            onChange={(hasCaptions) => onChange({ hasCaptions })}
          />
        </View>
      </View>
      {isEnlarged && (
        <VideoPreviewSheet
          idea={idea}
          scene={scene}
          subtitle={summary}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
  },
  controls: { flex: 1 },
  switchRow: { marginHorizontal: -SCREEN_MARGIN },
});
