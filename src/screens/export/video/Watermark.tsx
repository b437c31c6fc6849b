import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { VIDEO_COLORS } from '@/src/theme/videoColors';

import { toPoints } from './toPoints';

const BAR_HEIGHTS = [12, 28, 40, 22, 14];

export function Watermark(): ReactNode {
  return (
    <View style={styles.row}>
      {BAR_HEIGHTS.map((height) => (
        <View key={height} style={[styles.bar, { height: toPoints(height) }]} />
      ))}
      <Text allowFontScaling={false} numberOfLines={1} style={styles.text}>
        Made with Sixteens
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: toPoints(4),
  },
  bar: {
    width: toPoints(5),
    borderRadius: toPoints(2.5),
    backgroundColor: VIDEO_COLORS.foreground,
  },
  text: {
    marginLeft: toPoints(12),
    fontSize: toPoints(36),
    fontWeight: '700',
    color: VIDEO_COLORS.foreground,
  },
});
