import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { IdeaCover } from '@/src/components/IdeaCover';
import { THUMBNAIL_BAR_COUNT, useIdeaRowStyles } from '@/src/components/library/ideaRowStyles';
import { PlayIdeaButton } from '@/src/components/library/PlayIdeaButton';
import { TagSummary } from '@/src/components/library/TagSummary';

import { BadgeLabel } from './BadgeLabel';
import {
  getItemPressableProps,
  listIdeaFacts,
  STATUS_BADGES,
  type IdeaItemProps,
} from './ideaItem';
import { IdeaMenuButton } from './IdeaMenuButton';
import { RowPlayer } from './player/RowPlayer';
import { SelectionMark } from './SelectionMark';
import { useSyncBadge } from './useSyncBadge';

export const IdeaRow = memo(function IdeaRow(props: IdeaItemProps): ReactNode {
  const { idea, status, hasPlayhead, isSelected, onPress, onOpenMenu } = props;
  const rowStyles = useIdeaRowStyles();
  const statusBadge = status && STATUS_BADGES[status];
  const syncBadge = useSyncBadge(idea);

  return (
    <View style={rowStyles.container}>
      <View style={rowStyles.row}>
        <AppPressable
          {...getItemPressableProps(props, syncBadge)}
          accessibilityActions={[{ name: 'longpress', label: 'Options' }]}
          onAccessibilityAction={() => onOpenMenu(idea.id)}
          style={rowStyles.summary}
        >
          {isSelected !== null && <SelectionMark isSelected={isSelected} />}
          <IdeaCover idea={idea} barCount={THUMBNAIL_BAR_COUNT} style={rowStyles.thumbnail} />
          <View style={rowStyles.texts}>
            <View style={styles.line}>
              <AppText numberOfLines={1} style={rowStyles.name}>
                {idea.name}
              </AppText>
              <TagSummary tags={idea.tags} style={styles.tags} />
            </View>
            <AppText variant="caption" color="secondaryText">
              {listIdeaFacts(idea).join(' · ')}
            </AppText>
            {syncBadge && <BadgeLabel {...syncBadge} />}
            {statusBadge && <BadgeLabel {...statusBadge} />}
          </View>
        </AppPressable>
        {hasPlayhead && <IdeaMenuButton idea={idea} onOpenMenu={onOpenMenu} />}
        {!hasPlayhead && isSelected === null && <PlayIdeaButton idea={idea} />}
      </View>
      {hasPlayhead && <RowPlayer idea={idea} onOpen={() => onPress(idea.id)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  tags: { flexShrink: 1 },
});
