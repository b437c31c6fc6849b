import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppText } from './AppText';

type Props = { title?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A surface on the grouped background, with an optional heading above it. */
export function Card({ title, style, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && (
        <AppText
          accessibilityRole="header"
          variant="caption"
          color="secondaryText"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.card, style]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginHorizontal: SCREEN_MARGIN, marginBottom: 6 },
  card: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
}));
