import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { IdeaCover } from '@/src/components/IdeaCover';
import { formatBpm } from '@/src/domain/text/formatting';
import { COVER_CORNER_RADIUS } from '@/src/export/video/buildDrawList';
import type { Still } from '@/src/export/video/videoScene';
import { VIDEO_COLORS } from '@/src/theme/videoColors';

import { FittedText } from './FittedText';
import { toPoints } from './toPoints';
import { VideoBackground } from './VideoBackground';
import { Watermark } from './Watermark';

const TEMPO_LINE_HEIGHT = 72;
const LARGE_COVER_WIDTH = 400;
/** A longer name would push the tempo out of the small title. */
const MAX_NAME_LENGTH = 80;
const NO_BREAK_SPACE = '\u00A0';

type Props = { idea: Idea; still: Still; onPhotoLoadEnd?: () => void };

/** Whether a `StillView` calls `onPhotoLoadEnd`. */
export function hasPhoto(idea: Idea, still: Still): boolean {
  return still.kind === 'cover' && idea.coverUri !== null;
}

function truncateName(name: string): string {
  const prefix = [...name].slice(0, MAX_NAME_LENGTH).join('');
  return prefix === name ? name : `${prefix}…`;
}

function renderContent({ idea, still, onPhotoLoadEnd }: Props): ReactNode {
  const { width, height } = still.bounds;
  const size = { width, height };
  const tempo = formatBpm(idea.bpm).replace(' ', NO_BREAK_SPACE);
  switch (still.kind) {
    case 'background':
      return <VideoBackground ideaId={idea.id} {...size} />;
    case 'cover':
      return (
        <IdeaCover
          idea={idea}
          barCount={width < LARGE_COVER_WIDTH ? 15 : 32}
          style={[styles.cover, { borderRadius: toPoints(COVER_CORNER_RADIUS * width) }]}
          onPhotoLoadEnd={onPhotoLoadEnd}
        />
      );
    case 'smallTitle': {
      const text = `${truncateName(idea.name)} · ${tempo}`;
      return <FittedText text={text} {...size} maxFontSize={42} style={styles.secondaryText} />;
    }
    case 'largeTitle': {
      const nameBox = { width, height: height - TEMPO_LINE_HEIGHT, maxFontSize: 84 };
      const tempoBox = { width, height: TEMPO_LINE_HEIGHT, maxFontSize: 44 };
      return (
        <View style={styles.largeTitle}>
          <FittedText text={idea.name} {...nameBox} style={styles.primaryText} />
          <FittedText text={tempo} {...tempoBox} style={styles.secondaryText} />
        </View>
      );
    }
    case 'caption':
      return <FittedText text={still.text} {...size} maxFontSize={76} style={styles.primaryText} />;
    case 'watermark':
      return <Watermark />;
  }
}

/** Draws a still at its size in the video, for the preview and for the capture alike. */
export const StillView = memo(function StillView(props: Props): ReactNode {
  const { width, height } = props.still.bounds;
  return (
    <View style={{ width: toPoints(width), height: toPoints(height) }}>{renderContent(props)}</View>
  );
});

const styles = StyleSheet.create({
  cover: { flex: 1 },
  largeTitle: { flex: 1, justifyContent: 'center', gap: toPoints(16) },
  primaryText: { fontWeight: '800', color: VIDEO_COLORS.foreground },
  secondaryText: { fontWeight: '600', color: VIDEO_COLORS.secondaryText },
});
