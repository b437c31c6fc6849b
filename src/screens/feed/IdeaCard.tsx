import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { IdeaCover } from '@/src/components/IdeaCover';
import { PlayIdeaButton } from '@/src/components/library/PlayIdeaButton';
import { TagSummary } from '@/src/components/library/TagSummary';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { DARK_COLORS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';

import { BadgeLabel } from './BadgeLabel';
import { COVER_CONTROL_COLOR, gridStyles } from './gridLayout';
import {
  getItemPressableProps,
  listIdeaFacts,
  STATUS_BADGES,
  type IdeaItemProps,
} from './ideaItem';
import { IdeaMenuButton } from './IdeaMenuButton';
import { CardProgress } from './player/CardProgress';
import { SelectionMark } from './SelectionMark';
import { useSyncBadge } from './useSyncBadge';

export const IdeaCard = memo(function IdeaCard(props: IdeaItemProps): ReactNode {
  const { idea, status, hasPlayhead, isSelected, onOpenMenu } = props;
  const statusBadge = status && STATUS_BADGES[status];
  const syncBadge = useSyncBadge(idea);

  return (
    <View>
      <AppPressable {...getItemPressableProps(props, syncBadge)} style={gridStyles.cell}>
        <View>
          <IdeaCover idea={idea} style={gridStyles.cover} />
          {statusBadge && (
            <View style={styles.badge}>
              <Icon icon={statusBadge.icon} size={14} color="onFill" />
              <AppText variant="micro" color="onFill" isCompact>
                {statusBadge.label}
              </AppText>
            </View>
          )}
          {isSelected !== null && <SelectionMark isSelected={isSelected} isOnCover />}
        </View>
        <AppText variant="label" numberOfLines={2} style={styles.name}>
          {idea.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {listIdeaFacts(idea).join(' · ')}
        </AppText>
        {syncBadge && <BadgeLabel {...syncBadge} />}
        <TagSummary tags={idea.tags} style={styles.tags} />
      </AppPressable>
      {/* A screen reader cannot reach a button inside a button, so these are a layer above. */}
      {isSelected === null && (
        <View style={[StyleSheet.absoluteFill, gridStyles.cell, styles.layer]}>
          <View style={[gridStyles.cover, styles.layer]}>
            <View style={[styles.transport, styles.layer]}>
              {hasPlayhead && <CardProgress durationSec={getIdeaDurationSec(idea)} />}
              <View style={styles.playBackdrop} />
              <PlayIdeaButton idea={idea} variant="plain" color="onFill" />
            </View>
          </View>
          <IdeaMenuButton idea={idea} onOpenMenu={onOpenMenu} style={styles.menuButton} />
        </View>
      )}
    </View>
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
  name: { marginRight: 28 },
  tags: { marginTop: 6 },
  layer: { pointerEvents: 'box-none' },
  transport: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    left: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  playBackdrop: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 34,
    height: 34,
    borderRadius: 17,
    backgroundColor: COVER_CONTROL_COLOR,
  },
  menuButton: { alignSelf: 'flex-end', marginTop: -11, marginRight: -6, paddingLeft: 10 },
});
