import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { GeneratedCover } from '@/src/components/GeneratedCover';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { TagChip } from '@/src/components/TagChip';
import { formatBpm, formatDuration, formatRelativeDate } from '@/src/domain/formatting';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { DARK_COLORS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';

import type { IdeaStatus } from './feedEntries';
import { gridStyles } from './gridLayout';

const VISIBLE_TAG_COUNT = 2;

const BADGES = {
  missingAudio: { icon: ICONS.warning, label: 'Audio missing' },
  recovered: { icon: ICONS.check, label: 'Recovered' },
};

type Props = { idea: Idea; status: IdeaStatus | null; onOpen: (ideaId: string) => void };

export const IdeaCard = memo(function IdeaCard({ idea, status, onOpen }: Props): ReactNode {
  const badge = status && BADGES[status];
  const details = [
    formatBpm(idea.bpm),
    formatRelativeDate(new Date(idea.createdAt)),
    formatDuration(getIdeaDurationSec(idea)),
  ];
  const tags = idea.tags.map((tag) => `#${tag}`);
  const hiddenTagCount = tags.length - VISIBLE_TAG_COUNT;
  const label = [idea.name, badge?.label, ...details, ...tags].filter(Boolean).join(', ');

  return (
    <AppPressable
      accessibilityLabel={label}
      onPress={() => onOpen(idea.id)}
      style={gridStyles.cell}
    >
      <View>
        <GeneratedCover idea={idea} style={gridStyles.cover} />
        {badge && (
          <View style={styles.badge}>
            <Icon icon={badge.icon} size={14} color="onFill" />
            <AppText variant="micro" color="onFill" isCompact>
              {badge.label}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="label" numberOfLines={2}>
        {idea.name}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {details.join(' · ')}
      </AppText>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.slice(0, VISIBLE_TAG_COUNT).map((tag, index) => (
            <TagChip key={index} label={tag} />
          ))}
          {hiddenTagCount > 0 && (
            <AppText variant="micro" color="secondaryText" isCompact>
              +{hiddenTagCount}
            </AppText>
          )}
        </View>
      )}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 8,
    left: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: RADII.chip,
    // A cover is the same in both themes.
    backgroundColor: DARK_COLORS.scrim,
  },
  tags: { flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 6 },
});
