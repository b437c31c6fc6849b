import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../AppText';
import { TagChip } from '../TagChip';

const VISIBLE_TAG_COUNT = 2;

type Props = { tags: readonly string[]; style?: StyleProp<ViewStyle> };

/** The first tags on one line, and the number of the others. Renders nothing without tags. */
export function TagSummary({ tags, style }: Props): ReactNode {
  if (tags.length === 0) return null;
  const hiddenTagCount = tags.length - VISIBLE_TAG_COUNT;
  return (
    <View style={[styles.tags, style]}>
      {tags.slice(0, VISIBLE_TAG_COUNT).map((tag, index) => (
        <TagChip key={index} label={`#${tag}`} />
      ))}
      {hiddenTagCount > 0 && (
        <AppText variant="micro" color="secondaryText" isCompact>
          +{hiddenTagCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', alignItems: 'center', gap: 5 } });
