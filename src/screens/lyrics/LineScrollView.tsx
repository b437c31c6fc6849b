import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
  type RefCallback,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '@/src/domain/units';

const FOLLOW_PAUSE_MS = 3000;
const MAX_REVEAL_MARGIN = 44;

const LineViewsContext = createContext<Map<string, View> | null>(null);

/** The ref for a line's view, by which the `LineScrollView` around it finds that line. */
export function useLineViewRef(lineId: string): RefCallback<View> {
  const lineViews = useContext(LineViewsContext);
  return useCallback(
    (view) => {
      if (view) lineViews?.set(lineId, view);
      else lineViews?.delete(lineId);
    },
    [lineId, lineViews],
  );
}

type Props = ScrollViewProps & {
  /** Is scrolled to `followAnchor` when it changes, unless the user has just scrolled. */
  followedLineId: string | null;
  /** The bottom of the followed line rests at this fraction of the viewport's height. */
  followAnchor: number;
  /** Is scrolled into view when it, the content or the viewport changes. */
  revealedLineId?: string | null;
};

export function LineScrollView({
  followedLineId,
  followAnchor,
  revealedLineId = null,
  contentContainerStyle,
  children,
  ...scrollProps
}: Props): ReactNode {
  const [lineViews] = useState(() => new Map<string, View>());
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const followResumeMs = useRef(0);
  const animated = !useReducedMotion();

  function scrollToLine(
    lineId: string | null,
    getOffset: (top: number, bottom: number) => number,
  ): void {
    if (lineId === null || !content.current || viewport.current.height === 0) return;
    lineViews.get(lineId)?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.max(0, getOffset(top, top + height));
      if (y !== viewport.current.offset) scrollView.current?.scrollTo({ y, animated });
    });
  }

  function followLine(): void {
    if (Date.now() < followResumeMs.current) return;
    scrollToLine(followedLineId, (_top, bottom) => bottom - followAnchor * viewport.current.height);
  }

  function revealLine(): void {
    scrollToLine(revealedLineId, (top, bottom) => {
      const { offset, height } = viewport.current;
      const margin = clampValue((height - (bottom - top)) / 2, 0, MAX_REVEAL_MARGIN);
      return Math.max(bottom + margin - height, Math.min(offset, top - margin));
    });
  }

  const handleResize = followedLineId === null ? revealLine : followLine;
  const handleFollowedLineChange = useEffectEvent(followLine);
  const handleRevealedLineChange = useEffectEvent(revealLine);
  useEffect(() => handleFollowedLineChange(), [followedLineId]);
  useEffect(() => handleRevealedLineChange(), [revealedLineId]);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollView}
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => (followResumeMs.current = Infinity)}
      onScrollEndDrag={() => (followResumeMs.current = Date.now() + FOLLOW_PAUSE_MS)}
      onContentSizeChange={handleResize}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        handleResize();
      }}
    >
      <View ref={content} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <LineViewsContext value={lineViews}>{children}</LineViewsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
