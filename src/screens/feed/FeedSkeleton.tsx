import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIdeaRowStyles } from '@/src/components/library/ideaRowStyles';
import { createThemedStyles } from '@/src/theme/useTheme';

import { gridStyles } from './gridLayout';

const ROW_COUNT = 6;

type Props = { columnCount: number };

export function FeedSkeleton({ columnCount }: Props): ReactNode {
  const styles = useStyles();
  const rowStyles = useIdeaRowStyles();
  const isGrid = columnCount > 1;
  const itemStyle = isGrid
    ? [gridStyles.cell, { width: `${100 / columnCount}%` as const }]
    : [rowStyles.summary, styles.row];
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading ideas"
      style={styles.grid}
    >
      {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
        <View key={index} style={itemStyle}>
          <View style={[isGrid ? gridStyles.cover : rowStyles.thumbnail, styles.cover]} />
          <View style={!isGrid && rowStyles.texts}>
            <View style={[styles.line, styles.name]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  row: { minWidth: '100%' },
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
