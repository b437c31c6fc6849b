import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { requirePro } from '@/src/actions/billing/entitlementGates';
import { Sheet } from '@/src/components/Sheet';
import { TextButton } from '@/src/components/TextButton';
import type { VideoScene } from '@/src/export/video/videoScene';
import { useRuntime } from '@/src/hooks/useRuntime';
import { READABLE_WIDTH, SCREEN_MARGIN } from '@/src/theme/metrics';

import { VideoPreview } from './VideoPreview';

const MAX_HEIGHT_FRACTION = 0.68;

type Props = { idea: Idea; scene: VideoScene; subtitle: string; onClose: () => void };

export function VideoPreviewSheet({ idea, scene, subtitle, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const { width, height } = useWindowDimensions();

  function openPaywall(): void {
    onClose();
    void requirePro(runtime, 'watermark');
  }

  return (
    <Sheet title="Preview" subtitle={subtitle} contentStyle={styles.content} onClose={onClose}>
      <VideoPreview
        idea={idea}
        scene={scene}
        maxWidth={Math.min(width, READABLE_WIDTH) - 2 * SCREEN_MARGIN}
        maxHeight={MAX_HEIGHT_FRACTION * height}
      />
      {scene.watermark && <TextButton label="Remove the watermark" onPress={openPaywall} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', gap: 4 } });
