import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { AppPressable, type ButtonProps } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { IdeaCover } from '@/src/components/IdeaCover';
import type { VideoShape } from '@/src/export/video/videoLayouts';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

const THUMBNAILS = {
  portrait: { width: 42, height: 74, barCount: 9 },
  square: { width: 60, height: 60, barCount: 13 },
};

type Props = ButtonProps & { idea: Idea; shape: VideoShape; title: string; subtitle: string };

export function VideoFormatCard({
  idea,
  shape,
  title,
  subtitle,
  ...buttonProps
}: Props): ReactNode {
  const styles = useStyles();
  const { barCount, ...size } = THUMBNAILS[shape];
  return (
    <AppPressable
      accessibilityLabel={`${title} video, ${subtitle}`}
      style={[styles.card, buttonProps['aria-checked'] && styles.selectedCard]}
      {...buttonProps}
    >
      <IdeaCover idea={idea} barCount={barCount} style={[styles.thumbnail, size]} />
      <View style={styles.texts}>
        <AppText variant="headline" isCompact>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  thumbnail: { borderRadius: RADII.chip },
  texts: { flex: 1 },
}));
