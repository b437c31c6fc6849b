import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/src/theme/typography';

import { AppText } from '../AppText';
import { TagChip } from '../TagChip';

/** Two tags of this combined length fit on a card at the default text size. */
const MAX_PAIR_LENGTH = 14;

type Props = { tags: readonly string[]; style?: StyleProp<ViewStyle> };

/** The first tags on one line, and the number of the others. Renders nothing without tags. */
export function TagSummary({ tags, style }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (tags.length === 0) return null;
  const pairLength = tags.slice(0, 2).join('').length * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const visibleTagCount = pairLength <= MAX_PAIR_LENGTH ? 2 : 1;
  const hiddenTagCount = tags.length - visibleTagCount;
  return (
    <View style={[styles.tags, style]}>
      {tags.slice(0, visibleTagCount).map((tag, index) => (
        <TagChip key={index} label={`#${tag}`} />
      ))}
      {hiddenTagCount > 0 && (
        <AppText variant="micro" color="secondaryText" isCompact style={styles.count}>
          +{hiddenTagCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  count: { flexShrink: 0 },
});
