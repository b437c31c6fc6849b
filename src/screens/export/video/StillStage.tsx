import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import type { StillCapturer } from '@/src/export/ExportRequest';
import type { Still } from '@/src/export/video/videoScene';
import { useRuntime } from '@/src/hooks/useRuntime';

import { hasPhoto, StillView } from './StillView';

const READY_TIMEOUT_MS = 20_000;

type PendingCapture = { still: Still; onReady: (view: View) => void };

/** `captureStill` works while the caller renders a `StillStage` for `pendingCapture`. */
export function useStillCapture(): {
  pendingCapture: PendingCapture | null;
  captureStill: StillCapturer;
} {
  const { viewCapture } = useRuntime().services;
  const [pendingCapture, setPendingCapture] = useState<PendingCapture | null>(null);
  const unmounting = useRef<Promise<null>>(null);
  useEffect(() => {
    let resolveUnmounting: (value: null) => void;
    unmounting.current = new Promise((resolve) => (resolveUnmounting = resolve));
    return () => resolveUnmounting(null);
  }, []);

  async function captureStill(still: Still, outputUri: string): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const mounting = new Promise<View>((onReady, reject) => {
      const message = `${still.imageName} was not ready within ${READY_TIMEOUT_MS} ms`;
      timer = setTimeout(() => reject(new Error(message)), READY_TIMEOUT_MS);
      setPendingCapture({ still, onReady });
    });
    try {
      const view = await Promise.race([mounting, unmounting.current]);
      if (!view) throw new Error(`The screen was unmounted before capturing ${still.imageName}`);
      await viewCapture.captureView(view, outputUri);
    } finally {
      clearTimeout(timer);
      setPendingCapture(null);
    }
  }

  return { pendingCapture, captureStill };
}

/** Mounts a still invisibly, and calls `onReady` once it is laid out with its photo. */
export function StillStage({ idea, still, onReady }: PendingCapture & { idea: Idea }): ReactNode {
  const viewRef = useRef<View>(null);
  const [isLoading, setIsLoading] = useState(hasPhoto(idea, still));

  useEffect(() => {
    if (isLoading) return;
    // The native views of a commit are mounted in the next frame, and can be drawn in the one after.
    let request = requestAnimationFrame(() => {
      request = requestAnimationFrame(() => onReady(viewRef.current!));
    });
    return () => cancelAnimationFrame(request);
  }, [isLoading, onReady]);

  return (
    <View aria-hidden testID="still-stage" style={styles.stage}>
      <View ref={viewRef} collapsable={false}>
        <StillView idea={idea} still={still} onPhotoLoadEnd={() => setIsLoading(false)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A capture ignores the opacity and the clipping of the captured view's parent.
  stage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-start',
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
});
