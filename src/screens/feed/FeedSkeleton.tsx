import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/src/theme/useTheme';

import { gridStyles } from './gridLayout';

const ROW_COUNT = 3;

type Props = { columnCount: number };

export function FeedSkeleton({ columnCount }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading ideas"
      style={styles.grid}
    >
      {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
        <View key={index} style={[gridStyles.cell, { width: `${100 / columnCount}%` }]}>
          <View style={[gridStyles.cover, styles.cover]} />
          <View style={[styles.line, styles.name]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cover: { backgroundColor: colors.fill },
  line: {
    width: '80%',
    height: 11,
    marginVertical: 4,
    borderRadius: 4,
    backgroundColor: colors.fill,
  },
  name: { width: '55%' },
}));
