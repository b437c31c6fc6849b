import { Image } from 'expo-image';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCoverUrl } from '@/src/hooks/useCoverUrl';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { GeneratedCover } from './GeneratedCover';

type Props = ComponentProps<typeof GeneratedCover> & {
  /** Called once the photo is displayed or has failed to load. Not called without a photo. */
  onPhotoLoadEnd?: () => void;
};

/** The idea's photo, or its generated cover if it has no photo that loads. */
export function IdeaCover({ onPhotoLoadEnd, ...coverProps }: Props): ReactNode {
  const styles = useStyles();
  const url = useCoverUrl(coverProps.idea);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) return <GeneratedCover {...coverProps} />;

  function handleError(): void {
    setFailedUrl(url);
    onPhotoLoadEnd?.();
  }

  return (
    <View testID="cover-photo" style={[styles.cover, coverProps.style]}>
      <Image
        accessibilityLabel=""
        source={{ uri: url }}
        recyclingKey={url}
        // A disk cache would keep a copy of the photo after its idea is deleted.
        cachePolicy="memory"
        onDisplay={onPhotoLoadEnd}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
}));
