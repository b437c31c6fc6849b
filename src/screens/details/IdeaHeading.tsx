import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { formatCount } from '@/src/domain/text/quantities';
import { SIZES } from '@/src/theme/metrics';

import { CoverEditor } from './CoverEditor';

type Props = { idea: Idea; onRename: () => void };

export function IdeaHeading({ idea, onRename }: Props): ReactNode {
  const day = isToday(idea.createdAt) ? 'Today' : format(idea.createdAt, 'd MMM yyyy');
  const facts = [
    `${day} at ${format(idea.createdAt, 'HH:mm')}`,
    formatShortTimecode(getIdeaDurationSec(idea)),
    formatCount(idea.lanes.length, 'lane'),
  ];
  return (
    <View>
      <CoverEditor idea={idea} />
      <AppPressable
        accessibilityLabel={`Rename ${idea.name}`}
        onPress={onRename}
        style={styles.button}
      >
        <AppText variant="heading" isCompact numberOfLines={3} style={styles.text}>
          {idea.name}
        </AppText>
        <Icon icon={ICONS.rename} size={20} color="secondaryText" />
      </AppPressable>
      <AppText variant="secondary" color="secondaryText" style={[styles.text, styles.facts]}>
        {facts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingVertical: 6,
  },
  text: { flexShrink: 1, textAlign: 'center' },
  facts: { marginTop: -4 },
});
