import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Idea } from '@/common/ideaSchema';
import { buildDrawList } from '@/src/export/video/buildDrawList';
import { VIDEO_FRAME_RATE } from '@/src/export/video/videoLayouts';
import { listStills, type Still, type VideoScene } from '@/src/export/video/videoScene';
import type { DrawOperation } from '@/src/services/MediaEncoder';
import { RADII } from '@/src/theme/metrics';
import { VIDEO_COLORS } from '@/src/theme/videoColors';

import { StillView } from './StillView';
import { toPoints } from './toPoints';

type Props = {
  idea: Idea;
  scene: VideoScene;
  maxWidth: number;
  maxHeight: number;
  isPaused?: boolean;
};

function useElapsedFrames(isRunning: boolean): number {
  const [frameCount, setFrameCount] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const startMs = Date.now();
    const frameMs = 1000 / VIDEO_FRAME_RATE;
    const timer = setInterval(
      () => setFrameCount(Math.round((Date.now() - startMs) / frameMs)),
      frameMs,
    );
    return () => clearInterval(timer);
  }, [isRunning]);
  return frameCount;
}

function renderOperation(
  idea: Idea,
  stills: Still[],
  operation: DrawOperation,
  index: number,
): ReactNode {
  const { x, y, width, height, opacity } = operation;
  const style = { left: toPoints(x), top: toPoints(y), opacity };
  if (operation.kind === 'rectangle') {
    const borderRadius = toPoints(operation.cornerRadius);
    const shape = { width: toPoints(width), height: toPoints(height), borderRadius };
    return <View key={index} style={[styles.layer, styles.rectangle, style, shape]} />;
  }
  const still = stills.find(({ imageName }) => imageName === operation.imageName)!;
  const transform = [{ scale: width / still.bounds.width }];
  return (
    <View key={still.imageName} style={[styles.layer, style, { transform }]}>
      <StillView idea={idea} still={still} />
    </View>
  );
}

/**
 * Plays the scene's draw lists in a silent loop. It is laid out at the video's own size and then
 * scaled, so text wraps as it does in the file.
 */
export function VideoPreview({ idea, scene, maxWidth, maxHeight, isPaused }: Props): ReactNode {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const elapsedFrames = useElapsedFrames(isFocused && !isMotionReduced && !isPaused);
  const frameCount = Math.ceil((scene.range.endSec - scene.range.startSec) * VIDEO_FRAME_RATE);
  const stills = listStills(scene);
  const width = toPoints(scene.background.bounds.width);
  const height = toPoints(scene.background.bounds.height);
  const scale = Math.min(maxWidth / width, maxHeight / height);

  return (
    <View
      aria-hidden
      testID="video-preview"
      style={[styles.frame, { width: width * scale, height: height * scale }]}
    >
      <View style={[styles.layer, { width, height, transform: [{ scale }] }]}>
        {buildDrawList(scene, elapsedFrames % frameCount).map((operation, index) =>
          renderOperation(idea, stills, operation, index),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.pill, pointerEvents: 'none' },
  layer: { position: 'absolute', transformOrigin: 'top left' },
  rectangle: { backgroundColor: VIDEO_COLORS.foreground },
});
